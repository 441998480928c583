import { File } from 'expo-file-system';
import { startActivityAsync } from 'expo-intent-launcher';
import { Platform } from 'react-native';

import type { FileViewer } from '../FileViewer';
import { expoShareSheet } from './expoShareSheet';

const FLAG_GRANT_READ_URI_PERMISSION = 1;

export const expoFileViewer: FileViewer = {
  async openFile(file) {
    // The iOS share sheet includes "Open in". Android's lists only apps that send files.
    if (Platform.OS === 'ios') {
      return expoShareSheet.shareFile(file);
    }

    await startActivityAsync('android.intent.action.VIEW', {
      data: new File(file.uri).contentUri,
      type: file.mimeType,
      flags: FLAG_GRANT_READ_URI_PERMISSION,
    });
  },
};
