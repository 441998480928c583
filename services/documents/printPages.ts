import type { SharedFile } from '@/device/ShareSheet';
import { type FontWeight, type Page, PAGE_SIZES } from '@/documents/page';
import { type PrintAssets, renderPrintHtml } from '@/documents/renderPrintHtml';
import type { PaperSize } from '@/domain/settings';

import type { AppDependencies } from '../AppDependencies';
import { moveToExports } from '../files/exportFiles';

interface PrintJob {
  /** The title of the PDF, and its file name without the extension. */
  title: string;
  pages: Page[];
  paperSize: PaperSize;
  images: PrintAssets['images'];
}

export async function printPages(
  dependencies: AppDependencies,
  { title, pages, paperSize, images }: PrintJob,
): Promise<SharedFile> {
  const { fileStore, fontLoader, pdfPrinter } = dependencies;
  const loadFont = async (weight: FontWeight): Promise<string> =>
    fileStore.readBase64(await fontLoader.getDocumentFontUri(weight));

  const fonts = { regular: await loadFont('regular'), semibold: await loadFont('semibold') };
  const html = renderPrintHtml(title, pages, { fonts, images });
  const temporaryUri = await pdfPrinter.printToFile({ html, ...PAGE_SIZES[paperSize] });

  return { uri: await moveToExports(dependencies, temporaryUri, `${title}.pdf`), mimeType: 'application/pdf' };
}
