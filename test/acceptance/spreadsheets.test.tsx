import { screen } from 'expo-router/testing-library';

import { buildOrder, BUSINESS_ID, VENDOR_ID } from '../builders';
import { buildWorkbook } from '../buildWorkbook';
import { fillFields, pressButtons, pressControl, startApp } from './appDriver';

const PASTE_LABEL = 'Or paste cells from a spreadsheet';
const QUOTE = 'Item,Qty,Unit,Price,Sale\nGreen tea,3,kg,4.50,4\nCups,many,pcs,0.20,0.15';
const VENDORS = 'Vendor,Email\nAlder Tea,sales@alder.example\nNorthbank Coffee,\nSummit Ice,';

async function pickFile({ documentPicker, fileStore }, content) {
  const file = { uri: 'file:///picked', name: 'Import', mimeType: 'application/octet-stream', sizeBytes: null };
  await fileStore.writeBytes(file.uri, Buffer.from(content));
  jest.spyOn(documentPicker, 'pickDocument').mockResolvedValueOnce(file);
  await pressButtons(/^Choose a file/);
}

async function listContactNames({ database }, kind) {
  const savedContacts = await database.read(({ contacts }) => contacts.list({ businessId: BUSINESS_ID, kind }));
  return savedContacts.map(({ name }) => name);
}

async function openItemImport() {
  const dependencies = await startApp();
  await pressButtons('New order', 'Add several');
  await pressControl('tab', 'Paste or import');
  return dependencies;
}

async function pasteCells(text) {
  await fillFields({ [PASTE_LABEL]: text });
  await pressButtons('Review items');
}

describe('line item import', () => {
  it('adds pasted cells to the order', async () => {
    await openItemImport();

    await pasteCells('Green tea\t3\tkg\t4.50\nCups\t100\tpcs\t0.20');
    await pressButtons('Add 2 items · $33.50');

    expect(screen).toHavePathname('/order-editor');
    expect(screen.getByText('3 kg × $4.50')).toBeOnTheScreen();
  });

  it('adds nothing when the review is discarded', async () => {
    await pickFile(await openItemImport(), QUOTE);

    await pressButtons('Close', 'Discard');

    expect(screen).toHavePathname('/order-editor');
    expect(screen.queryByText('Green tea')).toBeNull();
  });

  it('lists a skipped row with its number and reason', async () => {
    await pickFile(await openItemImport(), QUOTE);

    await pressControl('radio', 'Skipped, 1');

    expect(screen.getByText('Row 3')).toBeOnTheScreen();
    expect(screen.getByText("Quantity: This isn't a number.")).toBeOnTheScreen();
  });

  it('reads the rows again after a column is reassigned', async () => {
    await pickFile(await openItemImport(), QUOTE);

    await pressButtons('Sale, Not used');
    await pressControl('radio', 'Rate');

    expect(screen.getByText('3 kg × $4.00')).toBeOnTheScreen();
  });

  it('reads another sheet of a workbook', async () => {
    const workbook = buildWorkbook({ Tea: [['Green tea', 3, 4.5]], Supplies: [['Cups', 100, 0.2]] });
    await pickFile(await openItemImport(), workbook);

    await pressButtons('Sheet, Tea');
    await pressControl('radio', 'Supplies');

    expect(screen.getByText('100 × $0.20')).toBeOnTheScreen();
  });

  it('waits for an answer about an ambiguous number', async () => {
    await openItemImport();
    await pasteCells('Cups\t1,250\t2');
    expect(screen.getByRole('button', { name: 'Add items' })).toBeDisabled();

    await pressControl('radio', /^1250, /);

    expect(screen.getByRole('button', { name: 'Add 1 item · $2,500.00' })).toBeEnabled();
  });

  it('reads a tax of 0.19 as 19% when the user says that it is a fraction', async () => {
    await pickFile(await openItemImport(), 'Item,Qty,Price,VAT\nCups,100,0.20,0.19');

    await pressControl('radio', /^19%/);

    expect(screen.getByText('100 × $0.20 · 19% tax')).toBeOnTheScreen();
  });

  it('adds only the chosen rows of a price list', async () => {
    await pickFile(await openItemImport(), 'Item,Price\nGreen tea,4.50\nCups,0.20');

    await pressButtons('Add Cups', 'More Cups', 'Add 1 item · $0.40');

    expect(screen.getByText('2 × $0.20')).toBeOnTheScreen();
    expect(screen.queryByText('Green tea')).toBeNull();
  });

  it('asks before starting over discards the chosen rows of a price list', async () => {
    await pickFile(await openItemImport(), 'Item,Price\nCups,0.20');

    await pressButtons('Add Cups', 'Start over', 'Keep editing');

    expect(screen.getByRole('button', { name: 'Add 1 item · $0.20' })).toBeEnabled();
  });

  it('refuses more lines than an order can hold', async () => {
    await pickFile(await openItemImport(), `Item,Qty,Price\n${'Tea,1,1\n'.repeat(1001)}`);

    await pressButtons(/^Add 1,001 items/);

    expect(screen.getByText('An order can have up to 1,000 items.')).toBeOnTheScreen();
  });

  it('says how to save a file that is not UTF-8', async () => {
    await pickFile(await openItemImport(), Buffer.from('Crème;1;2', 'latin1'));

    expect(screen.getByText(/Save it as "CSV UTF-8" or \.xlsx/)).toBeOnTheScreen();
  });

  it('keeps the pasted text after starting over', async () => {
    await openItemImport();
    await pasteCells('Cups\t100\t0.20');

    await pressButtons('Start over');

    expect(screen.getByLabelText(PASTE_LABEL)).toHaveProp('value', 'Cups\t100\t0.20');
  });
});

