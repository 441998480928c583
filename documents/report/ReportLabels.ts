import type { OrderStatus } from '@/domain/order';

import type { DocumentLabels } from '../order/OrderContent';

type LabelName =
  | OrderStatus
  | 'startDate'
  | 'endDate'
  | 'orders'
  | 'orderStatus'
  | 'spendIn'
  | 'monthlySpend'
  | 'month'
  | 'spend'
  | 'topVendors'
  | 'onTime'
  | 'noRate'
  | 'item'
  | 'topItemsBySpend'
  | 'topItemsByQuantity'
  | 'spendNote'
  | 'itemSpendNote'
  | 'onlyCanceled';

export type ReportLabels = DocumentLabels & Record<LabelName, string>;
