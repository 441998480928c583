import { File, Paths } from 'expo-file-system';

import type { FileStore } from '../FileStore';

export const expoFileStore: FileStore = {
  getDocumentUri: (storedFileUri) => Paths.join(Paths.document, storedFileUri),

  getCacheUri: (relativePath) => Paths.join(Paths.cache, relativePath),

  async getSizeBytes(uri) {
    const file = new File(uri);
    return file.exists ? file.size : null;
  },

  readBytes: async (uri) => new File(uri).bytes(),

  readBase64: async (uri) => new File(uri).base64(),

  writeBytes: async (uri, bytes) => prepareDestination(uri).write(bytes),

  copyFile: async (sourceUri, destinationUri) => new File(sourceUri).copy(prepareDestination(destinationUri)),

  async deleteFile(uri) {
    const file = new File(uri);
    if (file.exists) {
      file.delete();
    }
  },
};

function prepareDestination(uri: string): File {
  const file = new File(uri);
  file.parentDirectory.create({ intermediates: true, idempotent: true });
  return file;
}
