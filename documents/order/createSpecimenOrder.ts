import type { BusinessProfile } from '@/domain/business';
import type { CalendarDate } from '@/domain/dates';
import { formatOrderNumber } from '@/domain/numbering';
import type { PrintableOrder } from '@/domain/order';
import { convertDraftToPrintableOrder, createEmptyDraft } from '@/domain/orderDraft';

import type { DocumentLabels } from './OrderContent';

const LINE_COUNT = 5;

/** An order whose fields hold their own labels. It shows the layout of a template where no order is open. */
export function createSpecimenOrder(
  profile: BusinessProfile,
  labels: DocumentLabels,
  today: CalendarDate,
): PrintableOrder {
  const { business, settings } = profile;
  const number = formatOrderNumber(settings.numberPrefix, settings.nextNumber);
  const draft = createEmptyDraft(profile, { id: '', number, orderDate: today });
  const contact = { contactPerson: '', email: '', phone: '', address: '' };

  return {
    ...convertDraftToPrintableOrder(draft, business.decimalSep),
    vendorSnapshot: { ...contact, name: labels.vendor },
    recipientSnapshot: { ...contact, name: business.name },
    lineItems: Array.from({ length: LINE_COUNT }, (_value, index) => ({
      id: String(index),
      description: labels.description,
      quantity: '1',
      unit: '',
      rate: '0',
      taxPercent: '0',
    })),
  };
}
