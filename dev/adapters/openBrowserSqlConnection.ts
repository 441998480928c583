import type { SqlConnection } from '@/database/sqlite/SqlConnection';
import { openExpoSqlConnection } from '@/device/adapters/openExpoSqlConnection';

export async function openBrowserSqlConnection(): Promise<SqlConnection> {
  const connection = await openExpoSqlConnection();

  // The native builds keep temporary data in memory, and a phone caches files. A browser does neither by default.
  await connection.executeScript('PRAGMA temp_store = MEMORY; PRAGMA cache_size = -200000');
  return connection;
}
