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

  function listDescendantUris(directoryUri: string): string[] {
    return [...files.keys()].filter((uri) => uri.startsWith(`${directoryUri}/`));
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
    readRange: async (uri, offset, length) => new Uint8Array((await readBytes(uri)).subarray(offset, offset + length)),
    appendBytes: async (uri, bytes) => void files.set(uri, Buffer.concat([files.get(uri) ?? Buffer.alloc(0), bytes])),
    listDirectory: async (uri) => [
      ...new Set(listDescendantUris(uri).map((fileUri) => fileUri.slice(uri.length + 1).replace(/\/.*/, ''))),
    ],
    deleteDirectory: async (uri) => listDescendantUris(uri).forEach((fileUri) => files.delete(fileUri)),
    getFreeSpaceBytes: async () => Infinity,
  };
}
