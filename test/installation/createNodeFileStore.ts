import * as fs from 'node:fs';
import { dirname, join } from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';

import type { FileStore } from '@/device/FileStore';

/** Real files under `rootDirectory`. Like the Expo adapter, it makes synchronous calls. */
export function createNodeFileStore(rootDirectory: string): FileStore {
  return {
    getDocumentUri: (storedFileUri) => pathToFileURL(join(rootDirectory, 'documents', storedFileUri)).href,
    getCacheUri: (relativePath) => pathToFileURL(join(rootDirectory, 'cache', relativePath)).href,
    getSizeBytes: async (uri) => fs.statSync(fileURLToPath(uri), { throwIfNoEntry: false })?.size ?? null,
    readBytes: async (uri) => fs.readFileSync(fileURLToPath(uri)),
    readBase64: async (uri) => fs.readFileSync(fileURLToPath(uri), 'base64'),

    async readRange(uri, offset, length) {
      const bytes = new Uint8Array(length);
      const descriptor = fs.openSync(fileURLToPath(uri), 'r');
      const byteCount = fs.readSync(descriptor, bytes, 0, length, offset);
      fs.closeSync(descriptor);
      return bytes.subarray(0, byteCount);
    },

    writeBytes: async (uri, bytes) => fs.writeFileSync(prepareDestination(uri), bytes),
    appendBytes: async (uri, bytes) => fs.appendFileSync(prepareDestination(uri), bytes),
    copyFile: async (sourceUri, destinationUri) =>
      fs.copyFileSync(fileURLToPath(sourceUri), prepareDestination(destinationUri), fs.constants.COPYFILE_EXCL),
    deleteFile: async (uri) => fs.rmSync(fileURLToPath(uri), { force: true }),
    listDirectory: async (uri) => (fs.existsSync(fileURLToPath(uri)) ? fs.readdirSync(fileURLToPath(uri)) : []),
    deleteDirectory: async (uri) => fs.rmSync(fileURLToPath(uri), { force: true, recursive: true }),

    async getFreeSpaceBytes() {
      const { bavail, bsize } = fs.statfsSync(rootDirectory);
      return bavail * bsize;
    },
  };
}

function prepareDestination(uri: string): string {
  const path = fileURLToPath(uri);
  fs.mkdirSync(dirname(path), { recursive: true });
  return path;
}
