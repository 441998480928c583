import type { Repositories } from '@/database/Database';
import type { SharedFile } from '@/device/ShareSheet';
import type { Business } from '@/domain/business';
import { CONTACT_KINDS } from '@/domain/contact';
import type { DateRange } from '@/domain/dates';
import { formatCsv } from '@/domain/spreadsheets/formatCsv';
import { i18n } from '@/translation/i18n';

import { buildContactTable, buildLineItemTable, buildOrderTable, type ExportTable } from './exportTables';
import type { AppDependencies } from '../AppDependencies';
import { createExportUri } from '../files/exportFiles';

export const EXPORT_KINDS = ['orders', 'lineItems', ...CONTACT_KINDS] as const;
export type ExportKind = (typeof EXPORT_KINDS)[number];

interface ExportRequest {
  business: Business;
  kind: ExportKind;
  /** Filters on the order date. Contacts ignore it. */
  range: DateRange;
}

export function usesDateRange(kind: ExportKind): kind is 'orders' | 'lineItems' {
  return kind === 'orders' || kind === 'lineItems';
}

/** Writes a CSV file to share. Resolves to null when there is nothing to export. */
export async function exportCsv(dependencies: AppDependencies, request: ExportRequest): Promise<SharedFile | null> {
  const { business, kind, range } = request;
  const { columnNames, rows } = await dependencies.database.read((repositories) => loadTable(repositories, request));
  if (rows.length === 0) {
    return null;
  }

  const uri = createExportUri(dependencies, i18n.t(`spreadsheets.export.${kind}.fileName`, { replace: range }));
  await dependencies.fileStore.writeBytes(
    uri,
    new TextEncoder().encode(formatCsv([columnNames, ...rows], business.decimalSep)),
  );
  return { uri, mimeType: 'text/csv' };
}

async function loadTable(repositories: Repositories, { business, kind, range }: ExportRequest): Promise<ExportTable> {
  if (!usesDateRange(kind)) {
    return buildContactTable(await repositories.contacts.list({ businessId: business.id, kind }));
  }

  const orders = await repositories.orders.listByDateRange(business.id, range);
  return kind === 'orders' ? buildOrderTable(orders) : buildLineItemTable(orders);
}
