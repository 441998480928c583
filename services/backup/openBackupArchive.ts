import { buf as updateCrc32 } from 'crc-32';
import { strFromU8 } from 'fflate';
import isEqual from 'lodash/isEqual';
import sortBy from 'lodash/sortBy';

import type { FileStore } from '@/device/FileStore';
import type { Timestamp } from '@/domain/dates';
import { BYTES_PER_MEGABYTE } from '@/domain/limits';

import { BackupError } from './BackupError';
import { requireStorageDirectory, type Manifest, MANIFEST_PATH, parseManifest, SNAPSHOT_PATH } from './backupFormat';
import type { ProgressTracker } from './progress';
import { type ChunkConsumer, readChunks } from '../files/readChunks';
import { type DirectoryEntry, findContentOffset, readZipDirectory } from '../zip/readZipDirectory';

const MAX_MANIFEST_SIZE_BYTES = 64 * BYTES_PER_MEGABYTE;

export interface BackupArchive {
  createdAt: Timestamp;
  snapshotEntry: DirectoryEntry;
  fileEntries: DirectoryEntry[];
  /** Rejects with a `BackupError` when the content of `entry` does not match its checksum. */
  verifyEntry(entry: DirectoryEntry, progress: ProgressTracker): Promise<void>;
  /** Requires a verified entry. */
  extractEntry(entry: DirectoryEntry, destinationUri: string, progress: ProgressTracker): Promise<void>;
}

/** Rejects with a `BackupError` unless the entries of the ZIP file at `uri` are exactly those of its manifest. */
export async function openBackupArchive(fileStore: FileStore, uri: string): Promise<BackupArchive> {
  const entries = await readZipDirectory(fileStore, uri);
  if (typeof entries === 'string') {
    const reasons = { notZip: 'foreign', truncated: 'truncated', damaged: 'altered' } as const;
    throw new BackupError(reasons[entries], `uri=${uri}`);
  }

  const manifestEntry = entries.find(({ path }) => path === MANIFEST_PATH);
  const snapshotEntry = entries.find(({ path }) => path === SNAPSHOT_PATH);
  if (!manifestEntry) {
    throw new BackupError(snapshotEntry ? 'altered' : 'foreign', `missingPath=${MANIFEST_PATH}`);
  }

  const manifest = await readManifest(fileStore, uri, manifestEntry);
  const fileEntries = entries.filter((entry) => entry !== manifestEntry && entry !== snapshotEntry);
  fileEntries.forEach(({ path }) => requireStorageDirectory(path));
  if (!snapshotEntry || !matchesManifest([snapshotEntry, ...fileEntries], manifest)) {
    throw new BackupError('altered', `entryCount=${entries.length}, expectedCount=${manifest.entries.length + 1}`);
  }

  return {
    createdAt: manifest.createdAt,
    snapshotEntry,
    fileEntries,

    verifyEntry: (entry, progress) =>
      readVerifiedEntry(fileStore, uri, entry, (chunk) => progress.addBytes(chunk.length)),

    async extractEntry(entry, destinationUri, progress) {
      // An empty entry has no chunk that would create its file.
      await fileStore.writeBytes(destinationUri, new Uint8Array());
      await readEntry(fileStore, uri, entry, async (chunk) => {
        await fileStore.appendBytes(destinationUri, chunk);
        await progress.addBytes(chunk.length);
      });
    },
  };
}

async function readManifest(fileStore: FileStore, uri: string, entry: DirectoryEntry): Promise<Manifest> {
  if (entry.sizeBytes > MAX_MANIFEST_SIZE_BYTES) {
    throw new BackupError('altered', `path=${entry.path}, sizeBytes=${entry.sizeBytes}`);
  }

  // The manifest is ASCII, so a chunk never ends inside a character.
  let text = '';
  await readVerifiedEntry(fileStore, uri, entry, async (chunk) => {
    text += strFromU8(chunk, true);
  });
  return parseManifest(text);
}

function matchesManifest(entries: DirectoryEntry[], manifest: Manifest): boolean {
  const actualEntries = entries.map(({ path, sizeBytes, crc32 }) => ({ path, sizeBytes, crc32 }));
  return isEqual(sortBy(actualEntries, 'path'), sortBy(manifest.entries, 'path'));
}

async function readEntry(
  fileStore: FileStore,
  uri: string,
  entry: DirectoryEntry,
  consumeChunk: ChunkConsumer,
): Promise<void> {
  const offset = await findContentOffset(fileStore, uri, entry);
  if (offset === null || entry.isCompressed) {
    throw new BackupError('altered', `path=${entry.path}, offset=${offset}, isCompressed=${entry.isCompressed}`);
  }

  await readChunks(fileStore, { uri, offset, sizeBytes: entry.sizeBytes }, consumeChunk);
}

async function readVerifiedEntry(
  fileStore: FileStore,
  uri: string,
  entry: DirectoryEntry,
  consumeChunk: ChunkConsumer,
): Promise<void> {
  let crc32 = 0;
  await readEntry(fileStore, uri, entry, (chunk) => {
    crc32 = updateCrc32(chunk, crc32) >>> 0;
    return consumeChunk(chunk);
  });
  if (crc32 !== entry.crc32) {
    throw new BackupError('altered', `path=${entry.path}, crc32=${crc32}, expectedCrc32=${entry.crc32}`);
  }
}
