import { File, Paths } from 'expo-file-system';
import { enableAppSwitcherProtectionAsync, preventScreenCaptureAsync } from 'expo-screen-capture';
import { Platform } from 'react-native';

import { systemService } from './systemService';

jest.mock('expo-screen-capture', () => ({
  enableAppSwitcherProtectionAsync: jest.fn(),
  preventScreenCaptureAsync: jest.fn(),
}));

it('blurs the app switcher on iOS and secures the window on Android', async () => {
  await systemService.enableScreenPrivacy();

  expect(enableAppSwitcherProtectionAsync).toHaveBeenCalledTimes(Platform.OS === 'ios' ? 1 : 0);
  expect(preventScreenCaptureAsync).toHaveBeenCalledTimes(Platform.OS === 'android' ? 1 : 0);
});

it('deletes a file', async () => {
  const file = new File(Paths.cache, 'photo.jpg');
  file.create();

  await systemService.deleteFile(file.uri);

  expect(file.exists).toBe(false);
});

it('ignores a file that is already deleted', async () => {
  const { uri } = new File(Paths.cache, 'missing.jpg');

  await expect(systemService.deleteFile(uri)).resolves.toBeUndefined();
});
