import { getLocalDate } from '@/domain/dates';
import type { PurchaseOrder } from '@/domain/order';
import { getLeadTimeDays } from '@/domain/orderStatus';

import type { AppDependencies } from '../AppDependencies';
import { getOrder } from './getOrder';
import { insertOrder } from './insertOrder';
import { findAvailableNumber } from './orderNumbers';
import { copySignature } from '../files/signatureFiles';

/** Stores a pending copy with a new number, today's date, its own signature file and no attachments. */
export async function duplicateOrder(
  dependencies: AppDependencies,
  orderId: string,
): Promise<Pick<PurchaseOrder, 'id' | 'number'>> {
  const { database, clock, generateId } = dependencies;
  const original = await database.read((repositories) => getOrder(repositories, orderId));
  const signatureUri = original.signatureUri && (await copySignature(dependencies, original.signatureUri));

  return database.runInTransaction(async (repositories) => {
    const { orderNumber } = await findAvailableNumber(repositories, original.businessId);
    const identity = { id: generateId(), number: orderNumber };

    await insertOrder(dependencies, repositories, {
      ...original,
      ...identity,
      orderDate: getLocalDate(clock.getCurrentTime()),
      lineItems: original.lineItems.map((lineItem) => ({ ...lineItem, id: generateId() })),
      signatureUri,
      attachments: [],
      sourceLeadTimeDays: getLeadTimeDays(original),
    });
    return identity;
  });
}
