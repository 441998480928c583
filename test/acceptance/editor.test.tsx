import { fireEvent, screen, within } from 'expo-router/testing-library';

import * as totals from '@/domain/totals';

import { buildContact, buildLineItem, buildOrder } from '../builders';
import { readOrders } from '../seedDependencies';
import {
  fillFields,
  pickDate,
  pressButtons,
  pressControl,
  selectMenuOption,
  startApp,
  startEditor,
  waitUntilIdle,
} from './appDriver';
import { lockDatabase } from './lockDatabase';

async function addLineItem(fields) {
  await pressButtons('Add item');
  await fillFields({ Description: 'Cups', Rate: '1', ...fields });
  await pressButtons('Done');
}

describe('a new order', () => {
  it('shows the totals of its lines and its discount', async () => {
    await startApp();
    await pressButtons('New order');

    await addLineItem({ Quantity: '2', Rate: '50.00', 'Tax %': '10' });
    await addLineItem({ Quantity: '1', Rate: '30.00', 'Tax %': '0' });
    await fillFields({ Discount: '10' });

    for (const row of ['Subtotal, $130.00', 'Discount (10%), −$13.00', 'Tax, $10.00', 'Total, $127.00']) {
      expect(screen.getByLabelText(row)).toBeOnTheScreen();
    }
  });

  it('names what is missing when it is saved empty', async () => {
    await startApp();

    await pressButtons('New order', 'Save');

    expect(screen.getByText('Choose a vendor.')).toBeOnTheScreen();
    expect(screen.getByText('Add at least one item.')).toBeOnTheScreen();
  });

  it('is stored once when Save is tapped twice', async () => {
    const dependencies = await startApp();
    await pressButtons('New order', /^Choose a vendor/, /^Northbank/);
    await addLineItem();

    const saveButton = screen.getByRole('button', { name: 'Save' });
    fireEvent.press(saveButton);
    fireEvent.press(saveButton);
    await waitUntilIdle();

    expect(await readOrders(dependencies)).toMatchObject([{ number: 'PO-0001' }]);
  });

  it('empties the item form after "Add another"', async () => {
    await startApp();
    await pressButtons('New order', 'Add item');

    await fillFields({ Description: 'Cups', Rate: '1' });
    await pressButtons('Add another');

    expect(screen.getByLabelText('Description')).toHaveDisplayValue('');
  });
});

