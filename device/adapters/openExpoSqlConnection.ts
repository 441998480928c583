import { openDatabaseAsync } from 'expo-sqlite';

import type { SqlConnection, SqlValue } from '@/database/sqlite/SqlConnection';

const DATABASE_FILE_NAME = 'orderleaf.db';

export async function openExpoSqlConnection(): Promise<SqlConnection> {
  const database = await openDatabaseAsync(DATABASE_FILE_NAME);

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
