import type { Repositories } from '@/database/Database';
import { createContactSnapshot } from '@/domain/contact';
import type { CurrencyCode } from '@/domain/currencies';
import { getLocalDate } from '@/domain/dates';
import { convertOrderToDraft, createEmptyDraft, type OrderDraft } from '@/domain/orderDraft';

import type { AppDependencies } from '../AppDependencies';
import { getOrder } from '../orders/getOrder';
import { findAvailableNumber } from '../orders/orderNumbers';

export interface DraftSource {
  businessId: string;
  /** The order to edit. Without it, the draft is a new order. */
  orderId?: string;
  /** The vendor of a new order. */
  vendorId?: string;
}

export function createDraft(
  { database, clock, generateId }: AppDependencies,
  { businessId, orderId, vendorId }: DraftSource,
): Promise<OrderDraft> {
  return database.read(async (repositories) => {
    const business = await repositories.businesses.getById(businessId);
    if (orderId) {
      return convertOrderToDraft(await getOrder(repositories, orderId), business.decimalSep);
    }

    const settings = await repositories.settings.getByBusinessId(businessId);
    const { orderNumber } = await findAvailableNumber(repositories, businessId);
    const orderDate = getLocalDate(clock.getCurrentTime());
    const draft = createEmptyDraft({ business, settings }, { id: generateId(), number: orderNumber, orderDate });

    const vendor = vendorId ? await repositories.contacts.findById(vendorId) : null;
    if (!vendor) {
      return draft;
    }

    const currency = (await findLastCurrency(repositories, vendor)) ?? draft.currency;
    return { ...draft, vendorId: vendor.id, vendorSnapshot: createContactSnapshot(vendor), currency };
  });
}

export async function findLastCurrency(
  { orderList }: Repositories,
  vendor: { id: string; businessId: string },
): Promise<CurrencyCode | null> {
  const [lastOrder] = await orderList.listPage({ businessId: vendor.businessId, vendorId: vendor.id }, 1);
  return lastOrder?.currency ?? null;
}
