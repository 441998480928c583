import groupBy from 'lodash/groupBy';

import { type ColumnMapping, listFieldTexts } from './columnMapping';
import { ADDRESS_FIELDS, type ContactField } from './contactFields';
import type { SheetRow } from './sheet';
import type { ContactKind } from '../contact';

type AddressType = 'main' | 'shipping' | 'home' | 'other';

const ADDRESS_TYPE_PATTERNS: [AddressType, RegExp][] = [
  ['shipping', /^(SHIP|DELIVERY|SA)/],
  ['home', /^HOME/],
  ['other', /^OTHER/],
];
const PREFERRED_ADDRESS_TYPES: Record<ContactKind, AddressType[]> = {
  vendor: ['main', 'shipping', 'home', 'other'],
  recipient: ['shipping', 'main', 'home', 'other'],
};
/** Matches Google's "Address 2 - City", and not "Address 2", which is the second line of the first address. */
const ADDRESS_NUMBER_PATTERN = /^ADDRESS(\d)\D/;

/** Splits the address columns into one mapping for each address of a row, with the preferred address first. */
export function groupAddressColumns(
  mapping: ColumnMapping<ContactField>,
  kind: ContactKind,
): ColumnMapping<ContactField>[] {
  const entriesByType = groupBy(
    mapping.filter(({ field }) => ADDRESS_FIELDS.some((addressField) => addressField === field)),
    ({ column }) => ADDRESS_TYPE_PATTERNS.find(([, pattern]) => pattern.test(column.key))?.[0] ?? 'main',
  );

  return PREFERRED_ADDRESS_TYPES[kind].flatMap((type) =>
    Object.values(groupBy(entriesByType[type], ({ column }) => ADDRESS_NUMBER_PATTERN.exec(column.key)?.[1] ?? '1')),
  );
}

/** Joins the first address that has a street or a city. Accounting programs fill in the country of an unused one. */
export function readAddress(row: SheetRow, addressGroups: ColumnMapping<ContactField>[], contactName: string): string {
  const filledGroups = addressGroups.filter((group) => group.some(({ column }) => row.cells[column.index]));
  const locatedGroup = filledGroups.find((group) =>
    group.some(({ column, field }) => (field === 'address' || field === 'city') && row.cells[column.index]),
  );
  const group = locatedGroup ?? filledGroups[0];

  return group ? joinAddress(row, group, contactName) : '';
}

function joinAddress(row: SheetRow, group: ColumnMapping<ContactField>, contactName: string): string {
  // Google Contacts puts all addresses that have one label in the same cells.
  const isGoogleAddress = group.every(({ column }) => ADDRESS_NUMBER_PATTERN.test(column.key));
  const listParts = (field: ContactField): string[] =>
    listFieldTexts(row, group, field).map((text) => (isGoogleAddress ? text.replace(/ ?:::.*/s, '') : text));

  // QuickBooks Desktop repeats the name in the first of its address columns.
  const streetLines = listParts('address').filter((line) => group.length === 1 || line !== contactName);
  const locality = [...listParts('city'), ...listParts('region'), ...listParts('postalCode')];

  // Google Contacts and Outlook export the whole address beside its parts.
  const parts = [...streetLines, ...locality];
  const wholeAddress = streetLines.find((line) => parts.length > 2 && parts.every((part) => line.includes(part)));
  const lines = wholeAddress ? [wholeAddress] : [...streetLines, locality.join(' ')];
  const countries = listParts('country').filter((country) => !wholeAddress?.includes(country));

  return [...lines, ...countries].filter(Boolean).join('\n');
}
