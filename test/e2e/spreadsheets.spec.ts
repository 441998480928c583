import { expect, test } from '@playwright/test';

import { downloadFile, getControl, openPreview, pickFiles, pressButtons, selectTab } from '../browser/previewPage';
import { buildFormattedCell, buildWorkbook } from '../buildWorkbook';

const VENDOR_FILE = {
  name: 'Vendors.csv',
  mimeType: 'text/csv',
  buffer: Buffer.from('Supplier;E-mail\r\nAlder Tea;sales@alder.example\r\nMillstone Bakery;\r\n'),
};
const QUOTE_FILE = {
  name: 'Quote.xlsx',
  mimeType: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
  buffer: buildWorkbook({
    Quote: [
      ['Quote 17'],
      [],
      ['Qty', 'Item', 'UOM', 'Unit price', 'VAT'],
      [2000, 'Thé vert, sachet', 'pcs', 0.0125, buildFormattedCell(0.19, '0%')],
      [2.5, '=Sencha', 'kg', 48, buildFormattedCell(0.07, '0%')],
      [null, 'Total', null, 145],
    ],
  }),
};

test('orders an imported quote from an imported vendor, and exports its lines', async ({ page }) => {
  await openPreview(page, { data: 'cafe' }, '/contacts');
  await pressButtons(page, 'Import from a spreadsheet');
  await pickFiles(page, 'Choose a file', [VENDOR_FILE]);
  await pressButtons(page, 'Add 1 vendor', /^Alder Tea/, 'New order for this vendor', 'Add several');

  await selectTab(page, 'Paste or import');
  await pickFiles(page, /^Choose a file/, [QUOTE_FILE]);
  await pressButtons(page, 'Add 2 items · $145.00', 'Save');
  await expect(page).not.toHaveURL(/order-editor/);

  await openPreview(page, {}, '/export');
  await getControl(page, /^Line items/, 'radio').click();
  const { bytes } = await downloadFile(page, getControl(page, 'Export CSV'));

  expect(bytes.toString()).toContain('Alder Tea,Pending,USD,"Thé vert, sachet",2000,pcs,0.0125,19,25.00\r\n');
  expect(bytes.toString()).toContain("Alder Tea,Pending,USD,'=Sencha,2.5,kg,48,7,120.00\r\n");
});
