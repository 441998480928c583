import type { AppDependencies } from '../AppDependencies';

/** A vendor that orders refer to is only marked as deleted, so that reports keep its name. */
export function deleteContact({ database, clock }: AppDependencies, contactId: string): Promise<void> {
  return database.runInTransaction(async ({ contacts, orderList }) => {
    const contact = await contacts.findById(contactId);
    if (!contact) {
      throw new Error(`Contact not found: contactId=${contactId}`);
    }

    const [anyOrder] = await orderList.listPage({ businessId: contact.businessId, vendorId: contactId }, 1);
    if (anyOrder) {
      await contacts.saveAll([{ ...contact, deletedAt: clock.getCurrentTime().toISOString() }]);
    } else {
      await contacts.delete(contactId);
    }
  });
}
