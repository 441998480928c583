import range from 'lodash/range';

import { captureScenes } from './captureScenes';
import { fillFields, getControl, pickFiles, pressButtons, selectTab } from '../browser/previewPage';

const dataSets = ['cafe'];

const QUOTE = `Quote 4410

Qty,Item,UOM,Unit price,VAT,Amount
"2,000","Compostable cups, 12 oz",pcs,$0.115,8%,$230.00
30,House espresso blend,kg,$18.75,0%,$562.50
on request,Grinder burrs,set,$89.00,8%,
8,"Oat milk, barista edition",case,$34.20,0%,$273.60
,Total,,,,"$1,066.10"`;

const EXTREME_QUOTE = `Description,Quantity,Unit,Price,Discount,Tax amount,Total
Stainless steel three-group espresso machine with a long name,1000,pallets,€999999999.99,10%,€20,€899999999991`;

const PRICE_LIST = ['Product,Unit,Price', ...range(10_000).map((index) => `Syrup no. ${index + 1},bottle,7.40`)].join(
  '\n',
);

const VENDORS = `*ContactName,AccountNumber,EmailAddress,POAttentionTo,POAddressLine1,POCity,POPostalCode,PhoneNumber,TaxNumber,Website,Discount,DueDateBillDay
Harbor Linen Service,H-1,office@harborlinen.example,Front office,12 Dock Street,Portland,97209,+1 503 555 0133,1,harborlinen.example,0,30
Millstone Bakery,M-4,hello@millstone.example,,,,,,,,,
Alder Tea Traders,A-2,,,,,,+1 503 555 0170,,,,
Summit Ice,S-9,none,,,,,,,,,`;

function pickCsv(page, name, content) {
  return pickFiles(page, /^Choose a file/, [{ name, mimeType: 'text/csv', buffer: Buffer.from(content) }]);
}

/** A scene that opens "Paste or import" in a new order, and then runs each of `steps`. */
function createItemScene(name, ...steps) {
  return {
    name,
    dataSets,
    async prepare(page) {
      await pressButtons(page, 'New order', 'Add several');
      await selectTab(page, 'Paste or import');
      for (const runStep of steps) {
        await runStep(page);
      }
    },
  };
}

async function pasteCells(page, text) {
  await fillFields(page, { 'Or paste cells from a spreadsheet': text });
  await pressButtons(page, 'Review items');
}

const pickQuote = (page) => pickCsv(page, 'Quote 4410.csv', QUOTE);
const pickVendors = (page) => pickCsv(page, 'Contacts.csv', VENDORS);

captureScenes([
  createItemScene('import-items'),
  createItemScene('import-items-error', (page) => pickCsv(page, 'Angebot.csv', Buffer.from('Dübel;2;3', 'latin1'))),
  createItemScene('import-items-review', pickQuote),
  createItemScene('import-items-skipped', pickQuote, (page) => getControl(page, /^Skipped/, 'radio').click()),
  createItemScene('import-items-column', pickQuote, (page) => pressButtons(page, 'Unit price, Rate')),
  createItemScene('import-items-header', pickQuote, (page) => pressButtons(page, /^Column names/)),
  createItemScene('import-items-separator', (page) => pasteCells(page, 'Paper straws\t1,250\tpcs\t2')),
  createItemScene('import-items-tax', (page) => pasteCells(page, 'Paper straws\t500\tpcs\t2\t0.19')),
  createItemScene('import-items-missing-column', (page) => pasteCells(page, 'Item\tQty\nPaper straws\t12')),
  {
    ...createItemScene('import-items-warnings', (page) =>
      pickCsv(page, `${'Quotation '.repeat(6)}.csv`, EXTREME_QUOTE),
    ),
    height: 1300,
  },
  {
    ...createItemScene(
      'import-items-price-list',
      (page) => pickCsv(page, 'Price list.csv', PRICE_LIST),
      (page) => pressButtons(page, 'Add Syrup no. 2'),
    ),
    height: 1100,
  },
  { name: 'import-contacts-entry', dataSets, path: '/contacts' },
  { name: 'import-contacts', dataSets, path: '/import-contacts' },
  { name: 'import-contacts-review', dataSets, path: '/import-contacts', height: 1200, prepare: pickVendors },
  {
    name: 'import-contacts-existing',
    dataSets,
    path: '/import-contacts',
    height: 1200,
    async prepare(page) {
      await pickVendors(page);
      await getControl(page, /^Existing/, 'radio').click();
    },
  },
  { name: 'export', path: '/export' },
  { name: 'export-custom', dataSets, path: '/export', prepare: (page) => getControl(page, 'Custom', 'radio').click() },
]);
