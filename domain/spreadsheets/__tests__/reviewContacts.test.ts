import { importContacts, reviewContactFile } from '@/test/importSpreadsheet';

const EXPECTED_CONTACT = {
  name: 'Alder Tea',
  contactPerson: 'Sales Desk',
  email: 'sales@alder.example',
  phone: '0503 555 0170',
  address: '4 Leaf Lane\nUnit 2\nSalem OR 97301',
  notes: '',
};

describe('exports of other programs', () => {
  it.each([
    [
      'a QuickBooks Online report',
      'Juniper Café\nVendor Contact List\n\n,Vendor,Phone Numbers,Email,Full Name,Billing Address,Account #',
      ',Alder Tea,Phone: 0503 555 0170,sales@alder.example,Sales Desk,"4 Leaf Lane\nUnit 2\nSalem OR 97301",17',
    ],
    [
      'QuickBooks Desktop',
      'Active Status,Vendor,Company,First Name,Last Name,Bill from 1,Bill from 2,Bill from 3,Bill from 4,Main Phone,Fax,Main Email',
      'Active,Alder Tea,Alder Tea LLC,Sales,Desk,Alder Tea,4 Leaf Lane,Unit 2,Salem OR 97301,0503 555 0170,555 0171,sales@alder.example',
    ],
    [
      'Xero',
      '*ContactName,AccountNumber,EmailAddress,FirstName,LastName,POAddressLine1,POAddressLine2,POCity,PORegion,POPostalCode,SAAddressLine1,SACity,PhoneNumber',
      'Alder Tea,17,sales@alder.example,Sales,Desk,4 Leaf Lane,Unit 2,Salem,OR,97301,1 Depot Road,Eugene,0503 555 0170',
    ],
    [
      'Zoho Books',
      'Contact ID,Display Name,Company Name,First Name,Last Name,EmailID,Phone,MobilePhone,Billing Address,Billing Street2,Billing City,Billing State,Billing Code',
      '17,Alder Tea,Alder Tea LLC,Sales,Desk,sales@alder.example,,0503 555 0170,4 Leaf Lane,Unit 2,Salem,OR,97301',
    ],
    [
      'Wave',
      'vendor_name,email,contact_first_name,contact_last_name,phone,province/state,address_line_1,address_line_2,city,postal_code/zip_code',
      'Alder Tea,sales@alder.example,Sales,Desk,0503 555 0170,OR,4 Leaf Lane,Unit 2,Salem,97301',
    ],
    [
      'Google Contacts',
      'First Name,Last Name,Organization Name,E-mail 1 - Label,E-mail 1 - Value,Phone 1 - Label,Phone 1 - Value,Address 1 - Formatted,Address 1 - Street,Address 1 - City,Address 1 - Region,Address 1 - Postal Code,Address 1 - Extended Address,Address 2 - Street',
      'Sales,Desk,Alder Tea,Work,sales@alder.example,Work,0503 555 0170,"4 Leaf Lane\nUnit 2\nSalem OR 97301",4 Leaf Lane,Salem,OR,97301,Unit 2,1 Depot Road',
    ],
    [
      'Outlook',
      'First Name,Last Name,E-mail Address,E-mail Display Name,Home Street,Home City,Business Phone,Business Fax,Company,Business Street,Business Street 2,Business City,Business State,Business Postal Code',
      'Sales,Desk,sales@alder.example,Sales,1 Depot Road,Eugene,0503 555 0170,555 0171,Alder Tea,4 Leaf Lane,Unit 2,Salem,OR,97301',
    ],
  ])('reads %s', (_program, header, row) => {
    expect(importContacts(`${header}\n${row}`)).toEqual([EXPECTED_CONTACT]);
  });
});

describe('fields', () => {
  it('names a contact without a company after the person', () => {
    const contacts = importContacts('First Name,Last Name,Company\nSales,Desk,Alder Tea\nNight,Porter,');

    expect(contacts[1]).toMatchObject({ name: 'Night Porter', contactPerson: '' });
  });

  it('reads "Name" as the contact person beside a company', () => {
    expect(importContacts('Name,Company\nSales desk,Alder Tea')).toMatchObject([
      { name: 'Alder Tea', contactPerson: 'Sales desk' },
    ]);
  });

  it('keeps the comma of a name in a file with one column', () => {
    expect(importContacts('Vendor\nAlder Tea, Inc.\nSummit Ice')).toMatchObject([
      { name: 'Alder Tea, Inc.' },
      { name: 'Summit Ice' },
    ]);
  });

  it('moves further email addresses and phone numbers to the notes', () => {
    const contacts = importContacts(
      'Name,Mobile,Phone,Email\nAlder Tea,555 02,555 01,a@alder.example; b@alder.example',
    );

    expect(contacts).toMatchObject([{ email: 'a@alder.example', phone: '555 01', notes: 'b@alder.example\n555 02' }]);
  });

  it.each([
    ['vendor', '4 Leaf Lane'],
    ['recipient', '1 Depot Road'],
  ])('gives a %s the address %s', (kind, address) => {
    const text = 'Name,Billing Address,Shipping Address\nAlder Tea,4 Leaf Lane,1 Depot Road';

    expect(importContacts(text, { kind })).toMatchObject([{ address }]);
  });

  it('uses the home address when the business address has only a country', () => {
    const text = 'Company,Business Country,Home Street,Home City\nAlder Tea,Canada,1 Depot Road,Eugene';

    expect(importContacts(text)).toMatchObject([{ address: '1 Depot Road\nEugene' }]);
  });

  it('maps a header in another language by the content of its columns', () => {
    const contacts = importContacts('Telefon;Lieferant;Mailadresse\n0503 555 0170;Alder Tea;sales@alder.example');

    expect(contacts).toMatchObject([{ name: 'Alder Tea', email: 'sales@alder.example', phone: '0503 555 0170' }]);
  });
});

describe('skipped rows', () => {
  it('flags an existing contact whatever its case and spacing', () => {
    const review = reviewContactFile('Name,Phone\nALDER  tea,555 01', { existingContacts: [{ name: 'Alder Tea' }] });

    expect(review).toMatchObject({ acceptedRows: [], skippedRows: [{ rowNumber: 2, reason: { type: 'existing' } }] });
  });

  it.each([
    ['alder tea,sales@alder.example', { type: 'repeated' }],
    ['Name,Email', { type: 'repeatedHeader' }],
    ['"Friday, January 8, 2027 09:41 AM GMT-08:00",', { type: 'summary' }],
    [',ice@summit.example', { type: 'invalid', field: 'name', errorCode: 'nameRequired' }],
    ['Summit Ice,none', { type: 'invalid', field: 'email', errorCode: 'emailInvalid' }],
  ])('lists the row %s with its reason', (row, reason) => {
    const { skippedRows } = reviewContactFile(`Name,Email\nAlder Tea,sales@alder.example\n${row}`);

    expect(skippedRows).toMatchObject([{ rowNumber: 3, reason }]);
  });

  it('keeps two rows that share only their name', () => {
    expect(importContacts('Name,City\nDepot,Salem\nDepot,Eugene')).toHaveLength(2);
  });
});
