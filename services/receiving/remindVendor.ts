import type { Business } from '@/domain/business';
import { calculateOrderProgress } from '@/domain/receipt';

import type { AppDependencies } from '../AppDependencies';
import type { OrderRecord } from '../orders/findOrderRecord';
import { buildReminderMessage } from '../orders/vendorMessages';

/** Composes an email with the outstanding quantities, or shares its text when no email can be sent. */
export async function remindVendor(
  { mailComposer, shareSheet }: AppDependencies,
  { order, receipts, vendorEmail }: OrderRecord,
  business: Business,
): Promise<void> {
  const message = buildReminderMessage(order, business, calculateOrderProgress(order.lineItems, receipts));

  if (vendorEmail !== '' && (await mailComposer.isAvailable())) {
    await mailComposer.composeMessage({ ...message, recipient: vendorEmail, attachmentUris: [] });
  } else {
    await shareSheet.shareText(message.body);
  }
}
