import { toBase64 } from '@exodus/bytes/base64.js';

import type { FileStore } from '@/device/FileStore';

const CACHE_NAME = 'files';

/** Keeps files in the browser's Cache Storage. Call `startFileWorker` before reading them. */
export const browserFileStore: FileStore = {
  getDocumentUri: (storedFileUri) => `${location.origin}/_files/documents/${encodeURI(storedFileUri)}`,

  getCacheUri: (relativePath) => `${location.origin}/_files/cache/${encodeURI(relativePath)}`,

  async getSizeBytes(uri) {
    const response = await fetch(uri);
    return response.ok ? (await response.blob()).size : null;
  },

  readBytes,

  readBase64: async (uri) => toBase64(await readBytes(uri)),

  writeBytes,

  copyFile: async (sourceUri, destinationUri) => writeBytes(destinationUri, await readBytes(sourceUri)),

  async deleteFile(uri) {
    const cache = await caches.open(CACHE_NAME);
    await cache.delete(uri);
  },
};

export async function startFileWorker(): Promise<void> {
  const { serviceWorker } = navigator;
  await serviceWorker.register('/fileWorker.js');
  const { active: worker } = await serviceWorker.ready;

  // The first load and a hard reload start without a controller.
  if (!serviceWorker.controller) {
    worker?.postMessage('claim');
    await new Promise((resolve) => serviceWorker.addEventListener('controllerchange', resolve));
  }
}

async function readBytes(uri: string): Promise<Uint8Array<ArrayBuffer>> {
  const response = await fetch(uri);
  if (!response.ok) {
    throw new Error(`File not found: uri=${uri}`);
  }
  return new Uint8Array(await response.arrayBuffer());
}

async function writeBytes(uri: string, bytes: Uint8Array): Promise<void> {
  const cache = await caches.open(CACHE_NAME);
  await cache.put(uri, new Response(new Uint8Array(bytes)));
}
