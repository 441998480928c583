import { type ColumnMapping, createMapping, hasAnyField, type ImportTarget, mapColumnsByName } from './columnMapping';
import { CONTACT_FIELDS, CONTACT_NAME_PATTERNS, type ContactField, UNQUALIFIED_NAME_PATTERN } from './contactFields';
import { getCellText } from './sheet';
import { type Column, matchesMostCells, type Table } from './table';

export const CONTACT_TARGET: ImportTarget<ContactField> = {
  fields: CONTACT_FIELDS,
  joinedFields: ['firstName', 'address', 'notes'],
  namePatterns: CONTACT_NAME_PATTERNS,
  mapNamedColumns,
  inferMapping,
  findMissingField,
};

function findMissingField(mapping: ColumnMapping<ContactField>): ContactField | null {
  return hasAnyField(mapping, 'name', 'contactPerson', 'firstName', 'lastName') ? null : 'name';
}

function mapNamedColumns(table: Table): ColumnMapping<ContactField> {
  const mapping = mapColumnsByName(table, CONTACT_NAME_PATTERNS);
  if (hasAnyField(mapping, 'name')) {
    return mapping;
  }
  return mapping.map(({ column, field }) => ({
    column,
    field: UNQUALIFIED_NAME_PATTERN.test(column.key) ? 'name' : field,
  }));
}

function inferMapping({ columns }: Table): ColumnMapping<ContactField> {
  const findColumn = (pattern: RegExp): Column | undefined =>
    columns.find((column) => matchesMostCells(column, (cell) => pattern.test(getCellText(cell))));

  return createMapping([
    ['name', findColumn(/^\p{Letter}[^@]*$/u)],
    ['email', findColumn(/\S@\S/)],
    ['phone', findColumn(/^[+(\d][\d\s()./-]{6,}$/)],
  ]);
}
