import type { SharedFile } from '@/device/ShareSheet';
import { isImageAttachment } from '@/domain/attachment';
import type { BusinessProfile } from '@/domain/business';
import type { PrintableOrder } from '@/domain/order';

import type { AppDependencies } from '../AppDependencies';
import { layoutOrder, listDocumentFileUris } from './layoutOrder';
import { loadPrintImages } from './loadPrintImages';
import { printPages } from './printPages';

export async function exportOrderPdf(
  dependencies: AppDependencies,
  order: PrintableOrder,
  { business, settings }: BusinessProfile,
): Promise<SharedFile> {
  const photos = settings.attachmentsInPdf ? order.attachments.filter(isImageAttachment) : [];
  const images = await loadPrintImages(dependencies, [business.logoUri, order.signatureUri], photos);
  const unavailableUris = listDocumentFileUris(order, business).filter((fileUri) => !images.has(fileUri));
  const pages = layoutOrder(order, { business, settings }, unavailableUris);

  return printPages(dependencies, { title: order.number, pages, paperSize: settings.paperSize, images });
}
