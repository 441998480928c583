import { buildOrderContent } from '@/documents/order/buildOrderContent';
import { layoutOrderPages } from '@/documents/order/layoutOrderPages';
import type { Page } from '@/documents/page';
import type { Business, BusinessProfile } from '@/domain/business';
import { listOrderFileUris, type PrintableOrder } from '@/domain/order';
import type { StoredFileUri } from '@/domain/storedFile';

import { DOCUMENT_LABELS } from './documentLabels';

/** Lays out `order` in its own template, without the images in `unavailableUris`. */
export function layoutOrder(order: PrintableOrder, profile: BusinessProfile, unavailableUris: StoredFileUri[]): Page[] {
  const content = buildOrderContent({ ...profile, order, labels: DOCUMENT_LABELS, unavailableUris });
  return layoutOrderPages(content, order.templateId, profile.settings);
}

/** Lists each file that the document of `order` can show. */
export function listDocumentFileUris(order: PrintableOrder, { logoUri }: Business): StoredFileUri[] {
  return [logoUri, ...listOrderFileUris(order)].filter((fileUri) => fileUri !== null);
}
