import groupBy from 'lodash/groupBy';

import type { SqlConnection } from './SqlConnection';

export interface Table {
  name: string;
  columns: string[];
}

/** Lists the tables of the main database in the order of their creation. */
export async function listTables(connection: SqlConnection): Promise<Table[]> {
  const rows = await connection.execute<{ tableName: string; columnName: string }>(
    `SELECT tables.name AS tableName, columns.name AS columnName
     FROM main.sqlite_schema AS tables, pragma_table_info(tables.name, 'main') AS columns
     WHERE tables.type = 'table' AND tables.name NOT GLOB 'sqlite_*'
     ORDER BY tables.rowid, columns.cid`,
  );

  return Object.entries(groupBy(rows, 'tableName')).map(([name, tableRows]) => ({
    name,
    columns: tableRows.map((row) => row.columnName),
  }));
}
