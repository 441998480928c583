import uniqueId from 'lodash/uniqueId';

import type { Attachment } from '@/domain/attachment';
import type { Business } from '@/domain/business';
import { type Contact, type ContactSnapshot, createContactSnapshot } from '@/domain/contact';
import type { LineItem } from '@/domain/lineItem';
import type { PurchaseOrder } from '@/domain/order';
import { convertOrderToDraft, type OrderDraft } from '@/domain/orderDraft';
import type { GoodsReceipt } from '@/domain/receipt';
import { createDefaultSettings, type Settings } from '@/domain/settings';

export const BUSINESS_ID = 'business-1';
export const VENDOR_ID = 'vendor-1';

const CREATED_AT = '2027-01-04T10:00:00.000Z';

export function buildBusiness(overrides: Partial<Business> = {}): Business {
  return {
    id: BUSINESS_ID,
    name: 'Juniper Café',
    address: '',
    phone: '',
    email: '',
    taxId: '',
    logoUri: null,
    currency: 'USD',
    currencyFormat: 'symbol_before',
    decimalSep: '.',
    dateFormat: 'MM/DD/YYYY',
    createdAt: CREATED_AT,
    ...overrides,
  };
}

export function buildSettings(overrides: Partial<Settings> = {}): Settings {
  return { ...createDefaultSettings(BUSINESS_ID, 'a4'), ...overrides };
}

export function buildContact(overrides: Partial<Contact> = {}): Contact {
  return {
    id: VENDOR_ID,
    businessId: BUSINESS_ID,
    kind: 'vendor',
    name: 'Northbank Coffee',
    contactPerson: '',
    email: 'sales@northbank.example',
    phone: '',
    address: '',
    notes: '',
    deletedAt: null,
    ...overrides,
  };
}

export function buildSnapshot(overrides: Partial<ContactSnapshot> = {}): ContactSnapshot {
  return createContactSnapshot(buildContact(overrides));
}

export function buildLineItem(overrides: Partial<LineItem> = {}): LineItem {
  return {
    id: uniqueId('line-item-'),
    description: 'Espresso beans',
    quantity: '1',
    unit: '',
    rate: '10',
    taxPercent: '0',
    ...overrides,
  };
}

export function buildAttachment(overrides: Partial<Attachment> = {}): Attachment {
  const id = uniqueId('attachment-');
  return {
    id,
    fileUri: `attachments/${id}.pdf`,
    name: 'Quote.pdf',
    mimeType: 'application/pdf',
    sizeBytes: 2048,
    ...overrides,
  };
}

/** The default id and number are unique. */
export function buildOrder(overrides: Partial<PurchaseOrder> = {}): PurchaseOrder {
  return {
    id: uniqueId('built-order-'),
    businessId: BUSINESS_ID,
    number: uniqueId('X-'),
    orderDate: '2027-01-04',
    expectedDate: null,
    vendorId: VENDOR_ID,
    vendorSnapshot: buildSnapshot(),
    recipientSnapshot: null,
    currency: 'USD',
    templateId: 'classic',
    lineItems: [buildLineItem()],
    discountType: 'none',
    discountValue: '0',
    shippingCost: '0',
    notes: '',
    terms: '',
    signatureUri: null,
    attachments: [],
    status: 'pending',
    statusChangedAt: CREATED_AT,
    completedAt: null,
    sentAt: null,
    sourceLeadTimeDays: null,
    createdAt: CREATED_AT,
    updatedAt: CREATED_AT,
    ...overrides,
  };
}

/** A valid draft of a new order. */
export function buildDraft(overrides: Partial<OrderDraft> = {}): OrderDraft {
  return { ...convertOrderToDraft(buildOrder(), '.'), isNew: true, ...overrides };
}

export function buildReceipt(overrides: Pick<GoodsReceipt, 'orderId' | 'lines'> & Partial<GoodsReceipt>): GoodsReceipt {
  return { id: uniqueId('receipt-'), receivedDate: '2027-01-06', createdAt: CREATED_AT, ...overrides };
}
