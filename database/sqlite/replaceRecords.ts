import { listTables, type Table } from './listTables';
import type { SqlConnection } from './SqlConnection';
import type { FileUriMap } from '../SnapshotStore';

/** Triggers maintain `vendorItems`, and the draft is deleted with its business. */
const SKIPPED_TABLES = ['vendorItems', 'drafts'];

/** A column holds a `StoredFileUri` if and only if its name has this suffix. */
const FILE_COLUMN_SUFFIX = 'Uri';

/** Replaces the rows of the main database with those of the database attached as `snapshot`. Requires a transaction. */
export async function replaceRecords(connection: SqlConnection, fileUriMap: FileUriMap): Promise<void> {
  const tables = (await listTables(connection)).filter(({ name }) => !SKIPPED_TABLES.includes(name));

  // A migration that rebuilds a table moves it behind the tables that refer to it.
  await connection.executeScript('PRAGMA defer_foreign_keys = ON');
  await connection.executeScript('CREATE TEMP TABLE fileUriMap (oldUri TEXT PRIMARY KEY, newUri TEXT NOT NULL)');
  await connection.execute('INSERT INTO fileUriMap SELECT key, value FROM json_each(?)', [
    JSON.stringify(Object.fromEntries(fileUriMap)),
  ]);

  for (const table of tables.toReversed()) {
    await connection.executeScript(`DELETE FROM main."${table.name}"`);
  }
  for (const table of tables) {
    await connection.executeScript(buildCopyStatement(table));
  }

  await connection.executeScript('DROP TABLE temp.fileUriMap');
}

function buildCopyStatement({ name, columns }: Table): string {
  const columnList = columns.map((column) => `"${column}"`).join();
  const expressions = columns.map((column) =>
    column.endsWith(FILE_COLUMN_SUFFIX) ? `(SELECT newUri FROM fileUriMap WHERE oldUri = "${column}")` : `"${column}"`,
  );

  return `INSERT INTO main."${name}" (${columnList}) SELECT ${expressions.join()} FROM snapshot."${name}"`;
}
