import { openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';

import type { SqlConnection, SqlValue } from '@/database/sqlite/SqlConnection';

const DATABASE_FILE_NAME = 'orderleaf.db';

/** Opens the database file at `fileUri`, or the app's own database without it. */
export async function openExpoSqlConnection(fileUri?: string): Promise<SqlConnection> {
  const database = await (fileUri ? openDatabaseFile(fileUri) : openDatabaseAsync(DATABASE_FILE_NAME));

  return {
    executeScript: (sql) => database.execAsync(sql),

    async execute<Row>(sql: string, parameters: SqlValue[] = []) {
      const statement = await database.prepareAsync(sql);
      try {
        const result = await statement.executeAsync<Row>(parameters);
        return await result.getAllAsync();
      } finally {
        // Finalizing a failed statement fails too, and that error must not replace the original.
        await Promise.allSettled([statement.finalizeAsync()]);
      }
    },

    close: () => database.closeAsync(),
  };
}

function openDatabaseFile(fileUri: string): Promise<SQLiteDatabase> {
  const separatorIndex = fileUri.lastIndexOf('/');
  const fileName = fileUri.slice(separatorIndex + 1);

  return openDatabaseAsync(fileName, { useNewConnection: true }, fileUri.slice(0, separatorIndex));
}
