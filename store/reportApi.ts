import type { ReportOrderFilter } from '@/database/repositories/ReportRepository';
import { calculateVendorFigures } from '@/domain/reports/calculateVendorFigures';
import type { Report, VendorFigures } from '@/domain/reports/report';
import { loadReport, type ReportRequest } from '@/services/reports/loadReport';

import { api, readDatabase } from './api';

export const reportApi = api.injectEndpoints({
  endpoints: (build) => ({
    getReport: build.query<Report, ReportRequest>({
      queryFn: readDatabase(loadReport),
      providesTags: ['Order', 'Contact'],
    }),
    getVendorFigures: build.query<VendorFigures, ReportOrderFilter>({
      queryFn: readDatabase(async ({ reports }, filter) => calculateVendorFigures(await reports.listOrders(filter))),
      providesTags: ['Order'],
    }),
  }),
});

export const { useGetReportQuery, useGetVendorFiguresQuery } = reportApi;
