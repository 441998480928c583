import { buf as updateCrc32 } from 'crc-32';
import { Zip, type ZipInputFile } from 'fflate';

import type { FileStore } from '@/device/FileStore';

import type { ZipEntry } from './ZipEntry';
import type { ChunkConsumer } from '../files/readChunks';

interface ZipWriter {
  /** `writeContent` passes each chunk of the entry to its argument. Add one entry at a time. */
  addEntry(path: string, writeContent: (writeChunk: ChunkConsumer) => Promise<void>): Promise<ZipEntry>;
  finish(): Promise<void>;
}

/** Streams uncompressed entries into a new file at `uri`. */
export function createZipWriter(fileStore: FileStore, uri: string, modifiedAt: Date): ZipWriter {
  const pendingChunks: Uint8Array[] = [];
  const zip = new Zip((error, chunk) => {
    if (error) {
      throw error;
    }
    pendingChunks.push(chunk);
  });

  async function flushChunks(): Promise<void> {
    for (const chunk of pendingChunks.splice(0).filter(({ length }) => length > 0)) {
      await fileStore.appendBytes(uri, chunk);
    }
  }

  return {
    async addEntry(path, writeContent) {
      const file: ZipInputFile = { filename: path, mtime: modifiedAt, compression: 0, size: 0, crc: 0 };
      zip.add(file);

      await writeContent((chunk) => {
        file.size += chunk.length;
        file.crc = updateCrc32(chunk, file.crc);
        file.ondata?.(null, chunk, false);
        return flushChunks();
      });
      file.ondata?.(null, new Uint8Array(), true);

      return { path, sizeBytes: file.size, crc32: file.crc >>> 0 };
    },

    finish() {
      zip.end();
      return flushChunks();
    },
  };
}
