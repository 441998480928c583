import keyBy from 'lodash/keyBy';
import sumBy from 'lodash/sumBy';

import type { FileUriMap } from '@/database/SnapshotStore';
import type { FileStore } from '@/device/FileStore';
import { createStoredFileUri } from '@/domain/storedFile';

import type { AppDependencies } from '../AppDependencies';
import { requireStorageDirectory } from './backupFormat';
import { recordBackup } from './backupStatus';
import type { BackupArchive } from './openBackupArchive';
import { createProgressTracker, type ProgressOptions } from './progress';
import type { ValidatedBackup } from './validateBackup';
import { deleteUnreferencedFiles, listRecordFileUris } from '../files/unusedFiles';

/**
 * Replaces all records and files with those of `backup`. The files get new names, so nothing is overwritten and the
 * one transaction decides the outcome. When it rejects, the current data is unchanged.
 */
export async function restoreBackup(
  dependencies: AppDependencies,
  { archive, snapshotUri, fileUris }: ValidatedBackup,
  options: ProgressOptions = {},
): Promise<void> {
  const { database, snapshotStore, fileStore, generateId } = dependencies;
  const previousFileUris = await database.read(listRecordFileUris);
  const fileUriMap: FileUriMap = new Map(
    fileUris.map((fileUri) => [fileUri, createStoredFileUri(requireStorageDirectory(fileUri), generateId(), fileUri)]),
  );

  try {
    await extractFiles(fileStore, archive, fileUriMap, options);
    await snapshotStore.restore(snapshotUri, fileUriMap);
  } finally {
    // This deletes the previous files after a commit, and the extracted files otherwise.
    await Promise.allSettled([deleteUnreferencedFiles(dependencies, [...previousFileUris, ...fileUriMap.values()])]);
  }

  // The restore is committed, so a failure to store the date must not be reported as a failed restore.
  await Promise.allSettled([recordBackup(dependencies, archive.createdAt)]);
}

async function extractFiles(
  fileStore: FileStore,
  archive: BackupArchive,
  fileUriMap: FileUriMap,
  options: ProgressOptions,
): Promise<void> {
  const progress = createProgressTracker(sumBy(archive.fileEntries, 'sizeBytes'), options);
  const entriesByPath = keyBy(archive.fileEntries, 'path');

  for (const [archivedUri, restoredUri] of fileUriMap) {
    const entry = entriesByPath[archivedUri];
    if (entry) {
      await archive.extractEntry(entry, fileStore.getDocumentUri(restoredUri), progress);
    }
  }
  progress.finish();
}
