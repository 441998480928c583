import { openSettings, openURL } from 'expo-linking';

import type { UrlLauncher } from '../UrlLauncher';

export const expoUrlLauncher: UrlLauncher = {
  async openUrl(url) {
    await openURL(url);
  },

  openAppSettings: () => openSettings(),
};
