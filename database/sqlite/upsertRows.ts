import type { SqlConnection, SqlValue } from './SqlConnection';

/** Keeps the widest table under SQLite's limit of 32,766 parameters per statement. */
const ROWS_PER_STATEMENT = 500;

/**
 * Inserts `rows`, or updates those whose key exists. The property names of the first row are the column names.
 * `table` and the property names come from the source code; only the values come from users.
 */
export async function upsertRows<Row extends Record<keyof Row, SqlValue>>(
  connection: SqlConnection,
  table: string,
  rows: Row[],
  keyColumns: string[] = ['id'],
): Promise<void> {
  const columns = Object.keys(rows[0] ?? {});
  const columnList = columns.map((column) => `"${column}"`).join();
  const rowPlaceholders = `(${columns.map(() => '?').join()})`;
  const assignments = columns
    .filter((column) => !keyColumns.includes(column))
    .map((column) => `"${column}" = excluded."${column}"`);

  for (let offset = 0; offset < rows.length; offset += ROWS_PER_STATEMENT) {
    const batch: Record<string, SqlValue>[] = rows.slice(offset, offset + ROWS_PER_STATEMENT);
    await connection.execute(
      `INSERT INTO ${table} (${columnList}) VALUES ${batch.map(() => rowPlaceholders).join()}
       ON CONFLICT (${keyColumns.join()}) DO UPDATE SET ${assignments.join()}`,
      batch.flatMap((row) => columns.map((column) => row[column] ?? null)),
    );
  }
}
