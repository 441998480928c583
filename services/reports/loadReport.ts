import type { Repositories } from '@/database/Database';
import type { DateRange } from '@/domain/dates';
import { buildReport } from '@/domain/reports/buildReport';
import type { Report } from '@/domain/reports/report';

export interface ReportRequest {
  businessId: string;
  range: DateRange;
}

export async function loadReport({ reports }: Repositories, { businessId, range }: ReportRequest): Promise<Report> {
  return buildReport({
    range,
    orders: await reports.listOrders({ businessId, range }),
    itemGroups: await reports.listItemGroups(businessId, range),
    vendors: await reports.listVendors(businessId),
  });
}