describe('editing', () => {
  const lineItems = [buildLineItem({ description: 'Tea' }), buildLineItem({ description: 'Milk' })];

  it('ships to a recipient that is added from the picker', async () => {
    const dependencies = await startEditor();

    await pressButtons(/^Choose a recipient/, 'Add recipient');
    await fillFields({ Name: 'Riverside shop' });
    await pressButtons('Save recipient', 'Save');

    expect(await readOrders(dependencies)).toMatchObject([{ recipientSnapshot: { name: 'Riverside shop' } }]);
  });

  it("takes the vendor's current details on request", async () => {
    const dependencies = await startEditor({}, { contacts: [buildContact({ name: 'Northbank Roasters' })] });

    await pressButtons('Use current details', 'Save');

    expect(await readOrders(dependencies)).toMatchObject([{ vendorSnapshot: { name: 'Northbank Roasters' } }]);
  });

  it('moves a line through the menu of its handle', async () => {
    const dependencies = await startEditor({ lineItems });

    await pressButtons('Move or remove Tea');
    await selectMenuOption('Move down');
    await pressButtons('Save');

    expect(await readOrders(dependencies)).toMatchObject([
      { lineItems: [{ description: 'Milk' }, { description: 'Tea' }] },
    ]);
  });

  it('removes a line from its form', async () => {
    const dependencies = await startEditor({ lineItems });

    await pressButtons(/^Tea/, 'Remove', 'Remove', 'Save');

    expect(await readOrders(dependencies)).toMatchObject([{ lineItems: [{ description: 'Milk' }] }]);
  });

  it('offers both readings of an ambiguous number', async () => {
    await startEditor();

    await fillFields({ Shipping: '1,250' });
    await pressButtons('1250');

    expect(screen.getByLabelText('Shipping, $1,250.00')).toBeOnTheScreen();
  });

  it('asks about an ambiguous quantity before the item is submitted', async () => {
    await startEditor();
    await pressButtons('Add item');

    await fillFields({ Quantity: '80,000' });

    expect(screen.getByText('Which number do you mean?')).toBeOnTheScreen();
  });

  it.each(['Save', 'Save & Send'])('shows the progress of "%s" on that button', async (buttonName) => {
    const { database } = await startEditor();
    lockDatabase(database);

    await pressButtons(buttonName);

    expect(screen.getByRole('button', { busy: true })).toHaveAccessibleName(buttonName);
  });

  it('says that a new currency converts nothing', async () => {
    await startEditor();

    await pressButtons('Currency, USD');

    expect(screen.getByText(/doesn't convert your rates/)).toBeOnTheScreen();
  });

  it('warns about an expected date before the order date', async () => {
    await startEditor({ orderDate: '2027-01-04' });

    await pickDate(/^Expected date/, '2027-01-03');

    expect(screen.getByText('The expected date is before the order date.')).toBeOnTheScreen();
  });

  it('renders no line of a 500-line order while a note is typed', async () => {
    // Each row calculates its total when it renders.
    const calculateLineTotal = jest.spyOn(totals, 'calculateLineTotal');
    await startEditor({ lineItems: Array.from({ length: 500 }, () => buildLineItem()) });
    expect(calculateLineTotal).toHaveBeenCalled();
    calculateLineTotal.mockClear();

    await fillFields({ Notes: 'Call on arrival' });

    expect(calculateLineTotal).not.toHaveBeenCalled();
  });
});

describe('saving', () => {
  it('refuses a number that another order has', async () => {
    await startEditor({}, { orders: [buildOrder({ number: 'PO-0007' })] });

    await fillFields({ 'Order number': 'po-0007' });
    await pressButtons('Save');

    expect(screen.getByText('Number already used')).toBeOnTheScreen();
  });

  it('opens Send after "Save & Send"', async () => {
    await startEditor({ number: 'PO-0001' });

    await pressButtons('Save & Send');

    expect(screen.getByText('Send PO-0001')).toBeOnTheScreen();
  });

  it('keeps the draft for another attempt when the disk is full', async () => {
    const dependencies = await startEditor();
    await fillFields({ Notes: 'Call on arrival' });
    jest.spyOn(dependencies.database, 'runInTransaction').mockRejectedValueOnce(new Error('database or disk is full'));

    await pressButtons('Save');
    expect(screen.getByText('Could not save')).toBeOnTheScreen();
    await pressButtons('OK', 'Save');

    expect(await readOrders(dependencies)).toMatchObject([{ notes: 'Call on arrival' }]);
  });

  it('offers Pending when a delayed order gets a future date', async () => {
    const dependencies = await startEditor({ status: 'delayed', expectedDate: '2027-01-05' });

    await pickDate(/^Expected date/, '2027-01-20');
    await pressButtons('Save', 'Set to Pending');

    expect(await readOrders(dependencies)).toMatchObject([{ status: 'pending' }]);
  });
});

describe('closing', () => {
  it.each([
    ['Keep editing', '/order-editor'],
    ['Discard', '/orders/order-1'],
  ])('with unsaved changes, "%s" leads to %s', async (answer, expectedPathname) => {
    await startEditor();
    await fillFields({ Notes: 'Unsaved' });

    await pressButtons('Close', answer);

    expect(screen).toHavePathname(expectedPathname);
  });

  it('asks nothing without changes', async () => {
    await startEditor();

    await pressButtons('Close');

    expect(screen).toHavePathname('/orders/order-1');
  });
});

describe('the preview', () => {
  it('updates its total when a quantity changes, without saving', async () => {
    const dependencies = await startEditor({
      lineItems: [buildLineItem({ quantity: '1', rate: '10', taxPercent: '10' })],
    });
    await pressControl('tab', 'Preview');

    await pressButtons('Items');
    await fillFields({ Quantity: '3' });

    expect(within(screen.getByTestId('document-page')).getByText('$33.00')).toBeOnTheScreen();
    expect(await readOrders(dependencies)).toMatchObject([{ lineItems: [{ quantity: '1' }] }]);
  });

  it('switches the template from the carousel', async () => {
    const dependencies = await startEditor();
    await pressControl('tab', 'Preview');

    await pressControl('radio', 'Modern');
    await pressButtons('Save');

    expect(await readOrders(dependencies)).toMatchObject([{ templateId: 'modern' }]);
  });

  it('draws an incomplete draft', async () => {
    await startApp();
    await pressButtons('New order');

    await pressControl('tab', 'Preview');

    expect(screen.getByText('PURCHASE ORDER')).toBeOnTheScreen();
  });
});
