import type { Contact } from '@/domain/contact';
import type { CalendarDate } from '@/domain/dates';
import type { LineItem } from '@/domain/lineItem';
import type { PurchaseOrder } from '@/domain/order';

import { createCafeData } from './createCafeData';
import type { DataSet } from './DataSet';

const NAME_SUFFIX = ' Internationale Handelsgesellschaft mbH & Co. KG';
const CURRENCIES = ['EUR', 'EUR', 'JPY', 'INR', 'GBP', 'CHF', 'USD', 'KRW', 'AED'];
const DESCRIPTIONS = ['Frame <A4> 3/4" nuts & bolts', 'ברגים M8 x 40', '緑茶', 'चाय पत्ती', 'شاي أخضر'];
const EXTRA_LINE_COUNT = 115;

/** The café with 60-character names, 12-digit amounts, eight currencies, a decimal comma and a 120-line order. */
export function createExtremeData(today: CalendarDate): DataSet[] {
  return createCafeData(today).map((dataSet) => ({
    ...dataSet,
    business: {
      ...lengthenName(dataSet.business),
      currency: 'EUR',
      currencyFormat: 'symbol_after',
      decimalSep: ',',
      dateFormat: 'DD/MM/YYYY',
    },
    settings: { ...dataSet.settings, numberPrefix: 'EINKAUF/2026-27/PO-', logoWatermark: true, attachmentsInPdf: true },
    contacts: dataSet.contacts.map(lengthenName),
    orders: [...dataSet.orders].map(enlargeOrder),
  }));
}

function lengthenName<Named extends Pick<Contact, 'name'>>(record: Named): Named {
  return { ...record, name: record.name + NAME_SUFFIX };
}

function enlargeOrder(order: PurchaseOrder, orderIndex: number): PurchaseOrder {
  const lineItems = order.lineItems.map((lineItem) => ({
    ...lineItem,
    description: `${lineItem.description}, food-grade, shrink-wrapped on returnable pallets`,
    rate: '987654321.0125',
  }));
  const extraLineItems = Array.from({ length: orderIndex === 0 ? EXTRA_LINE_COUNT : 0 }, (_value, index): LineItem => ({
    id: `extra-line-${index}`,
    description: DESCRIPTIONS[index % DESCRIPTIONS.length] ?? '',
    quantity: '80000',
    unit: 'cartons of 24',
    rate: '0.0125',
    taxPercent: '5.5',
  }));

  return {
    ...order,
    number: `EINKAUF/2026-27/${order.number}`,
    vendorSnapshot: lengthenName(order.vendorSnapshot),
    currency: CURRENCIES[orderIndex % CURRENCIES.length] ?? order.currency,
    lineItems: [...lineItems, ...extraLineItems],
  };
}
