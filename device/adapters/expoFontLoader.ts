import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Asset } from 'expo-asset';

import type { FontLoader } from '../FontLoader';

const FONT_MODULES = { regular: Inter_400Regular, semibold: Inter_600SemiBold };

export const expoFontLoader: FontLoader = {
  async getDocumentFontUri(weight) {
    // In a release build this uses no network: it copies the font out of the app package.
    const { localUri } = await Asset.fromModule(FONT_MODULES[weight]).downloadAsync();
    if (!localUri) {
      throw new Error(`Font asset has no localUri: weight=${weight}`);
    }
    return localUri;
  },
};
