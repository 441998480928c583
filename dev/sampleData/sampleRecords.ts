import type { Business } from '@/domain/business';
import { type Contact, createContactSnapshot } from '@/domain/contact';
import { type CalendarDate, parseCalendarDate } from '@/domain/dates';
import type { PurchaseOrder } from '@/domain/order';
import { createStatusFields } from '@/domain/orderStatus';

export type SampleLine = [description: string, quantity: string, unit: string, rate: string, taxPercent?: string];

export const SAMPLE_BUSINESS: Business = {
  id: 'business-1',
  name: 'Juniper Café',
  address: '418 Alder Street, Portland, OR 97204',
  phone: '+1 503 555 0142',
  email: 'orders@juniper.example',
  taxId: '93-0000000',
  logoUri: 'logos/sample.png',
  currency: 'USD',
  currencyFormat: 'symbol_before',
  decimalSep: '.',
  dateFormat: 'MM/DD/YYYY',
  createdAt: '2020-01-06T09:00:00.000Z',
};

export const SAMPLE_NOTES = 'Deliver to the side door before 10:00. Call on arrival.';
export const SAMPLE_TERMS =
  'Net 30. Quote the order number on every invoice and delivery note. No substitutions without written approval.';

export function createSampleContact(fields: Pick<Contact, 'id' | 'name'> & Partial<Contact>): Contact {
  const emptyDetails = { contactPerson: '', email: '', phone: '', address: '', notes: '' };
  return { ...emptyDetails, businessId: SAMPLE_BUSINESS.id, kind: 'vendor', deletedAt: null, ...fields };
}

interface SampleOrderFields extends Partial<PurchaseOrder> {
  id: string;
  number: string;
  orderDate: CalendarDate;
  /** The date on which the order got its status. */
  statusDate?: CalendarDate;
  vendor: Contact;
  lines: SampleLine[];
}

export function createSampleOrder({ vendor, lines, statusDate, ...fields }: SampleOrderFields): PurchaseOrder {
  const createdAt = getMorning(fields.orderDate).toISOString();

  return {
    businessId: vendor.businessId,
    vendorId: vendor.id,
    vendorSnapshot: createContactSnapshot(vendor),
    recipientSnapshot: null,
    expectedDate: null,
    currency: 'USD',
    templateId: 'modern',
    lineItems: lines.map(([description, quantity, unit, rate, taxPercent = '0'], index) => ({
      id: `${fields.id}-line-${index + 1}`,
      description,
      quantity,
      unit,
      rate,
      taxPercent,
    })),
    discountType: 'none',
    discountValue: '0',
    shippingCost: '0',
    notes: '',
    terms: SAMPLE_TERMS,
    signatureUri: null,
    attachments: [],
    sentAt: createdAt,
    sourceLeadTimeDays: null,
    createdAt,
    updatedAt: createdAt,
    ...createStatusFields(fields.status ?? 'pending', getMorning(statusDate ?? fields.orderDate)),
    ...fields,
  };
}

function getMorning(date: CalendarDate): Date {
  return new Date(parseCalendarDate(date).setHours(9, 32));
}
