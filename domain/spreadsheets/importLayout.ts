import type { ColumnMapping, ImportTarget } from './columnMapping';
import { findHeaderRow } from './findHeaderRow';
import type { Sheet, SheetRow } from './sheet';
import { createTable, type Table } from './table';

/** How a sheet is read. The user can change each part on the review screen. */
export interface ImportLayout<Field extends string> {
  sheet: Sheet;
  table: Table;
  mapping: ColumnMapping<Field>;
  /** True when the mapping rests on the cells' content instead of column names. */
  isInferred: boolean;
}

/** Uses the column names, and adds what the cells suggest when the names leave a required field unmapped. */
export function suggestLayout<Field extends string>(
  sheet: Sheet,
  target: ImportTarget<Field>,
  headerRow: SheetRow | null = findHeaderRow(sheet.rows, target.namePatterns),
): ImportLayout<Field> {
  const table = createTable(sheet.rows, headerRow);
  const namedMapping = target.mapNamedColumns(table);
  if (!target.findMissingField(namedMapping)) {
    return { sheet, table, mapping: namedMapping, isInferred: false };
  }

  const inferredEntries = target
    .inferMapping(table)
    .filter(({ column, field }) => namedMapping.every((entry) => entry.column !== column && entry.field !== field));
  return { sheet, table, mapping: [...namedMapping, ...inferredEntries], isInferred: true };
}
