import type { DateRange } from '@/domain/dates';
import type { ItemGroup, ReportOrder } from '@/domain/reports/report';

export interface ReportOrderFilter {
  businessId: string;
  range?: DateRange;
  vendorId?: string;
}

export interface ReportRepository {
  listOrders(filter: ReportOrderFilter): Promise<ReportOrder[]>;
  /** Sorted by item key. A group has the description and the unit of its latest line. */
  listItemGroups(businessId: string, range: DateRange): Promise<ItemGroup[]>;
  /** Sorted by name, including soft-deleted vendors. */
  listVendors(businessId: string): Promise<{ id: string; name: string }[]>;
}