describe('a selection under "Ordered before"', () => {
  beforeEach(async () => {
    await startApp(`/vendors/${VENDOR_ID}`, { orders: [buildOrder()] });
    await pressButtons('New order for this vendor', 'Add several', 'Add Espresso beans');
    await pressControl('tab', 'Paste or import');
  });

  it('survives a switch of segments', async () => {
    await pressControl('tab', 'Ordered before');

    expect(screen.getByRole('button', { name: 'Add 1 item · $10.00' })).toBeEnabled();
  });

  it('is not discarded by an import without a question', async () => {
    await pasteCells('Cups\t100\t0.20');

    await pressButtons('Add 1 item · $20.00');

    expect(screen.getByText('Leave out the other items?')).toBeOnTheScreen();
  });
});

describe('contact import', () => {
  it('saves the new vendors and does not duplicate an existing one', async () => {
    const dependencies = await startApp('/contacts');
    await pressButtons('Import from a spreadsheet');

    await pickFile(dependencies, VENDORS);
    await pressButtons('Add 2 vendors');

    expect(await listContactNames(dependencies, 'vendor')).toEqual(['Alder Tea', 'Northbank Coffee', 'Summit Ice']);
    expect(screen.getByRole('button', { name: /^Alder Tea/ })).toBeOnTheScreen();
  });

  it('flags an existing vendor', async () => {
    await pickFile(await startApp('/import-contacts'), VENDORS);

    await pressControl('radio', 'Existing, 1');

    expect(screen.getByText('Northbank Coffee')).toBeOnTheScreen();
  });

  it('imports the first row as a recipient once the header row is set to none', async () => {
    const dependencies = await startApp('/import-contacts?kind=recipient');
    await pickFile(dependencies, 'Depot,Salem\nKiosk,503 555 0170');

    await pressButtons('Column names, Row 1');
    await pressControl('radio', 'None');
    await pressButtons('Add 2 recipients');

    expect(await listContactNames(dependencies, 'recipient')).toEqual(['Depot', 'Kiosk']);
  });

  it('keeps the review open when the save fails', async () => {
    const dependencies = await startApp('/import-contacts');
    await pickFile(dependencies, VENDORS);
    jest.spyOn(dependencies.database, 'runInTransaction').mockRejectedValueOnce(new Error('database or disk is full'));

    await pressButtons('Add 2 vendors');

    expect(screen.getByText(/Your phone is out of space/)).toBeOnTheScreen();
    expect(screen).toHavePathname('/import-contacts');
  });
});

describe('export', () => {
  it('shares the line items of the chosen dates', async () => {
    const { output } = await startApp('/export', { orders: [buildOrder()] });

    await pressControl('radio', /^Line items/);
    await pressControl('radio', 'This month');
    await pressButtons('Export CSV');

    expect(output.sharedFiles).toEqual([
      { uri: expect.stringMatching(/\/Line items 2027-01-01 to 2027-01-31\.csv$/), mimeType: 'text/csv' },
    ]);
  });

  it('says that there is nothing to export instead of sharing an empty file', async () => {
    const { output } = await startApp('/export');

    await pressButtons('Export CSV');

    expect(screen.getByText('Nothing to export')).toBeOnTheScreen();
    expect(output.sharedFiles).toEqual([]);
  });
});
