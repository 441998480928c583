import type { ColumnNamePatterns } from './columnNames';

export const ADDRESS_FIELDS = ['address', 'city', 'region', 'postalCode', 'country'] as const;
export const CONTACT_FIELDS = [
  'name',
  'contactPerson',
  'firstName',
  'lastName',
  'email',
  'phone',
  ...ADDRESS_FIELDS,
  'notes',
] as const;
export type ContactField = (typeof CONTACT_FIELDS)[number];

/** Such a column names the contact, or its contact person when another column names a company. */
export const UNQUALIFIED_NAME_PATTERN = /^(CONTACT)?NAME$/;

/** `PO` and `SA` are Xero's postal and street address. `ADDRESS1` is Google's first address. */
const ADDRESS_PREFIX =
  '(BILLING|BILLTO|MAILING|POSTAL|BUSINESS|WORK|COMPANY|VENDOR|SUPPLIER|PO|SA|SHIPPING|SHIPTO|DELIVERY|HOME|OTHER|ADDRESS\\d?)?';

/** Covers the exports of QuickBooks, Xero, Zoho Books, Wave, Google Contacts and Outlook. */
export const CONTACT_NAME_PATTERNS: ColumnNamePatterns<ContactField> = [
  ['name', /^((VENDOR|SUPPLIER|RECIPIENT|CUSTOMER|CLIENT)((DISPLAY|FULL)?NAME)?|DISPLAYNAME)$/],
  ['name', /^(COMPANY|BUSINESS|ORGANI[SZ]ATION1?)(NAME)?$/],
  ['contactPerson', /^((PRIMARY)?CONTACT(PERSON)?|FULLNAME|ATTN|(PO|BILLING)?ATTENTION(TO)?)$/],
  ['contactPerson', UNQUALIFIED_NAME_PATTERN],
  ['firstName', /^(CONTACT)?(FIRST|GIVEN)NAME$/],
  ['firstName', /^((MIDDLE|ADDITIONAL)NAME|MI)$/],
  ['lastName', /^(CONTACT)?(LAST|FAMILY|SUR)NAME$/],
  ['email', /^(MAIN|PRIMARY|BUSINESS|WORK|CONTACT|VENDOR|SUPPLIER)?EMAIL\d?(ADDRESS|ID|VALUE)?$/],
  [
    'phone',
    /^(MAIN|PRIMARY|BUSINESS|WORK|OFFICE|COMPANY(MAIN)?|CONTACT|VENDOR|SUPPLIER)?((TELE)?PHONE|TEL)\d?(NO|NUMBERS?|VALUE)?$/,
  ],
  ['phone', /^(MOBILE|CELL)(PHONE)?(NO|NUMBER)?$/],
  ['phone', /^((BILLING|SHIPPING|SHIPTO|ALT|HOME|OTHER)PHONE|DDINUMBER|TOLLFREE)$/],
  ['address', createAddressPattern('(STREET|(STREET)?ADDRESS(LINE)?)\\d?|FORMATTED')],
  ['address', createAddressPattern('EXTENDEDADDRESS|(ADDRESS)?POBOX')],
  ['address', /^(BILL|SHIP)(FROM|TO)\d$/],
  ['city', createAddressPattern('CITY|TOWN|CITYTOWN|TOWNCITY|SUBURB')],
  ['region', createAddressPattern('STATE|PROVINCE|PROVINCESTATE|STATEPROVINCE|REGION|COUNTY')],
  ['postalCode', createAddressPattern('(ZIP(CODE)?|POST(AL)?CODE|PINCODE){1,2}')],
  ['postalCode', /^(BILLING|SHIPPING)CODE$/],
  ['country', createAddressPattern('COUNTRY(REGION)?')],
  ['notes', /^(NOTES?|COMMENTS?|REMARKS?|MEMO)$/],
];

function createAddressPattern(partPattern: string): RegExp {
  return new RegExp(`^${ADDRESS_PREFIX}(${partPattern})$`);
}
