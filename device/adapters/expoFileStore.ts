import { Directory, File, FileMode, Paths } from 'expo-file-system';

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

  async readRange(uri, offset, length) {
    const handle = new File(uri).open(FileMode.ReadOnly);
    try {
      handle.offset = offset;
      return handle.readBytes(length);
    } finally {
      handle.close();
    }
  },

  writeBytes: async (uri, bytes) => prepareDestination(uri).write(bytes),

  async appendBytes(uri, bytes) {
    const file = new File(uri);
    // iOS opens only an existing file.
    if (!file.exists) {
      prepareDestination(uri).create();
    }

    const handle = file.open(FileMode.Append);
    try {
      handle.writeBytes(bytes);
    } finally {
      handle.close();
    }
  },

  async copyFile(sourceUri, destinationUri) {
    const source = new File(sourceUri);
    const destination = prepareDestination(destinationUri);
    await source.copy(destination);

    // Android copies as many bytes as the descriptor reports, which is none when a provider serves a pipe.
    if (destination.size === 0) {
      destination.write(await source.bytes());
    }
  },

  async deleteFile(uri) {
    const file = new File(uri);
    if (file.exists) {
      file.delete();
    }
  },

  async listDirectory(uri) {
    const directory = new Directory(uri);
    // `list` would create a native object for each of thousands of files.
    return directory.exists ? (directory.info().files ?? []) : [];
  },

  async deleteDirectory(uri) {
    const directory = new Directory(uri);
    if (directory.exists) {
      directory.delete();
    }
  },

  getFreeSpaceBytes: async () => Paths.availableDiskSpace,
};

function prepareDestination(uri: string): File {
  const file = new File(uri);
  file.parentDirectory.create({ intermediates: true, idempotent: true });
  return file;
}
