import fc from 'fast-check';

import { addCalendarDays } from '@/domain/dates';
import { sumDecimals } from '@/domain/decimal';
import { ORDER_STATUSES } from '@/domain/order';
import { calculateOrderTotals } from '@/domain/totals';
import { lineItemArbitrary, PROPERTY_OPTIONS } from '@/test/arbitraries';
import { buildContact, buildLineItem, buildOrder, BUSINESS_ID, VENDOR_ID } from '@/test/builders';
import { DATABASE_SEEDERS } from '@/test/database/databaseSeeders';

import { loadReport } from '../loadReport';

const JANUARY = { startDate: '2027-01-01', endDate: '2027-01-31' };
const FIRST_QUARTER = { startDate: '2027-01-01', endDate: '2027-03-31' };

function buildPricedOrder(rate, overrides) {
  return buildOrder({ lineItems: [buildLineItem({ rate })], ...overrides });
}

describe.each(DATABASE_SEEDERS)('a report from the %s database', (_name, seedDatabase) => {
  async function createReport(seed, range = JANUARY) {
    const database = await seedDatabase(seed);
    return database.read((repositories) => loadReport(repositories, { businessId: BUSINESS_ID, range }));
  }

  const mixedOrders = [
    buildPricedOrder('40', { currency: 'EUR', orderDate: '2027-01-01' }),
    buildPricedOrder('60', { currency: 'EUR', orderDate: '2027-01-31' }),
    buildPricedOrder('70', { currency: 'USD' }),
    buildPricedOrder('30', { currency: 'EUR', status: 'canceled' }),
    buildPricedOrder('5', { currency: 'EUR', orderDate: '2027-03-01' }),
  ];

  it('sums each currency separately, without canceled orders', async () => {
    const { currencies } = await createReport({ orders: mixedOrders });

    expect(currencies.map(({ currency, spend }) => `${currency} ${spend}`)).toEqual(['EUR 100', 'USD 70']);
  });

  it('counts canceled orders in the status breakdown', async () => {
    expect(await createReport({ orders: mixedOrders })).toMatchObject({
      orderCount: 4,
      statusCounts: { pending: 3, canceled: 1 },
    });
  });

  it('includes a month without spend', async () => {
    const { currencies } = await createReport({ orders: mixedOrders }, FIRST_QUARTER);

    expect(currencies[0].months.map((month) => month.spend)).toEqual(['100', '0', '5']);
  });

  it('shows a deleted vendor under its current name', async () => {
    const contacts = [buildContact({ name: 'Renamed', deletedAt: '2027-01-05T00:00:00.000Z' })];

    const { currencies } = await createReport({ contacts, orders: [buildOrder()] });

    expect(currencies[0].vendors).toMatchObject([{ name: 'Renamed' }]);
  });

  it('has no on-time rate when no completed order has an expected date', async () => {
    const orders = [
      buildOrder({ status: 'completed', completedAt: '2027-01-05T12:00:00Z' }),
      buildOrder({ expectedDate: '2027-01-05' }),
    ];

    const { currencies } = await createReport({ orders });

    expect(currencies[0].vendors).toMatchObject([{ onTimeRate: null }]);
  });

  it.each([
    ['spend', ['3 for 30', '9 for 9']],
    ['quantity', ['9 for 9', '3 for 30']],
  ])('groups items by description and unit, and ranks them by %s before tax', async (measure, expected) => {
    const lineItems = [
      buildLineItem({ description: 'Oat milk', unit: 'case', quantity: '1', rate: '10', taxPercent: '19' }),
      buildLineItem({ description: 'oat  MILK', unit: 'Case', quantity: '2', rate: '10' }),
      buildLineItem({ description: 'Oat milk', unit: 'l', quantity: '9', rate: '1' }),
    ];

    const { currencies } = await createReport({
      orders: [buildOrder({ lineItems }), buildOrder({ status: 'canceled' })],
    });

    expect(currencies[0].topItems[measure].map((item) => `${item.quantity} for ${item.spend}`)).toEqual(expected);
  });

  it('has monthly spend and vendor spend that each sum exactly to the total of their currency', async () => {
    const orderArbitrary = fc.record({
      vendorId: fc.constantFrom(VENDOR_ID, 'vendor-2'),
      currency: fc.constantFrom('EUR', 'JPY'),
      status: fc.constantFrom(...ORDER_STATUSES),
      orderDate: fc.nat(89).map((dayCount) => addCalendarDays('2027-01-01', dayCount)),
      lineItems: fc.array(lineItemArbitrary, { minLength: 1, maxLength: 3 }),
    });

    const property = fc.asyncProperty(fc.array(orderArbitrary.map(buildOrder), { minLength: 5 }), async (orders) => {
      const report = await createReport(
        { orders, contacts: [buildContact(), buildContact({ id: 'vendor-2' })] },
        FIRST_QUARTER,
      );

      for (const { currency, spend, months, vendors } of report.currencies) {
        const spendOrders = orders.filter((order) => order.currency === currency && order.status !== 'canceled');
        expect(spend).toBe(sumDecimals(spendOrders.map((order) => calculateOrderTotals(order).total)));
        expect(sumDecimals(months.map((month) => month.spend))).toBe(spend);
        expect(sumDecimals(vendors.map((vendor) => vendor.spend))).toBe(spend);
      }
    });

    await fc.assert(property, { ...PROPERTY_OPTIONS, numRuns: 25 });
  });
});
