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

  async readRange(uri, offset, length) {
    const blob = await readBlob(uri);
    return new Uint8Array(await blob.slice(offset, offset + length).arrayBuffer());
  },

  writeBytes,

  async appendBytes(uri, bytes) {
    const cache = await caches.open(CACHE_NAME);
    const storedBlob = await (await cache.match(uri))?.blob();
    await cache.put(uri, new Response(new Blob([storedBlob ?? '', new Uint8Array(bytes)])));
  },

  copyFile: async (sourceUri, destinationUri) => writeBytes(destinationUri, await readBytes(sourceUri)),

  async deleteFile(uri) {
    const cache = await caches.open(CACHE_NAME);
    await cache.delete(uri);
  },

  async listDirectory(uri) {
    const fileUris = await listDescendantUris(uri);
    return [...new Set(fileUris.map((fileUri) => decodeURI(fileUri.slice(uri.length + 1).replace(/\/.*/, ''))))];
  },

  async deleteDirectory(uri) {
    await Promise.all((await listDescendantUris(uri)).map(browserFileStore.deleteFile));
  },

  async getFreeSpaceBytes() {
    const { quota = Infinity, usage = 0 } = await navigator.storage.estimate();
    return quota - usage;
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

async function listDescendantUris(directoryUri: string): Promise<string[]> {
  const cache = await caches.open(CACHE_NAME);
  return (await cache.keys()).map(({ url }) => url).filter((url) => url.startsWith(`${directoryUri}/`));
}

async function readBlob(uri: string): Promise<Blob> {
  const response = await fetch(uri);
  if (!response.ok) {
    throw new Error(`File not found: uri=${uri}`);
  }
  return response.blob();
}

async function readBytes(uri: string): Promise<Uint8Array<ArrayBuffer>> {
  return new Uint8Array(await (await readBlob(uri)).arrayBuffer());
}

async function writeBytes(uri: string, bytes: Uint8Array): Promise<void> {
  const cache = await caches.open(CACHE_NAME);
  await cache.put(uri, new Response(new Uint8Array(bytes)));
}
