import type { FileStore } from '@/device/FileStore';

export const CHUNK_SIZE_BYTES = 512 * 1024;

export type ChunkConsumer = (chunk: Uint8Array<ArrayBuffer>) => Promise<void>;

interface FileRange {
  uri: string;
  offset: number;
  sizeBytes: number;
}

/** Holds one chunk in memory at a time. Rejects when the file ends inside the range. */
export async function readChunks(
  fileStore: FileStore,
  { uri, offset, sizeBytes }: FileRange,
  consumeChunk: ChunkConsumer,
): Promise<void> {
  for (let position = 0; position < sizeBytes; position += CHUNK_SIZE_BYTES) {
    const length = Math.min(CHUNK_SIZE_BYTES, sizeBytes - position);
    const chunk = await fileStore.readRange(uri, offset + position, length);
    if (chunk.length < length) {
      throw new Error(`Unexpected end of file: uri=${uri}, offset=${offset + position + chunk.length}`);
    }
    await consumeChunk(chunk);
  }
}
