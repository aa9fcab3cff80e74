import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import type { ShareService } from '../types';

export const shareService: ShareService = {
  async shareText(message) {
    await Share.share({ message });
  },

  async shareFile({ name, mimeType, content }) {
    // Android's receiving app reads the file after `shareAsync` resolves, so a file is deleted
    // only when the next one is shared.
    const directory = new Directory(Paths.cache, 'shared');
    if (directory.exists) directory.delete();
    directory.create();
    const file = new File(directory, name);
    file.create();
    file.write(content);
    await shareAsync(file.uri, { mimeType, dialogTitle: name });
  },
};
