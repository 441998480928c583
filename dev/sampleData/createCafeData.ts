import { createContactSnapshot } from '@/domain/contact';
import { addCalendarDays, type CalendarDate } from '@/domain/dates';
import { formatOrderNumber } from '@/domain/numbering';
import type { OrderStatus, PurchaseOrder } from '@/domain/order';
import { createDefaultSettings } from '@/domain/settings';

import { CATALOGS, COFFEE_CATALOG, RIVERSIDE_RECIPIENT } from './cafeCatalog';
import type { DataSet } from './DataSet';
import { createSampleOrder, SAMPLE_BUSINESS, SAMPLE_NOTES, SAMPLE_TERMS } from './sampleRecords';

const ORDER_COUNT = 42;
const DAYS_BETWEEN_ORDERS = 5;
const LEAD_TIME_DAYS = 2;
/** Newest first. Older orders are completed. */
const RECENT_STATUSES: OrderStatus[] = ['pending', 'delayed', 'completed', 'canceled'];

/** A café with six vendors, and a second business without orders. */
export function createCafeData(today: CalendarDate): DataSet[] {
  const cafe: DataSet = {
    business: SAMPLE_BUSINESS,
    settings: {
      ...createDefaultSettings(SAMPLE_BUSINESS.id, 'a4'),
      defaultTemplateId: 'modern',
      defaultTerms: SAMPLE_TERMS,
      nextNumber: ORDER_COUNT + 1,
      shareAsImage: true,
    },
    contacts: [...CATALOGS.map((catalog) => catalog.vendor), RIVERSIDE_RECIPIENT],
    orders: [
      createLatestOrder(today),
      ...Array.from({ length: ORDER_COUNT - 1 }, (_value, index) => createOrder(index + 1, today)),
    ],
    receipts: [
      {
        id: 'receipt-1',
        orderId: 'order-2',
        receivedDate: addCalendarDays(today, -2),
        createdAt: `${addCalendarDays(today, -2)}T16:00:00.000Z`,
        lines: [
          { lineItemId: 'order-2-line-1', receivedQuantity: '120' },
          { lineItemId: 'order-2-line-2', receivedQuantity: '16' },
        ],
      },
    ],
  };

  const business = { ...SAMPLE_BUSINESS, id: 'business-2', name: 'Alder Catering', currency: 'CAD', logoUri: null };
  return [cafe, { business, settings: createDefaultSettings(business.id, 'letter'), contacts: [], orders: [] }];
}

function createLatestOrder(today: CalendarDate): PurchaseOrder {
  return {
    ...createOrder(0, today),
    expectedDate: addCalendarDays(today, 7),
    discountType: 'percent',
    discountValue: '10',
    shippingCost: '18',
    notes: SAMPLE_NOTES,
    signatureUri: 'signatures/sample.png',
    attachments: [
      {
        id: 'attachment-1',
        fileUri: 'attachments/sample.png',
        name: 'Cup artwork.png',
        mimeType: 'image/png',
        sizeBytes: 18_400,
      },
    ],
  };
}

/** `age` counts from 0 for the newest order. */
function createOrder(age: number, today: CalendarDate): PurchaseOrder {
  const { vendor, lines, currency = 'USD' } = CATALOGS[age % CATALOGS.length] ?? COFFEE_CATALOG;
  const orderDate = addCalendarDays(today, -age * DAYS_BETWEEN_ORDERS);
  const expectedDate = addCalendarDays(orderDate, LEAD_TIME_DAYS);
  const isLate = age % 7 === 0;

  return createSampleOrder({
    id: `order-${age + 1}`,
    number: formatOrderNumber('PO-', ORDER_COUNT - age),
    orderDate,
    expectedDate,
    status: RECENT_STATUSES[age] ?? 'completed',
    statusDate: addCalendarDays(expectedDate, isLate ? 2 : 0),
    recipientSnapshot: createContactSnapshot(RIVERSIDE_RECIPIENT),
    vendor,
    lines,
    currency,
  });
}
