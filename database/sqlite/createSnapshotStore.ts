import isEqual from 'lodash/isEqual';
import keyBy from 'lodash/keyBy';

import { createRepositories, type SqliteDatabase } from './createSqliteDatabase';
import { listTables, type Table } from './listTables';
import { replaceRecords } from './replaceRecords';
import { runSqlTransaction } from './runSqlTransaction';
import type { SqlConnection } from './SqlConnection';
import { migrateDatabase } from '../migrations/migrateDatabase';
import type { SnapshotStore } from '../SnapshotStore';

/** The messages of SQLITE_NOTADB and SQLITE_CORRUPT. The native modules expose no distinct error code. */
const CORRUPTION_PATTERN = /not a database|malformed/;

export function createSnapshotStore(
  database: SqliteDatabase,
  openConnection: (fileUri: string) => Promise<SqlConnection>,
): SnapshotStore {
  async function runOnSnapshot<Result>(
    uri: string,
    operation: (connection: SqlConnection) => Promise<Result>,
  ): Promise<Result> {
    const connection = await openConnection(uri);
    try {
      return await operation(connection);
    } finally {
      await connection.close();
    }
  }

  return {
    async create(uri) {
      // Unlike a copy of the database file, VACUUM INTO includes the write-ahead log.
      await database.runExclusive((connection) => connection.execute('VACUUM INTO ?', [convertUriToPath(uri)]));
      await runOnSnapshot(uri, (snapshot) => snapshot.executeScript('PRAGMA secure_delete = ON; DELETE FROM drafts'));
    },

    async prepare(uri) {
      const expectedTables = await database.runExclusive(listTables);

      try {
        return await runOnSnapshot(uri, async (snapshot) => {
          if ((await migrateDatabase(snapshot)) === 'newerThanApp') {
            return 'newerThanApp';
          }
          return (await isConsistent(snapshot, expectedTables)) ? 'ready' : 'damaged';
        });
      } catch (error) {
        if (CORRUPTION_PATTERN.test(String(error))) {
          return 'damaged';
        }
        throw error;
      }
    },

    read: (uri, operation) => runOnSnapshot(uri, (snapshot) => operation(createRepositories(snapshot))),

    restore: (uri, fileUriMap) =>
      database.runExclusive(async (connection) => {
        await connection.execute('ATTACH ? AS snapshot', [convertUriToPath(uri)]);
        try {
          await runSqlTransaction(connection, () => replaceRecords(connection, fileUriMap));
        } finally {
          // The log has grown to the size of the database. A failure here must not hide the transaction's outcome.
          await Promise.allSettled([connection.executeScript('DETACH snapshot; PRAGMA wal_checkpoint(TRUNCATE)')]);
        }
      }),
  };
}

async function isConsistent(snapshot: SqlConnection, expectedTables: Table[]): Promise<boolean> {
  const [integrityRow] = await snapshot.execute<{ integrity_check: string }>('PRAGMA integrity_check(1)');
  const orphanRows = await snapshot.execute('SELECT 1 FROM pragma_foreign_key_check LIMIT 1');
  const hasExpectedTables = isEqual(keyBy(await listTables(snapshot), 'name'), keyBy(expectedTables, 'name'));

  return integrityRow?.integrity_check === 'ok' && orphanRows.length === 0 && hasExpectedTables;
}

/** expo-sqlite does not enable SQLite's URI file names, so a statement needs a path. */
function convertUriToPath(fileUri: string): string {
  return decodeURIComponent(fileUri.replace(/^file:\/\//, ''));
}
