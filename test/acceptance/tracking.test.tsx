import { act, fireEvent, screen } from 'expo-router/testing-library';
import { AppState } from 'react-native';

import { buildAttachment, buildLineItem, buildOrder, buildSnapshot } from '../builders';
import { readOrderRecord, readOrders } from '../seedDependencies';
import {
  fillFields,
  pickDate,
  pressButtons,
  pressControl,
  selectMenuOption,
  startApp,
  startOrderDetail,
  waitUntilIdle,
} from './appDriver';

describe('the order list', () => {
  const orders = [
    buildOrder({ number: 'PO-0001', status: 'delayed', vendorSnapshot: buildSnapshot({ name: 'Crème Dairy' }) }),
    buildOrder({ number: 'PO-0002', vendorSnapshot: buildSnapshot({ name: 'Crème Dairy' }) }),
    buildOrder({ number: 'PO-0003' }),
  ];

  it('combines the search with a status chip', async () => {
    await startApp('/', { orders });

    await fillFields({ 'Search number or vendor': 'creme' });
    await pressControl('radio', 'Pending, 1');

    expect(screen.getByText(/^PO-/)).toHaveTextContent(/^PO-0002/);
  });

  it('returns to all orders from the no-results state', async () => {
    await startApp('/', { orders });
    await fillFields({ 'Search number or vendor': 'quarry' });

    await pressButtons('Show all orders');

    expect(screen.getAllByText(/^PO-/)).toHaveLength(3);
  });

  it.each([
    ['Not sent', {}],
    ['Expected in 7 days', { expectedDate: '2027-01-15', sentAt: '2027-01-04T12:00:00.000Z' }],
    ['3 days late', { expectedDate: '2027-01-05', sentAt: '2027-01-04T12:00:00.000Z' }],
    ['Completed 01/06/2027', { status: 'completed', completedAt: '2027-01-06T23:00:00-08:00' }],
  ])('shows "%s" on a card', async (expectedText, overrides) => {
    await startApp('/', { orders: [buildOrder(overrides)] });

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('changes the status through the long-press menu', async () => {
    await startApp('/', { orders: [buildOrder()] });

    fireEvent(screen.getByRole('button', { name: /Northbank/ }), 'longPress');
    await selectMenuOption('Change status');
    await pressControl('radio', 'Canceled');

    expect(screen.getByText('Canceled 01/08/2027')).toBeOnTheScreen();
  });
});

describe('the automatic delay', () => {
  it('delays an order that was expected yesterday when the app starts', async () => {
    await startOrderDetail({ expectedDate: '2027-01-07' });

    expect(screen.getByRole('button', { name: 'Change status, Delayed' })).toBeOnTheScreen();
    expect(screen.getByText('Pending to Delayed')).toBeOnTheScreen();
  });

  it('runs again when the app returns to the foreground', async () => {
    AppState.addEventListener.mockClear();
    const { clock } = await startApp('/', { orders: [buildOrder({ expectedDate: '2027-01-08' })] });
    jest.spyOn(clock, 'getCurrentTime').mockReturnValue(new Date('2027-01-09T00:05'));

    act(() => AppState.addEventListener.mock.calls.forEach(([, listener]) => listener('active')));
    await waitUntilIdle();

    expect(screen.getByRole('radio', { name: 'Delayed, 1' })).toBeOnTheScreen();
  });
});

describe('the order detail', () => {
  it('duplicates a completed order as a pending one with the same items and no attachment', async () => {
    const dependencies = await startOrderDetail(
      {
        number: 'PO-0003',
        status: 'completed',
        lineItems: [buildLineItem({ description: 'Tea', quantity: '4' })],
        attachments: [buildAttachment()],
      },
      { settings: { nextNumber: 4 } },
    );

    await pressButtons('Duplicate');

    const [, duplicate] = await readOrders(dependencies);
    expect(screen.getByRole('heading', { name: 'PO-0004' })).toBeOnTheScreen();
    expect(duplicate).toMatchObject({
      status: 'pending',
      lineItems: [{ description: 'Tea', quantity: '4' }],
      attachments: [],
    });
  });

  it('offers a new expected date when an overdue order is set to Pending', async () => {
    const dependencies = await startOrderDetail({ status: 'delayed', expectedDate: '2027-01-05' });

    await pressButtons(/^Change status/);
    await pressControl('radio', 'Pending');
    await pickDate('Choose a date', '2027-01-20');

    expect(await readOrders(dependencies)).toMatchObject([{ status: 'pending', expectedDate: '2027-01-20' }]);
  });

  it('corrects the completion date without another status event', async () => {
    const dependencies = await startOrderDetail();
    await pressButtons(/^Change status/);
    await pressControl('radio', 'Completed');

    await pickDate('Completed on, 01/08/2027', '2027-01-05');

    expect(await readOrderRecord(dependencies, 'order-1')).toMatchObject({
      order: { completedAt: expect.stringMatching(/^2027-01-05/) },
      statusEvents: [{ to: 'completed' }],
    });
  });

  it.each([
    ['Delete', 0],
    ['Keep', 1],
  ])('after "%s" in the delete question, leaves %i order with its file', async (answer, expectedCount) => {
    const dependencies = await startOrderDetail({ attachments: [buildAttachment()] });

    await pressButtons('Delete order', answer);

    expect(await readOrders(dependencies)).toHaveLength(expectedCount);
    expect(dependencies.fileStore.listStoredFileUris()).toHaveLength(expectedCount);
  });
});

describe('contacts', () => {
  it('explains a denied permission and still saves a typed vendor', async () => {
    await startApp('/contacts', {}, { contactPicker: { pickContact: async () => ({ status: 'denied' }) } });

    await pressButtons('Add', 'Import from phone contacts');
    expect(screen.getByText(/isn't allowed to read your contacts/)).toBeOnTheScreen();
    await fillFields({ Name: 'Millstone Bakery' });
    await pressButtons('Save vendor');

    expect(screen.getByRole('button', { name: 'Millstone Bakery, 0 orders' })).toBeOnTheScreen();
  });

  it('fills the form from a phone contact', async () => {
    const value = buildSnapshot({ name: 'Harbor Linen' });
    await startApp('/contacts', {}, { contactPicker: { pickContact: async () => ({ status: 'picked', value }) } });

    await pressButtons('Add', 'Import from phone contacts');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Harbor Linen');
  });

  it('removes a deleted vendor from the list and keeps it in its order', async () => {
    const dependencies = await startApp('/contacts', { orders: [buildOrder()] });

    await pressButtons(/^Northbank/, 'Edit vendor', 'Delete vendor', 'Delete');

    expect(screen.getByText('No vendors yet')).toBeOnTheScreen();
    expect(await readOrders(dependencies)).toMatchObject([{ vendorSnapshot: { name: 'Northbank Coffee' } }]);
  });

  it("opens an email from the vendor's page", async () => {
    const { output } = await startApp('/vendors/vendor-1');

    await pressButtons('sales@northbank.example');

    expect(output.openedUris).toEqual(['mailto:sales@northbank.example']);
  });
});

describe('reports', () => {
  it('shows a 50% on-time rate for one punctual and one late order', async () => {
    const orders = ['2027-01-05T18:00:00Z', '2027-01-06T09:00:00Z'].map((completedAt) =>
      buildOrder({ status: 'completed', expectedDate: '2027-01-05', completedAt }),
    );

    await startApp('/reports', { orders });

    expect(screen.getByText('50% on time · 1 of 2')).toBeOnTheScreen();
  });

  it('switches between currencies', async () => {
    await startApp('/reports', { orders: [buildOrder(), buildOrder({ currency: 'EUR' })] });

    await pressControl('tab', 'EUR');

    expect(screen.getByText('Spend in EUR')).toBeOnTheScreen();
  });

  it("shows a month's exact amount when its bar is tapped", async () => {
    await startApp('/reports', { orders: [buildOrder({ lineItems: [buildLineItem({ rate: '5912.34' })] })] });

    await pressButtons(/^January 2027/);

    expect(screen.getByText('January 2027: $5,912.34')).toBeOnTheScreen();
  });

  it('sets the custom range through the "Last month" shortcut', async () => {
    await startApp('/reports', { orders: [buildOrder()] });

    await pressControl('radio', 'Custom');
    await pressButtons('Last month');

    expect(screen.getByText(/No order is dated 12\/01\/2026 to 12\/31\/2026/)).toBeOnTheScreen();
  });

  it('shows a failed render', async () => {
    await startApp(
      '/reports',
      { orders: [buildOrder()] },
      { pdfPrinter: { printToFile: () => Promise.reject(new Error('Renderer terminated')) } },
    );

    await pressButtons('Export PDF');

    expect(screen.getByText('Could not create the PDF')).toBeOnTheScreen();
  });
});
