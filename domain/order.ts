import type { Attachment } from './attachment';
import type { ContactSnapshot } from './contact';
import type { CurrencyCode } from './currencies';
import type { CalendarDate, Timestamp, ZonedTimestamp } from './dates';
import type { DecimalString } from './decimal';
import type { LineItem } from './lineItem';
import type { TemplateId } from './settings';
import type { StoredFileUri } from './storedFile';

export const ORDER_STATUSES = ['pending', 'delayed', 'completed', 'canceled'] as const;
export type OrderStatus = (typeof ORDER_STATUSES)[number];

type DiscountType = 'none' | 'percent' | 'amount';

/** What a document shows of an order. A draft may have no vendor yet. */
export interface PrintableOrder {
  number: string;
  orderDate: CalendarDate;
  expectedDate: CalendarDate | null;
  vendorSnapshot: ContactSnapshot | null;
  recipientSnapshot: ContactSnapshot | null;
  currency: CurrencyCode;
  templateId: TemplateId;
  lineItems: LineItem[];
  discountType: DiscountType;
  discountValue: DecimalString;
  shippingCost: DecimalString;
  notes: string;
  terms: string;
  signatureUri: StoredFileUri | null;
  attachments: Attachment[];
}

/** The fields that the editor writes. */
export interface OrderDetails extends PrintableOrder {
  id: string;
  businessId: string;
  vendorId: string;
  vendorSnapshot: ContactSnapshot;
}

export interface OrderStatusFields {
  status: OrderStatus;
  statusChangedAt: Timestamp;
  completedAt: ZonedTimestamp | null;
}

export interface PurchaseOrder extends OrderDetails, OrderStatusFields {
  sentAt: Timestamp | null;
  /** On a duplicate: the days from the original's order date to its expected date. */
  sourceLeadTimeDays: number | null;
  createdAt: Timestamp;
  updatedAt: Timestamp;
}

export interface StatusEvent {
  id: string;
  orderId: string;
  /** Null for the event that records the creation of the order. */
  from: OrderStatus | null;
  to: OrderStatus;
  at: Timestamp;
}

export function listOrderFileUris(order: Pick<PrintableOrder, 'signatureUri' | 'attachments'>): StoredFileUri[] {
  const attachmentUris = order.attachments.map((attachment) => attachment.fileUri);
  return order.signatureUri ? [order.signatureUri, ...attachmentUris] : attachmentUris;
}
