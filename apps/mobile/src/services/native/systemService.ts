import { File } from 'expo-file-system';
import { enableAppSwitcherProtectionAsync, preventScreenCaptureAsync } from 'expo-screen-capture';
import { Linking, Platform } from 'react-native';

import type { SystemService } from '../types';

const MAX_BLUR_INTENSITY = 1;

export const systemService: SystemService = {
  enableScreenPrivacy() {
    // Android has one window flag for both the app switcher and screenshots.
    return Platform.OS === 'ios'
      ? enableAppSwitcherProtectionAsync(MAX_BLUR_INTENSITY)
      : preventScreenCaptureAsync();
  },

  openSettings() {
    return Linking.openSettings();
  },

  async createUploadPart(file) {
    // React Native's FormData streams a `{uri, name, type}` object in place of a Blob.
    return file as unknown as Blob;
  },

  async deleteFile(uri) {
    const file = new File(uri);
    if (file.exists) file.delete();
  },
};
