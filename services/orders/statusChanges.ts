import type { Repositories } from '@/database/Database';
import { type CalendarDate, getLocalDate } from '@/domain/dates';
import type { OrderStatus, StatusEvent } from '@/domain/order';
import { createCompletionTimestamp, createStatusFields } from '@/domain/orderStatus';

import type { AppDependencies } from '../AppDependencies';
import { getOrder } from './getOrder';

export interface StatusChange {
  orderId: string;
  status: OrderStatus;
  /** With `pending`: a new expected date. */
  expectedDate?: CalendarDate;
  /** With `completed`: the completion date, instead of the current time. */
  completedDate?: CalendarDate;
}

/** Writes nothing when the order already has `status`. */
export function changeOrderStatus(
  dependencies: AppDependencies,
  { orderId, status, expectedDate, completedDate }: StatusChange,
): Promise<void> {
  return dependencies.database.runInTransaction(async (repositories) => {
    const order = await getOrder(repositories, orderId);
    if (order.status === status) {
      return;
    }

    await recordTransition(dependencies, repositories, { orderId, from: order.status, to: status });
    if (expectedDate) {
      await repositories.orders.update(orderId, { expectedDate });
    }
    if (completedDate) {
      await repositories.orders.update(orderId, { completedAt: createCompletionTimestamp(completedDate) });
    }
  });
}

/** Delays the pending orders of every business whose expected date has passed, and resolves to their count. */
export function delayOverdueOrders(dependencies: AppDependencies): Promise<number> {
  const today = getLocalDate(dependencies.clock.getCurrentTime());

  return dependencies.database.runInTransaction(async (repositories) => {
    const orderIds = await repositories.orders.listPendingIdsExpectedBefore(today);
    for (const orderId of orderIds) {
      await recordTransition(dependencies, repositories, { orderId, from: 'pending', to: 'delayed' });
    }
    return orderIds.length;
  });
}

async function recordTransition(
  { clock, generateId }: AppDependencies,
  { orders, statusEvents }: Repositories,
  transition: Pick<StatusEvent, 'orderId' | 'from' | 'to'>,
): Promise<void> {
  const statusFields = createStatusFields(transition.to, clock.getCurrentTime());

  await orders.update(transition.orderId, { ...statusFields, updatedAt: statusFields.statusChangedAt });
  await statusEvents.add({ ...transition, id: generateId(), at: statusFields.statusChangedAt });
}
