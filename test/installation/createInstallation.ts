import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { createSnapshotStore } from '@/database/sqlite/createSnapshotStore';
import { createSqliteDatabase, type SqliteDatabase } from '@/database/sqlite/createSqliteDatabase';
import type { FileStore } from '@/device/FileStore';

import { createNodeFileStore } from './createNodeFileStore';
import { openNodeSqlConnection } from '../database/openNodeSqlConnection';
import { createFakeDependencies, type FakeDependencies } from '../fakes/createFakeDependencies';
import { type Seed, seedDependencies } from '../seedDependencies';

/** The app's storage as real SQLite and real files, with fakes for the rest of the device. */
export interface Installation extends Omit<FakeDependencies, 'fileStore'> {
  database: SqliteDatabase;
  fileStore: FileStore;
  directory: string;
}

export const DATABASE_FILE_NAME = 'orderleaf.db';

const createdDirectories: string[] = [];
const openDatabases: SqliteDatabase[] = [];

export function createInstallationDirectory(): string {
  // The space and the percent sign make a path differ from its URI.
  const directory = mkdtempSync(join(tmpdir(), 'orderleaf %40-'));
  createdDirectories.push(directory);
  return directory;
}

export async function deleteInstallations(): Promise<void> {
  await Promise.all(
    openDatabases.splice(0).map((database) => database.runExclusive((connection) => connection.close())),
  );
  createdDirectories.splice(0).forEach((directory) => rmSync(directory, { recursive: true }));
}

export async function openInstallation(
  directory: string,
  openConnection = openNodeSqlConnection,
): Promise<Installation> {
  const database = createSqliteDatabase(() => openConnection(join(directory, DATABASE_FILE_NAME)));
  openDatabases.push(database);
  await database.open();

  return {
    ...createFakeDependencies(),
    directory,
    database,
    snapshotStore: createSnapshotStore(database, openConnection),
    fileStore: createNodeFileStore(directory),
  };
}

/** Each installation has its own directory. Without `seed`, it is empty. Call `deleteInstallations` afterwards. */
export async function createInstallation(
  seed: Seed = { businesses: [], contacts: [] },
  openConnection = openNodeSqlConnection,
): Promise<Installation> {
  const installation = await openInstallation(createInstallationDirectory(), openConnection);
  const { database, fileStore } = installation;
  const { fileStore: seededFiles } = await seedDependencies(seed, { database });

  for (const fileUri of seededFiles.listStoredFileUris()) {
    const bytes = await seededFiles.readBytes(seededFiles.getDocumentUri(fileUri));
    await fileStore.writeBytes(fileStore.getDocumentUri(fileUri), bytes);
  }
  return installation;
}
