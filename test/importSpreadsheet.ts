import type { ContactDetails, ContactKind } from '@/domain/contact';
import type { LineItemDetails } from '@/domain/lineItem';
import type { ImportTarget } from '@/domain/spreadsheets/columnMapping';
import type { ContactField } from '@/domain/spreadsheets/contactFields';
import { CONTACT_TARGET } from '@/domain/spreadsheets/contactTarget';
import { type ImportLayout, suggestLayout } from '@/domain/spreadsheets/importLayout';
import type { LineItemField } from '@/domain/spreadsheets/lineItemFields';
import { LINE_ITEM_TARGET } from '@/domain/spreadsheets/lineItemTarget';
import { readSpreadsheetBytes } from '@/domain/spreadsheets/readSpreadsheet';
import { reviewContacts } from '@/domain/spreadsheets/reviewContacts';
import { detectLineItemSeparator, reviewLineItems } from '@/domain/spreadsheets/reviewLineItems';
import type { RowReview } from '@/domain/spreadsheets/reviewRows';

type FileContent = string | Uint8Array;

interface ContactImportOptions {
  kind?: ContactKind;
  existingContacts?: Pick<ContactDetails, 'name'>[];
}

export function readLayout<Field extends string>(
  content: FileContent,
  target: ImportTarget<Field>,
): ImportLayout<Field> {
  return suggestLayout(readSpreadsheetBytes(Buffer.from(content), target.namePatterns).defaultSheet, target);
}

/** Returns what the review screen shows before the user changes anything, with tax read as a percent. */
export function reviewLineItemFile(content: FileContent): RowReview<LineItemDetails, LineItemField> {
  const { table, mapping } = readLayout(content, LINE_ITEM_TARGET);
  const { decimalSep, ambiguousNumber } = detectLineItemSeparator(table, mapping);
  if (!decimalSep) {
    throw new Error(`Ambiguous decimal separator: text=${ambiguousNumber.text}`);
  }
  return reviewLineItems(table, mapping, { decimalSep, taxNotation: 'percent' });
}

/** Returns what the review screen shows before the user changes anything. */
export function reviewContactFile(
  content: FileContent,
  { kind = 'vendor', existingContacts = [] }: ContactImportOptions = {},
): RowReview<ContactDetails, ContactField> {
  const { table, mapping } = readLayout(content, CONTACT_TARGET);
  return reviewContacts(table, mapping, kind, existingContacts);
}

export function importLineItems(content: FileContent): LineItemDetails[] {
  return reviewLineItemFile(content).acceptedRows.map(({ value }) => value);
}

export function importContacts(content: FileContent, options?: ContactImportOptions): ContactDetails[] {
  return reviewContactFile(content, options).acceptedRows.map(({ value }) => value);
}
