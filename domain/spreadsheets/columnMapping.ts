import uniqBy from 'lodash/uniqBy';

import type { ColumnNamePatterns } from './columnNames';
import { type Cell, getCellText, type SheetRow } from './sheet';
import type { Column, Table } from './table';

/** A column has at most one field. The columns of a field are in order of preference. */
export type ColumnMapping<Field extends string> = { column: Column; field: Field }[];

/** Describes one kind of record to the reader and to the review screen. */
export interface ImportTarget<Field extends string> {
  fields: readonly Field[];
  /** The fields whose value is joined from several columns. */
  joinedFields: Field[];
  namePatterns: ColumnNamePatterns<Field>;
  mapNamedColumns: (table: Table) => ColumnMapping<Field>;
  /** Maps columns by their content. */
  inferMapping: (table: Table) => ColumnMapping<Field>;
  /** Returns a field that every record needs and `mapping` lacks. */
  findMissingField: (mapping: ColumnMapping<Field>) => Field | null;
}

export function mapColumnsByName<Field extends string>(
  { columns }: Table,
  patterns: ColumnNamePatterns<Field>,
): ColumnMapping<Field> {
  const matches = patterns.flatMap(([field, pattern]) =>
    columns.filter(({ key }) => pattern.test(key)).map((column) => ({ column, field })),
  );
  return uniqBy(matches, 'column');
}

/** Leaves out the fields that have no column. */
export function createMapping<Field extends string>(entries: [Field, Column | undefined][]): ColumnMapping<Field> {
  return entries.flatMap(([field, column]) => (column ? [{ column, field }] : []));
}

/** A null `field` excludes the column. Unless `field` is joined, the column replaces its previous columns. */
export function assignColumn<Field extends string>(
  mapping: ColumnMapping<Field>,
  { column, field }: { column: Column; field: Field | null },
  joinedFields: Field[],
): ColumnMapping<Field> {
  const keptEntries = mapping.filter(
    (entry) => entry.column.index !== column.index && (entry.field !== field || joinedFields.includes(entry.field)),
  );
  return field ? [...keptEntries, { column, field }] : keptEntries;
}

export function findFieldColumn<Field extends string>(
  mapping: ColumnMapping<Field>,
  field: NoInfer<Field>,
): Column | undefined {
  return mapping.find((entry) => entry.field === field)?.column;
}

export function hasAnyField<Field extends string>(mapping: ColumnMapping<Field>, ...fields: NoInfer<Field>[]): boolean {
  return mapping.some(({ field }) => fields.includes(field));
}

export function getFieldCell<Field extends string>(
  row: SheetRow,
  mapping: ColumnMapping<Field>,
  field: NoInfer<Field>,
): Cell {
  const column = findFieldColumn(mapping, field);
  return (column && row.cells[column.index]) ?? '';
}

/** Returns the texts that are not empty, in order of preference. */
export function listFieldTexts<Field extends string>(
  row: SheetRow,
  mapping: ColumnMapping<Field>,
  field: NoInfer<Field>,
): string[] {
  return mapping
    .filter((entry) => entry.field === field)
    .map(({ column }) => getCellText(row.cells[column.index]))
    .filter(Boolean);
}
