import type { StoredFileUri } from '@/domain/storedFile';

import type { DatabaseOperation, DatabaseStatus } from './Database';

/** Maps each file URI of a snapshot to the URI that the file has after a restore. */
export type FileUriMap = ReadonlyMap<StoredFileUri, StoredFileUri>;

/** A snapshot is a copy of the database in one file. Every `uri` is absolute. */
export interface SnapshotStore {
  /** Writes the committed records, without the draft, into the empty file at `uri`. */
  create(uri: string): Promise<void>;
  /** Migrates the snapshot to the current schema and checks its integrity. */
  prepare(uri: string): Promise<DatabaseStatus | 'damaged'>;
  read<Result>(uri: string, operation: DatabaseOperation<Result>): Promise<Result>;
  /** Replaces every record with those of a prepared snapshot, in one transaction. */
  restore(uri: string, fileUriMap: FileUriMap): Promise<void>;
}
