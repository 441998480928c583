import { buildContact, buildLineItem, buildOrder, BUSINESS_ID } from '@/test/builders';
import { DATABASE_SEEDERS } from '@/test/database/databaseSeeders';

function buildPurchase(description, rate, orderFields = {}) {
  return buildOrder({ lineItems: [buildLineItem({ description, rate })], ...orderFields });
}

describe.each(DATABASE_SEEDERS)('purchasedItems in the %s database', (_name, seedDatabase) => {
  async function listPurchases(orders, filter = {}) {
    const database = await seedDatabase({ orders, contacts: [buildContact(), buildContact({ id: 'vendor-2' })] });
    const fullFilter = { businessId: BUSINESS_ID, currency: 'USD', excludedOrderId: 'draft', ...filter };

    const items = await database.read(({ purchasedItems }) => purchasedItems.list(fullFilter, 10));
    return items.map((item) => `${item.description} at ${item.rate}`);
  }

  it('returns the purchase with the latest order date', async () => {
    const orders = [
      buildPurchase('Oat milk', '3', { orderDate: '2027-01-05' }),
      buildPurchase('OAT MILK', '2', { orderDate: '2027-01-01' }),
    ];

    expect(await listPurchases(orders)).toEqual(['Oat milk at 3']);
  });

  it('lists the most frequent item first', async () => {
    const orders = [buildPurchase('Apples', '1'), buildPurchase('Tea', '1'), buildPurchase('Tea', '1')];

    expect(await listPurchases(orders)).toEqual(['Tea at 1', 'Apples at 1']);
  });

  it.each([
    ['is canceled', { status: 'canceled' }],
    ['is being edited', { id: 'draft' }],
    ['has another currency', { currency: 'EUR' }],
  ])('prefers an earlier purchase when the later order %s', async (_reason, orderFields) => {
    const orders = [buildPurchase('Tea', '2', { orderDate: '2027-01-01' }), buildPurchase('Tea', '9', orderFields)];

    expect(await listPurchases(orders)).toEqual(['Tea at 2']);
  });

  it.each([[{ vendorId: 'vendor-2' }], [{ searchText: 'creme' }]])('filters by %j', async (filter) => {
    const orders = [buildPurchase('Tea', '1'), buildPurchase('Double crème', '1', { vendorId: 'vendor-2' })];

    expect(await listPurchases(orders, filter)).toEqual(['Double crème at 1']);
  });

  it('finds the items that contain every word, in any order', async () => {
    const orders = [buildPurchase('Rebar, steel, 12 mm', '1'), buildPurchase('Rebar, steel, 16 mm', '1')];

    expect(await listPurchases(orders, { searchText: '12 rebar' })).toEqual(['Rebar, steel, 12 mm at 1']);
  });

  it('accepts search text of 1,000 words', async () => {
    expect(await listPurchases([buildPurchase('Tea', '1')], { searchText: 'x '.repeat(1000) })).toEqual([]);
  });

  it('follows a corrected description', async () => {
    const order = buildPurchase('Tae', '1');
    const correctedOrder = { ...order, lineItems: [{ ...order.lineItems[0], description: 'Tea' }] };

    expect(await listPurchases([order, correctedOrder])).toEqual(['Tea at 1']);
  });
});
