import type { Business } from '@/domain/business';
import type { Contact } from '@/domain/contact';
import { listOrderFileUris, type PurchaseOrder } from '@/domain/order';
import type { GoodsReceipt } from '@/domain/receipt';
import type { Settings } from '@/domain/settings';
import type { AppDependencies } from '@/services/AppDependencies';
import { findOrderRecord, type OrderRecord } from '@/services/orders/findOrderRecord';
import { refreshReceivingProgress } from '@/services/receiving/refreshReceivingProgress';

import { buildBusiness, buildContact, buildSettings, BUSINESS_ID } from './builders';
import { createFakeDependencies, type FakeDependencies } from './fakes/createFakeDependencies';

export interface Seed {
  /** The default is `buildBusiness()`. */
  businesses?: Business[];
  /** Applies to every business. */
  settings?: Partial<Settings>;
  /** The default is `buildContact()`. */
  contacts?: Contact[];
  orders?: PurchaseOrder[];
  receipts?: GoodsReceipt[];
}

/** Creates fakes that hold `seed`, with a file for each logo, signature and attachment. */
export async function seedDependencies(
  seed: Seed = {},
  overrides: Partial<FakeDependencies> = {},
): Promise<FakeDependencies> {
  const { businesses = [buildBusiness()], contacts = [buildContact()], orders = [], receipts = [] } = seed;
  const dependencies = createFakeDependencies(overrides);
  const { database, fileStore } = dependencies;

  await database.open();
  await database.runInTransaction(async (repositories) => {
    for (const business of businesses) {
      await repositories.businesses.save(business);
      await repositories.settings.save(buildSettings({ ...seed.settings, businessId: business.id }));
    }
    await repositories.contacts.saveAll(contacts);
    for (const order of orders) {
      await repositories.orders.save(order);
      for (const receipt of receipts.filter(({ orderId }) => orderId === order.id)) {
        await repositories.receipts.add(receipt);
      }
      await refreshReceivingProgress(repositories, order);
    }
  });

  const fileUris = [...businesses.flatMap(({ logoUri }) => logoUri ?? []), ...orders.flatMap(listOrderFileUris)];
  for (const fileUri of fileUris) {
    await fileStore.writeBytes(fileStore.getDocumentUri(fileUri), Buffer.from(fileUri));
  }
  return dependencies;
}

export function readOrderRecord({ database }: AppDependencies, orderId: string): Promise<OrderRecord | null> {
  return database.read((repositories) => findOrderRecord(repositories, orderId));
}

/** Returns the orders of the default business, oldest first. */
export function readOrders({ database }: AppDependencies): Promise<PurchaseOrder[]> {
  return database.read(({ orders }) =>
    orders.listByDateRange(BUSINESS_ID, { startDate: '0000-01-01', endDate: '9999-12-31' }),
  );
}

export function readSettings({ database }: AppDependencies): Promise<Settings> {
  return database.read(({ settings }) => settings.getByBusinessId(BUSINESS_ID));
}
