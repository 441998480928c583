import { screen } from 'expo-router/testing-library';

import { buildContact, buildLineItem, buildOrder, buildReceipt, buildSnapshot } from '../builders';
import { readOrders } from '../seedDependencies';
import {
  fillFields,
  pickDate,
  pressButtons,
  selectMenuOption,
  startApp,
  startEditor,
  startOrderDetail,
} from './appDriver';

describe('reordering', () => {
  const oatMilk = buildLineItem({
    description: 'Oat milk',
    quantity: '6',
    unit: 'case',
    rate: '34.2',
    taxPercent: '7',
  });
  const seed = { orders: [buildOrder({ orderDate: '2026-12-28', lineItems: [oatMilk] })] };

  async function applySuggestion() {
    await pressButtons('Add item');
    await fillFields({ Description: 'oat' });
    await pressButtons(/^Oat milk/);
  }

  it('fills the unit, the tax and the last rate from a suggestion', async () => {
    await startEditor({}, seed);

    await applySuggestion();
    await pressButtons('Done');

    expect(screen.getByText('1 case × $34.20 · 7% tax')).toBeOnTheScreen();
  });

  it('never fills in a rate from another currency', async () => {
    await startEditor({ currency: 'EUR' }, seed);

    await applySuggestion();

    expect(screen.getByLabelText('Rate')).toHaveDisplayValue('');
  });

  it("suggests this vendor's items before another vendor's more frequent ones", async () => {
    const lineItems = [buildLineItem({ description: 'Oat flakes' }), buildLineItem({ description: 'Oat flakes' })];
    const otherOrder = buildOrder({
      vendorId: 'vendor-2',
      vendorSnapshot: buildSnapshot({ name: 'Millstone' }),
      lineItems,
    });
    await startEditor(
      {},
      { contacts: [buildContact(), buildContact({ id: 'vendor-2' })], orders: [...seed.orders, otherOrder] },
    );

    await pressButtons('Add item');
    await fillFields({ Description: 'oat' });

    expect(screen.getAllByText(/^Oat /).map((element) => element.props.children)).toEqual(['Oat milk', 'Oat flakes']);
  });

  it('shows how a rate differs from the last one paid', async () => {
    await startEditor({}, seed);
    await applySuggestion();

    await fillFields({ Rate: '37.62' });

    expect(screen.getByText('You last paid $34.20 on 12/28/2026. This is 10% more.')).toBeOnTheScreen();
  });

  it("applies the previous line's tax in one tap", async () => {
    await startEditor({ lineItems: [oatMilk] });

    await pressButtons('Add item', 'Use 7% tax, like the last item');

    expect(screen.getByLabelText('Tax %')).toHaveDisplayValue('7');
  });

  it('starts a stepper at the last quantity ordered', async () => {
    await startEditor({}, seed);

    await pressButtons('Add several', 'Add Oat milk', 'More Oat milk', 'Add 1 item · $239.40');

    expect(screen.getByText('7 case × $34.20 · 7% tax')).toBeOnTheScreen();
  });

  it('asks for the rate when "Add several" knows only another currency', async () => {
    await startEditor({ currency: 'EUR' }, seed);

    await pressButtons('Add several', 'Add Oat milk');

    expect(screen.getByLabelText('Rate in EUR')).toHaveDisplayValue('');
  });

  it.each([
    ['/', ['New order', /^Choose a vendor/, /^Northbank/]],
    ['/vendors/vendor-1', ['New order for this vendor']],
  ])("preselects the currency of the vendor's last order, starting at %s", async (url, buttonNames) => {
    await startApp(url, { orders: [buildOrder({ currency: 'JPY' })] });

    await pressButtons(...buttonNames);

    expect(screen.getByRole('button', { name: 'Currency, JPY' })).toBeOnTheScreen();
  });
});

