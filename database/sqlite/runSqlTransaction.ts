import type { SqlConnection } from './SqlConnection';

export async function runSqlTransaction<Result>(
  connection: SqlConnection,
  operation: () => Promise<Result>,
): Promise<Result> {
  await connection.executeScript('BEGIN IMMEDIATE');

  try {
    const result = await operation();
    await connection.executeScript('COMMIT');
    return result;
  } catch (error) {
    // A full database rolls back by itself. ROLLBACK then fails, and its error must not replace the original.
    await Promise.allSettled([connection.executeScript('ROLLBACK')]);
    throw error;
  }
}
