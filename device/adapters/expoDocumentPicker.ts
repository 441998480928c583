import { getDocumentAsync } from 'expo-document-picker';

import type { DocumentPicker } from '../DocumentPicker';

export const expoDocumentPicker: DocumentPicker = {
  async pickDocument() {
    // The default copies the file before its size can be checked.
    const result = await getDocumentAsync({ copyToCacheDirectory: false });
    const asset = result.assets?.[0];
    if (!asset) {
      return null;
    }

    return {
      uri: asset.uri,
      name: asset.name,
      mimeType: asset.mimeType || 'application/octet-stream',
      sizeBytes: asset.size ?? null,
    };
  },
};
