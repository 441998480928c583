import { Mutex } from 'async-mutex';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import type { ShareSheet } from '../ShareSheet';

/** Android rejects a request while another one is open. */
const shareMutex = new Mutex();

export const expoShareSheet: ShareSheet = {
  shareFile: ({ uri, mimeType }) => shareMutex.runExclusive(() => shareAsync(uri, { mimeType })),

  async shareText(text) {
    await Share.share({ message: text });
  },
};
