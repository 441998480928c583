import { buildAttachment, buildBusiness, buildContact, buildLineItem, buildOrder, buildReceipt } from '../builders';
import { createInstallation, type Installation } from './createInstallation';
import { openNodeSqlConnection } from '../database/openNodeSqlConnection';
import type { Seed } from '../seedDependencies';

export const ATTACHMENT_URI = 'attachments/quote.pdf';

export const SIGNED_ORDER = buildOrder({
  id: 'order-1',
  number: 'PO-0041',
  notes: 'Ring twice; it\'s "B" 🚪',
  lineItems: [
    buildLineItem({ id: 'line-1', quantity: '12', rate: '24.5' }),
    buildLineItem({ id: 'line-2', description: 'Crème fraîche', quantity: '0.5', rate: '0.115', taxPercent: '8' }),
  ],
  signatureUri: 'signatures/owner.png',
  attachments: [buildAttachment({ id: 'quote', fileUri: ATTACHMENT_URI })],
});

const SEED: Seed = {
  businesses: [
    buildBusiness({ logoUri: 'logos/cafe.png' }),
    buildBusiness({ id: 'business-2', name: 'Alder Catering' }),
  ],
  settings: { nextNumber: 42 },
  contacts: [buildContact(), buildContact({ id: 'vendor-2', businessId: 'business-2' })],
  orders: [
    SIGNED_ORDER,
    buildOrder({ id: 'order-2', number: 'PO-0007', businessId: 'business-2', vendorId: 'vendor-2' }),
  ],
  receipts: [
    buildReceipt({ id: 'delivery', orderId: 'order-1', lines: [{ lineItemId: 'line-1', receivedQuantity: '5' }] }),
  ],
};

/** Two businesses, with a row in every table but `drafts`, and a file in every storage directory. */
export async function createPopulatedInstallation(openConnection = openNodeSqlConnection): Promise<Installation> {
  const installation = await createInstallation(SEED, openConnection);

  await installation.database.runInTransaction(({ statusEvents }) =>
    statusEvents.add({
      id: 'event-1',
      orderId: SIGNED_ORDER.id,
      from: null,
      to: 'pending',
      at: SIGNED_ORDER.createdAt,
    }),
  );
  return installation;
}
