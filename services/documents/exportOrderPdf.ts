import type { SharedFile } from '@/device/ShareSheet';
import { buildOrderContent } from '@/documents/order/buildOrderContent';
import { layoutOrderPages } from '@/documents/order/layoutOrderPages';
import { isImageAttachment } from '@/domain/attachment';
import type { BusinessProfile } from '@/domain/business';
import { listOrderFileUris, type PrintableOrder } from '@/domain/order';

import type { AppDependencies } from '../AppDependencies';
import { DOCUMENT_LABELS } from './documentLabels';
import { loadPrintImages } from './loadPrintImages';
import { printPages } from './printPages';

export async function exportOrderPdf(
  dependencies: AppDependencies,
  order: PrintableOrder,
  { business, settings }: BusinessProfile,
): Promise<SharedFile> {
  const photos = settings.attachmentsInPdf ? order.attachments.filter(isImageAttachment) : [];
  const images = await loadPrintImages(dependencies, [business.logoUri, order.signatureUri], photos);
  const fileUris = [business.logoUri, ...listOrderFileUris(order)].filter((fileUri) => fileUri !== null);
  const unavailableUris = fileUris.filter((fileUri) => !images.has(fileUri));

  const content = buildOrderContent({ order, business, settings, labels: DOCUMENT_LABELS, unavailableUris });
  const pages = layoutOrderPages(content, order.templateId, settings);

  return printPages(dependencies, { title: order.number, pages, paperSize: settings.paperSize, images });
}
