import uniq from 'lodash/uniq';

import { type ColumnMapping, hasAnyField, listFieldTexts } from './columnMapping';
import { groupAddressColumns, readAddress } from './contactAddress';
import type { ContactField } from './contactFields';
import { reviewRows, type RowReview, validateRow } from './reviewRows';
import type { SheetRow } from './sheet';
import type { Table } from './table';
import { type ContactDetails, contactDetailsSchema, type ContactKind } from '../contact';
import { createIdentityKey } from '../textKeys';

/** Google Contacts separates the values in a cell with `:::`. */
const EMAIL_SEPARATOR_PATTERN = /:::|[,;\n]/;
/** A QuickBooks report labels them: "Phone: 555 0101 Mobile: 555 0102". */
const PHONE_SEPARATOR_PATTERN = /:::|\n|^Phone:|(?=Mobile:|Fax:)/;
const PHONE_LIST_COLUMN_PATTERN = /^PHONE(NUMBERS|\dVALUE)$/;

type ContactMapping = ColumnMapping<ContactField>;

/**
 * Skips a row that has the name of an existing contact, or that repeats an earlier row in every field.
 * Rows that only share a name are all kept, as the branches of one business are.
 */
export function reviewContacts(
  table: Table,
  mapping: ContactMapping,
  kind: ContactKind,
  existingContacts: Pick<ContactDetails, 'name'>[],
): RowReview<ContactDetails, ContactField> {
  const addressGroups = groupAddressColumns(mapping, kind);
  const existingNameKeys = new Set(existingContacts.map(({ name }) => createIdentityKey(name)));
  const acceptedKeys = new Set<string>();

  return reviewRows<ContactDetails, ContactField>(table, (row) => {
    const details = readContactDetails(row, mapping, addressGroups);
    const detailsKey = createIdentityKey(Object.values(details).join('\0'));

    if (existingNameKeys.has(createIdentityKey(details.name))) {
      return { reason: { type: 'existing' } };
    }
    if (acceptedKeys.has(detailsKey)) {
      return { reason: { type: 'repeated' } };
    }

    const result = validateRow(contactDetailsSchema, details);
    if ('value' in result) {
      acceptedKeys.add(detailsKey);
    }
    return result;
  });
}

/** A contact has one email address and one phone number, so further ones go into its notes. */
function readContactDetails(row: SheetRow, mapping: ContactMapping, addressGroups: ContactMapping[]): ContactDetails {
  const { name, contactPerson } = readNames(row, mapping);
  const emails = listFieldTexts(row, mapping, 'email').flatMap((text) => text.split(EMAIL_SEPARATOR_PATTERN));
  const [email = '', ...otherEmails] = listDistinctValues(emails);
  const [phone = '', ...otherPhones] = listDistinctValues(listPhones(row, mapping));

  return {
    name,
    contactPerson,
    email,
    phone,
    address: readAddress(row, addressGroups, name),
    notes: [...listFieldTexts(row, mapping, 'notes'), ...otherEmails, ...otherPhones].join('\n'),
  };
}

/** A person without a company becomes the contact itself. */
function readNames(row: SheetRow, mapping: ContactMapping): Pick<ContactDetails, 'name' | 'contactPerson'> {
  const [companyName] = listFieldTexts(row, mapping, 'name');
  const [fullName = ''] = listFieldTexts(row, mapping, 'contactPerson');
  const nameParts = [...listFieldTexts(row, mapping, 'firstName'), ...listFieldTexts(row, mapping, 'lastName')];
  const personName = nameParts.join(' ') || fullName;

  // Programs that export split names also repeat the display name in a column of the person.
  const isRepeatedName = personName === companyName && hasAnyField(mapping, 'firstName', 'lastName');
  return companyName && !isRepeatedName
    ? { name: companyName, contactPerson: personName }
    : { name: personName, contactPerson: '' };
}

function listPhones(row: SheetRow, mapping: ContactMapping): string[] {
  const texts = listFieldTexts(row, mapping, 'phone');
  const hasPhoneLists = mapping.some(({ column }) => PHONE_LIST_COLUMN_PATTERN.test(column.key));
  return hasPhoneLists ? texts.flatMap((text) => text.split(PHONE_SEPARATOR_PATTERN)) : texts;
}

function listDistinctValues(texts: string[]): string[] {
  return uniq(texts.map((text) => text.trim()).filter(Boolean));
}
