import { backupDatabaseAsync, deleteDatabaseAsync, deserializeDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';

import type { SnapshotStore } from '@/database/SnapshotStore';
import { createSnapshotStore } from '@/database/sqlite/createSnapshotStore';
import type { SqliteDatabase } from '@/database/sqlite/createSqliteDatabase';
import { openExpoSqlConnection } from '@/device/adapters/openExpoSqlConnection';

import { browserFileStore } from './browserFileStore';

const STAGING_NAME = 'snapshot.db';
const STAGING_URI = `./${STAGING_NAME}`;

/** In a browser, SQLite has its own file system. Each snapshot passes through a staging database in it. */
export function createBrowserSnapshotStore(database: SqliteDatabase): SnapshotStore {
  const store = createSnapshotStore(database, openExpoSqlConnection);

  return {
    async create(uri) {
      await deleteDatabaseAsync(STAGING_NAME);
      await store.create(STAGING_URI);
      await exportStagingDatabase(uri);
    },

    async prepare(uri) {
      await importStagingDatabase(uri);
      return store.prepare(STAGING_URI);
    },

    read: (_uri, operation) => store.read(STAGING_URI, operation),

    restore: (_uri, fileUriMap) => store.restore(STAGING_URI, fileUriMap),
  };
}

async function exportStagingDatabase(uri: string): Promise<void> {
  const stagingDatabase = await openDatabaseAsync(STAGING_NAME, { useNewConnection: true });
  await browserFileStore.writeBytes(uri, await stagingDatabase.serializeAsync());
  await stagingDatabase.closeAsync();
}

async function importStagingDatabase(uri: string): Promise<void> {
  await deleteDatabaseAsync(STAGING_NAME);
  const sourceDatabase = await deserializeDatabaseAsync(await browserFileStore.readBytes(uri));
  const destDatabase = await openDatabaseAsync(STAGING_NAME, { useNewConnection: true });

  await backupDatabaseAsync({ sourceDatabase, destDatabase });
  await sourceDatabase.closeAsync();
  await destDatabase.closeAsync();
}
