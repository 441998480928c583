import Sqlite from 'libsql';
import { fileURLToPath } from 'node:url';

import type { SqlConnection, SqlValue } from '@/database/sqlite/SqlConnection';

/** Real SQLite in Node. Like the Expo adapter, it prepares each statement anew. */
export async function openNodeSqlConnection(pathOrUri = ':memory:'): Promise<SqlConnection> {
  const database = new Sqlite(pathOrUri.startsWith('file://') ? fileURLToPath(pathOrUri) : pathOrUri);

  return {
    executeScript: async (sql) => void database.exec(sql),

    execute: async <Row>(sql: string, parameters: SqlValue[] = []) =>
      runStatement<Row>(database.prepare(sql), parameters),

    close: async () => void database.close(),
  };
}

export function runStatement<Row>(statement: Sqlite.Statement, parameters: SqlValue[]): Row[] {
  if (statement.reader) {
    return statement.all(parameters) as Row[];
  }

  statement.run(parameters);
  return [];
}
