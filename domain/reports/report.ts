import type { CurrencyCode } from '../currencies';
import type { DateRange } from '../dates';
import type { DecimalString } from '../decimal';
import type { PurchaseOrder } from '../order';
import type { StatusCounts } from '../orderSummary';
import type { Month } from './dateRanges';

/** What a report reads of an order. */
export interface ReportOrder extends Pick<
  PurchaseOrder,
  'vendorId' | 'orderDate' | 'expectedDate' | 'completedAt' | 'status' | 'currency'
> {
  total: DecimalString;
}

/** The lines that have one item key and one currency, without those of canceled orders. */
export interface ItemGroup {
  currency: CurrencyCode;
  itemKey: string;
  description: string;
  unit: string;
  quantities: DecimalString[];
  lineTotals: DecimalString[];
}

export interface OnTimeRate {
  onTimeCount: number;
  /** The completed orders that have an expected date. */
  eligibleCount: number;
  percent: number;
}

export interface VendorFigures {
  orderCount: number;
  /** Null when no order is eligible. */
  onTimeRate: OnTimeRate | null;
  spendByCurrency: Record<CurrencyCode, DecimalString>;
}

export interface MonthSpend {
  month: Month;
  spend: DecimalString;
}

export interface VendorSpend extends Pick<VendorFigures, 'onTimeRate'> {
  vendorId: string;
  name: string;
  spend: DecimalString;
}

export interface ItemFigures extends Pick<ItemGroup, 'itemKey' | 'description' | 'unit'> {
  quantity: DecimalString;
  /** Before discount, tax and shipping. */
  spend: DecimalString;
}

export type ItemMeasure = 'spend' | 'quantity';

export interface CurrencyReport {
  currency: CurrencyCode;
  spend: DecimalString;
  months: MonthSpend[];
  /** Every vendor with spend in this currency, highest first. */
  vendors: VendorSpend[];
  topItems: Record<ItemMeasure, ItemFigures[]>;
}

export interface Report {
  range: DateRange;
  orderCount: number;
  statusCounts: StatusCounts;
  /** The currency with the most orders first. Empty when every order is canceled. */
  currencies: CurrencyReport[];
}
