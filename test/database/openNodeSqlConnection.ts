import Sqlite from 'libsql';
import { fileURLToPath } from 'node:url';

import type { SqlConnection, SqlValue } from '@/database/sqlite/SqlConnection';

/** Real SQLite in Node. Like the Expo adapter, it prepares each statement anew. */
export async function openNodeSqlConnection(pathOrUri = ':memory:'): Promise<SqlConnection> {
  const database = new Sqlite(pathOrUri.startsWith('file://') ? fileURLToPath(pathOrUri) : pathOrUri);

  return {
    executeScript: async (sql) => void database.exec(sql),

    async execute<Row>(sql: string, parameters: SqlValue[] = []) {
      const statement = database.prepare(sql);
      if (statement.reader) {
        return statement.all(parameters) as Row[];
      }

      statement.run(parameters);
      return [];
    },

    close: async () => void database.close(),
  };
}
