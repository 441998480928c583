import sumBy from 'lodash/sumBy';

import type { Repositories } from '@/database/Database';
import type { PickedFile } from '@/device/PickerResult';
import type { StoredFileUri } from '@/domain/storedFile';

import type { AppDependencies } from '../AppDependencies';
import { BackupError } from './BackupError';
import { requireStorageDirectory, SNAPSHOT_PATH } from './backupFormat';
import { type BackupArchive, openBackupArchive } from './openBackupArchive';
import { createProgressTracker, type ProgressOptions } from './progress';
import { requireFreeSpace } from './requireFreeSpace';
import { type BusinessSummary, listBusinessSummaries } from '../business/listBusinessSummaries';
import { createTemporaryDirectoryUri, deleteTemporaryDirectory } from '../files/temporaryDirectories';
import { listRecordFileUris } from '../files/unusedFiles';

/** During a restore, the records are in the extracted snapshot, the write-ahead log and the database. */
const SNAPSHOT_COPY_COUNT = 3;

interface SnapshotContents {
  businesses: BusinessSummary[];
  /** Includes the files that were missing when the backup was made. */
  fileUris: StoredFileUri[];
}

export interface ValidatedBackup extends SnapshotContents {
  archive: BackupArchive;
  snapshotUri: string;
  /** The temporary directory of the archive and the snapshot. The caller deletes it. */
  directoryUri: string;
}

/** Checks the whole of `file` without touching the current data. Rejects with a `BackupError` that names a fault. */
export async function validateBackup(
  dependencies: AppDependencies,
  file: Pick<PickedFile, 'uri' | 'sizeBytes'>,
  options: ProgressOptions = {},
): Promise<ValidatedBackup> {
  const { fileStore, snapshotStore } = dependencies;
  const directoryUri = createTemporaryDirectoryUri(dependencies);
  const archiveUri = `${directoryUri}/backup.zip`;
  const snapshotUri = `${directoryUri}/${SNAPSHOT_PATH}`;

  try {
    // Access to a picked file is temporary, and on Android a handle to a content URI cannot always seek.
    await requireFreeSpace(fileStore, file.sizeBytes ?? 0);
    await fileStore.copyFile(file.uri, archiveUri);

    const archive = await openBackupArchive(fileStore, archiveUri);
    const { snapshotEntry, fileEntries } = archive;
    const filesSizeBytes = sumBy(fileEntries, 'sizeBytes');
    await requireFreeSpace(fileStore, filesSizeBytes + SNAPSHOT_COPY_COUNT * snapshotEntry.sizeBytes);

    const entries = [snapshotEntry, ...fileEntries];
    const progress = createProgressTracker(sumBy(entries, 'sizeBytes') + snapshotEntry.sizeBytes, options);
    for (const entry of entries) {
      await archive.verifyEntry(entry, progress);
    }
    await archive.extractEntry(snapshotEntry, snapshotUri, progress);

    const snapshotStatus = await snapshotStore.prepare(snapshotUri);
    if (snapshotStatus !== 'ready') {
      throw new BackupError(snapshotStatus === 'damaged' ? 'altered' : 'newer', `snapshotStatus=${snapshotStatus}`);
    }
    const contents = await snapshotStore.read(snapshotUri, readValidContents);
    progress.finish();

    return { ...contents, archive, snapshotUri, directoryUri };
  } catch (error) {
    await deleteTemporaryDirectory(dependencies, directoryUri);
    throw error;
  }
}

async function readValidContents(repositories: Repositories): Promise<SnapshotContents> {
  const businesses = await listBusinessSummaries(repositories);

  // No constraint requires a business to have settings, and the app cannot start without them.
  const settingsResults = await Promise.allSettled(
    businesses.map(({ business }) => repositories.settings.getByBusinessId(business.id)),
  );
  const settingsCount = settingsResults.filter(({ status }) => status === 'fulfilled').length;
  if (businesses.length === 0 || settingsCount < businesses.length) {
    throw new BackupError('altered', `businessCount=${businesses.length}, settingsCount=${settingsCount}`);
  }

  const fileUris = await listRecordFileUris(repositories);
  fileUris.forEach(requireStorageDirectory);
  return { businesses, fileUris };
}