describe('receiving', () => {
  const boards = buildLineItem({ description: 'Boards', quantity: '500', unit: 'pcs' });
  const screws = buildLineItem({ description: 'Screws', quantity: '10' });
  const lines = [
    { lineItemId: boards.id, receivedQuantity: '300' },
    { lineItemId: screws.id, receivedQuantity: '10' },
  ];
  const order = { lineItems: [boards, screws] };
  const seed = { receipts: [buildReceipt({ orderId: 'order-1', lines })] };

  async function receiveBoards(quantity, date) {
    await pressButtons('Receive items', 'Add Boards');
    await fillFields({ 'Quantity of Boards': quantity });
    await pickDate(/^Delivery date/, date);
    await pressButtons('Save delivery');
  }

  it('shows what is outstanding after a part delivery', async () => {
    await startOrderDetail({ lineItems: [boards] });

    await receiveBoards('300', '2027-01-06');

    expect(screen.getByText('300 of 500 pcs · 200 to come')).toBeOnTheScreen();
  });

  it('shows an over-delivery', async () => {
    await startOrderDetail(order, seed);

    await receiveBoards('210', '2027-01-07');
    await pressButtons('Not now');

    expect(screen.getByText('510 of 500 pcs · 10 extra')).toBeOnTheScreen();
  });

  it("offers to complete the order on the last delivery's date", async () => {
    const dependencies = await startOrderDetail(order, seed);

    await receiveBoards('210', '2027-01-07');
    await pressButtons('Mark completed');

    expect(await readOrders(dependencies)).toMatchObject([
      { status: 'completed', completedAt: expect.stringMatching(/^2027-01-07/) },
    ]);
  });

  it('fills in what is outstanding with "Everything"', async () => {
    await startOrderDetail(order, seed);

    await pressButtons('Receive items', 'Everything');

    expect(screen.getByLabelText(/^Quantity of/)).toHaveDisplayValue('200');
  });

  it('lists the outstanding lines first in a new delivery', async () => {
    await startOrderDetail({ lineItems: [screws, boards] }, seed);

    await pressButtons('Receive items');

    expect(screen.getAllByRole('button', { name: /^Add / })[0]).toHaveAccessibleName('Add Boards');
  });

  describe('a long order', () => {
    const longOrder = { lineItems: [boards, ...Array.from({ length: 20 }, () => buildLineItem()), screws] };

    it('saves the quantities of every search', async () => {
      await startOrderDetail(longOrder);
      await pressButtons('Receive items', 'Add Boards');

      await fillFields({ 'Search this order': 'screw' });
      await pressButtons('Add Screws', 'Save delivery');

      expect(screen.getByText('2 of 22 items received')).toBeOnTheScreen();
    });

    it('reveals an invalid quantity that the search hides', async () => {
      await startOrderDetail(longOrder);
      await pressButtons('Receive items', 'Add Boards');
      await fillFields({ 'Quantity of Boards': '1..2', 'Search this order': 'screw' });

      await pressButtons('Save delivery');

      expect(screen.getByLabelText('Quantity of Boards')).toHaveDisplayValue('1..2');
    });
  });

  it('reminds the vendor of only the outstanding quantities', async () => {
    const { output } = await startOrderDetail(order, seed);

    await pressButtons('Remind vendor');

    expect(output.mailMessages[0].body.match(/^• .*/gm)).toEqual(['• Boards: 200 pcs']);
  });

  it('shares the reminder as text when the vendor has no email address', async () => {
    const { output } = await startOrderDetail(order, { ...seed, contacts: [buildContact({ email: '' })] });

    await pressButtons('Remind vendor');

    expect(output.sharedTexts).toEqual([expect.stringContaining('• Boards: 200 pcs')]);
  });

  it('removes the progress from the card when the only delivery is deleted', async () => {
    await startOrderDetail(order, seed);

    await pressButtons('Delete delivery of 01/06/2027', 'Delete', 'Back');

    expect(screen.queryByText(/items received/)).not.toBeOnTheScreen();
  });

  it("updates the card's progress when a received line is edited", async () => {
    await startEditor(order, seed);

    await pressButtons(/^Boards/);
    await fillFields({ Quantity: '300' });
    await pressButtons('Done', 'Save', 'Back');

    expect(screen.getByText('2 of 2 items received')).toBeOnTheScreen();
  });

  it('names the deliveries before removing a received line', async () => {
    await startEditor(order, seed);

    await pressButtons('Move or remove Boards');
    await selectMenuOption('Remove');

    expect(screen.getByText(/You have recorded deliveries of this item/)).toBeOnTheScreen();
  });
});
