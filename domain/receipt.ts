import sortBy from 'lodash/sortBy';

import type { CalendarDate, Timestamp } from './dates';
import { Decimal, type DecimalString } from './decimal';
import type { LineItem } from './lineItem';
import type { DecimalSeparator } from './numberFormat';
import { amountSchema, createDecimalInputSchema } from './validation';

export interface ReceiptLine {
  lineItemId: string;
  receivedQuantity: DecimalString;
}

export interface GoodsReceipt {
  id: string;
  orderId: string;
  receivedDate: CalendarDate;
  createdAt: Timestamp;
  lines: ReceiptLine[];
}

export interface LineProgress {
  lineItem: LineItem;
  receivedQuantity: DecimalString;
  outstandingQuantity: DecimalString;
  extraQuantity: DecimalString;
  isFullyReceived: boolean;
}

export function calculateLineProgress(lineItem: LineItem, receivedQuantity: DecimalString): LineProgress {
  const difference = Decimal.sub(lineItem.quantity, receivedQuantity);

  return {
    lineItem,
    receivedQuantity,
    outstandingQuantity: Decimal.max(difference, 0).toFixed(),
    extraQuantity: Decimal.max(difference.negated(), 0).toFixed(),
    isFullyReceived: difference.lte(0),
  };
}

export function calculateOrderProgress(lineItems: LineItem[], receipts: Pick<GoodsReceipt, 'lines'>[]): LineProgress[] {
  const quantitiesByLineId = new Map<string, DecimalString>();
  for (const { lineItemId, receivedQuantity } of receipts.flatMap((receipt) => receipt.lines)) {
    quantitiesByLineId.set(
      lineItemId,
      Decimal.add(quantitiesByLineId.get(lineItemId) ?? 0, receivedQuantity).toFixed(),
    );
  }

  return lineItems.map((lineItem) => calculateLineProgress(lineItem, quantitiesByLineId.get(lineItem.id) ?? '0'));
}

/** Puts the outstanding lines first, then the over-delivered ones. Each group keeps the sequence of `lines`. */
export function sortLinesByProgress(lines: LineProgress[]): LineProgress[] {
  return sortBy(lines, [(line) => line.isFullyReceived, (line) => line.extraQuantity === '0']);
}

/** Returns the number of lines that arrived in full, or null when there are no receipts. */
export function countReceivedLines(lineItems: LineItem[], receipts: GoodsReceipt[]): number | null {
  if (receipts.length === 0) {
    return null;
  }
  return calculateOrderProgress(lineItems, receipts).filter((line) => line.isFullyReceived).length;
}

/** The quantities of a delivery as typed, by line item id. Null means that the line has no quantity. */
export type QuantityTexts = Record<string, string | null>;

/** Returns the lines of which something arrived, and the `ValidationErrorCode` of each invalid text. */
export function parseReceiptLines(
  quantityTexts: QuantityTexts,
  decimalSep: DecimalSeparator,
): { lines: ReceiptLine[]; errorCodes: Record<string, string | undefined> } {
  const schema = createDecimalInputSchema(amountSchema, decimalSep, '0');
  const lines: ReceiptLine[] = [];
  const errorCodes: Record<string, string | undefined> = {};

  for (const [lineItemId, text] of Object.entries(quantityTexts)) {
    const { data: receivedQuantity = '0', error } = schema.safeParse(text ?? '');
    errorCodes[lineItemId] = error?.issues[0]?.message;
    if (receivedQuantity !== '0') {
      lines.push({ lineItemId, receivedQuantity });
    }
  }
  return { lines, errorCodes };
}
