import type { Repositories } from '@/database/Database';
import type { Business } from '@/domain/business';
import { sumStatusCounts } from '@/domain/orderSummary';

export interface BusinessSummary {
  business: Business;
  orderCount: number;
}

export async function listBusinessSummaries({ businesses, orderList }: Repositories): Promise<BusinessSummary[]> {
  const summaries: BusinessSummary[] = [];
  for (const business of await businesses.list()) {
    const statusCounts = await orderList.countByStatus({ businessId: business.id });
    summaries.push({ business, orderCount: sumStatusCounts(statusCounts) });
  }
  return summaries;
}
