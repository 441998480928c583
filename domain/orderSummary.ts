import type { DecimalString } from './decimal';
import type { OrderDetails, OrderStatus, OrderStatusFields, PurchaseOrder } from './order';
import { createIdentityKey, createSearchKey } from './textKeys';
import { calculateOrderTotals } from './totals';

/** What a list shows of an order. */
export interface OrderSummary
  extends
    Pick<PurchaseOrder, 'id' | 'number' | 'orderDate' | 'expectedDate' | 'currency' | 'sentAt' | 'createdAt'>,
    OrderStatusFields {
  vendorName: string;
  total: DecimalString;
  lineCount: number;
  /** The number of lines that arrived in full, or null when the order has no receipts. */
  receivedLineCount: number | null;
}

export interface OrderFilter {
  businessId: string;
  status?: OrderStatus;
  vendorId?: string;
  searchText?: string;
}

export type StatusCounts = Record<OrderStatus, number>;

export function sumStatusCounts(statusCounts: StatusCounts): number {
  return Object.values(statusCounts).reduce((sum, count) => sum + count, 0);
}

interface DerivedOrderFields extends Pick<OrderSummary, 'vendorName' | 'total' | 'lineCount'> {
  numberKey: string;
  searchKey: string;
}

/** Returns the values that are stored with an order, so that lists and reports load no line items. */
export function deriveOrderFields(order: OrderDetails): DerivedOrderFields {
  return {
    vendorName: order.vendorSnapshot.name,
    total: calculateOrderTotals(order).total,
    lineCount: order.lineItems.length,
    numberKey: createIdentityKey(order.number),
    searchKey: `${createSearchKey(order.number)}\n${createSearchKey(order.vendorSnapshot.name)}`,
  };
}
