import { formatDate } from '@/domain/dates';
import { isCompletedOnTime } from '@/domain/orderStatus';
import { buildBusiness, buildOrder } from '@/test/builders';
import { readOrderRecord, seedDependencies } from '@/test/seedDependencies';

import { changeOrderStatus, delayOverdueOrders } from '../statusChanges';

const orderId = 'order-1';

function seedOrder(overrides = {}) {
  const businesses = [buildBusiness(), buildBusiness({ id: 'business-2' })];
  return seedDependencies({
    businesses,
    orders: [buildOrder({ id: orderId, expectedDate: '2027-03-10', ...overrides })],
  });
}

function setClock(dependencies, timestamp) {
  dependencies.clock = { getCurrentTime: () => new Date(timestamp) };
}

describe.each([
  ['America/Los_Angeles', '-08:00'],
  ['Pacific/Auckland', '+13:00'],
])('in %s', (timeZone, offset) => {
  beforeEach(() => globalThis.setTimeZone(timeZone));

  it('keeps an order pending until its expected day ends', async () => {
    const dependencies = await seedOrder();
    setClock(dependencies, `2027-03-10T23:30${offset}`);

    expect(await delayOverdueOrders(dependencies)).toBe(0);
  });

  it('delays an order once after its expected day', async () => {
    const dependencies = await seedOrder();
    setClock(dependencies, `2027-03-11T00:05${offset}`);

    await delayOverdueOrders(dependencies);
    await delayOverdueOrders(dependencies);

    expect(await readOrderRecord(dependencies, orderId)).toMatchObject({
      order: { status: 'delayed' },
      statusEvents: [{ from: 'pending', to: 'delayed' }],
    });
  });

  it('keeps an evening completion on time after travel', async () => {
    const dependencies = await seedOrder();
    setClock(dependencies, `2027-03-10T18:30${offset}`);
    await changeOrderStatus(dependencies, { orderId, status: 'completed' });

    globalThis.setTimeZone('Asia/Tokyo');

    const { order } = await readOrderRecord(dependencies, orderId);
    expect(order.completedAt).toBe(`2027-03-10T18:30:00${offset}`);
    expect(isCompletedOnTime(order.completedAt, order.expectedDate)).toBe(true);
  });

  it('formats a calendar date without shifting it', () => {
    expect(formatDate('2027-03-10', 'DD/MM/YYYY')).toBe('10/03/2027');
  });
});

it.each(['completed', 'canceled'])('never delays a %s order', async (status) => {
  const dependencies = await seedOrder({ status, expectedDate: '2026-01-01' });

  expect(await delayOverdueOrders(dependencies)).toBe(0);
});

it('delays the orders of an inactive business', async () => {
  const dependencies = await seedOrder({ businessId: 'business-2', expectedDate: '2026-01-01' });

  expect(await delayOverdueOrders(dependencies)).toBe(1);
});

it('clears completedAt when an order leaves completed', async () => {
  const dependencies = await seedOrder({ status: 'completed', completedAt: '2027-01-06T12:00:00Z' });

  await changeOrderStatus(dependencies, { orderId, status: 'canceled' });

  expect(await readOrderRecord(dependencies, orderId)).toMatchObject({ order: { completedAt: null } });
});

it('writes nothing when the current status is chosen', async () => {
  const dependencies = await seedOrder();
  const recordBefore = await readOrderRecord(dependencies, orderId);

  await changeOrderStatus(dependencies, { orderId, status: 'pending' });

  expect(await readOrderRecord(dependencies, orderId)).toEqual(recordBefore);
});
