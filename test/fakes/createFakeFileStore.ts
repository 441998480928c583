import type { FileStore } from '@/device/FileStore';
import type { StoredFileUri } from '@/domain/storedFile';

export interface FakeFileStore extends FileStore {
  /** The content of each file, by absolute URI. */
  files: Map<string, Uint8Array>;
  listStoredFileUris(): StoredFileUri[];
}

export function createFakeFileStore(documentDirectoryUri = 'file:///documents/'): FakeFileStore {
  const files = new Map<string, Uint8Array>();

  async function readBytes(uri: string): Promise<Uint8Array> {
    const bytes = files.get(uri);
    if (!bytes) {
      throw new Error(`File not found: uri=${uri}`);
    }
    return bytes;
  }

  return {
    files,
    listStoredFileUris: () =>
      [...files.keys()]
        .filter((uri) => uri.startsWith(documentDirectoryUri))
        .map((uri) => uri.slice(documentDirectoryUri.length)),
    getDocumentUri: (storedFileUri) => `${documentDirectoryUri}${storedFileUri}`,
    getCacheUri: (relativePath) => `file:///cache/${relativePath}`,
    getSizeBytes: async (uri) => files.get(uri)?.length ?? null,
    readBytes,
    readBase64: async (uri) => Buffer.from(await readBytes(uri)).toString('base64'),
    writeBytes: async (uri, bytes) => void files.set(uri, bytes),
    copyFile: async (sourceUri, destinationUri) => void files.set(destinationUri, await readBytes(sourceUri)),
    deleteFile: async (uri) => void files.delete(uri),
  };
}
