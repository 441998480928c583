import type { DatabaseStatus } from '../Database';
import { INITIAL_SCHEMA } from './001-initialSchema';
import { runSqlTransaction } from '../sqlite/runSqlTransaction';
import type { SqlConnection } from '../sqlite/SqlConnection';

/** Append only. `PRAGMA user_version` holds the number of migrations that a database has had. */
const MIGRATIONS = [INITIAL_SCHEMA];

export const SCHEMA_VERSION = MIGRATIONS.length;

export async function migrateDatabase(connection: SqlConnection): Promise<DatabaseStatus> {
  const [versionRow] = await connection.execute<{ user_version: number }>('PRAGMA user_version');
  const storedVersion = versionRow?.user_version ?? 0;
  if (storedVersion > SCHEMA_VERSION) {
    return 'newerThanApp';
  }

  await connection.executeScript('PRAGMA journal_mode = WAL; PRAGMA foreign_keys = ON;');

  for (const [index, migration] of MIGRATIONS.entries()) {
    const version = index + 1;
    if (version > storedVersion) {
      await runSqlTransaction(connection, () =>
        connection.executeScript(`${migration} PRAGMA user_version = ${version};`),
      );
    }
  }

  return 'ready';
}
