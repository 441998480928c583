import { strToU8 } from 'fflate';
import sumBy from 'lodash/sumBy';

import type { FileStore } from '@/device/FileStore';
import type { SharedFile } from '@/device/ShareSheet';
import { getLocalDate, type Timestamp } from '@/domain/dates';

import type { AppDependencies } from '../AppDependencies';
import { FORMAT_VERSION, type Manifest, MANIFEST_PATH, SNAPSHOT_PATH } from './backupFormat';
import { createProgressTracker, type ProgressOptions } from './progress';
import { requireFreeSpace } from './requireFreeSpace';
import { createExportUri } from '../files/exportFiles';
import { readChunks } from '../files/readChunks';
import { createTemporaryDirectoryUri, deleteTemporaryDirectory } from '../files/temporaryDirectories';
import { listRecordFileUris } from '../files/unusedFiles';
import { createZipWriter } from '../zip/createZipWriter';

export interface CreatedBackup {
  file: SharedFile;
  createdAt: Timestamp;
  /** The files that a record refers to and that are not on the device. The backup omits them. */
  missingFileCount: number;
}

interface SourceFile {
  path: string;
  uri: string;
  sizeBytes: number;
}

/** Writes a snapshot of the database, and the files that it refers to, into one ZIP file among the exports. */
export async function createBackup(
  dependencies: AppDependencies,
  options: ProgressOptions = {},
): Promise<CreatedBackup> {
  const { snapshotStore, fileStore, clock } = dependencies;
  const createdAt = clock.getCurrentTime().toISOString();
  const archiveUri = createExportUri(dependencies, `Orderleaf-backup-${getLocalDate(createdAt)}.zip`);
  const directoryUri = createTemporaryDirectoryUri(dependencies);
  const snapshotUri = `${directoryUri}/${SNAPSHOT_PATH}`;

  try {
    await fileStore.writeBytes(snapshotUri, new Uint8Array());
    await snapshotStore.create(snapshotUri);

    const fileUris = await snapshotStore.read(snapshotUri, listRecordFileUris);
    const expectedFiles = [
      { path: SNAPSHOT_PATH, uri: snapshotUri },
      ...fileUris.map((path) => ({ path, uri: fileStore.getDocumentUri(path) })),
    ];
    const files = await measureExistingFiles(fileStore, expectedFiles);
    await writeArchive(fileStore, { archiveUri, files, createdAt }, options);

    const missingFileCount = expectedFiles.length - files.length;
    return { file: { uri: archiveUri, mimeType: 'application/zip' }, createdAt, missingFileCount };
  } catch (error) {
    await Promise.allSettled([fileStore.deleteFile(archiveUri)]);
    throw error;
  } finally {
    await deleteTemporaryDirectory(dependencies, directoryUri);
  }
}

async function measureExistingFiles(
  fileStore: FileStore,
  files: Omit<SourceFile, 'sizeBytes'>[],
): Promise<SourceFile[]> {
  const existingFiles: SourceFile[] = [];
  for (const file of files) {
    const sizeBytes = await fileStore.getSizeBytes(file.uri);
    if (sizeBytes !== null) {
      existingFiles.push({ ...file, sizeBytes });
    } else if (file.path === SNAPSHOT_PATH) {
      // The system may empty the cache directory at any time.
      throw new Error(`Snapshot not found: uri=${file.uri}`);
    }
  }
  return existingFiles;
}

async function writeArchive(
  fileStore: FileStore,
  { archiveUri, files, createdAt }: { archiveUri: string; files: SourceFile[]; createdAt: Timestamp },
  options: ProgressOptions,
): Promise<void> {
  const totalBytes = sumBy(files, 'sizeBytes');
  await requireFreeSpace(fileStore, totalBytes);

  const progress = createProgressTracker(totalBytes, options);
  const zipWriter = createZipWriter(fileStore, archiveUri, new Date(createdAt));
  const manifest: Manifest = { formatVersion: FORMAT_VERSION, createdAt, entries: [] };

  for (const file of files) {
    const entry = await zipWriter.addEntry(file.path, (writeChunk) =>
      readChunks(fileStore, { ...file, offset: 0 }, async (chunk) => {
        await writeChunk(chunk);
        await progress.addBytes(chunk.length);
      }),
    );
    manifest.entries.push(entry);
  }

  await zipWriter.addEntry(MANIFEST_PATH, (writeChunk) => writeChunk(strToU8(JSON.stringify(manifest))));
  await zipWriter.finish();
  progress.finish();
}
