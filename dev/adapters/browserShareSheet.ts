import type { ShareSheet } from '@/device/ShareSheet';

import { createDownloadLink, showBrowserDialog } from './showBrowserDialog';

export const browserShareSheet: ShareSheet = {
  async shareFile({ uri }) {
    const link = await createDownloadLink(uri);
    link.click();
  },

  async shareText(text) {
    await showBrowserDialog([text], ['Close']);
  },
};
