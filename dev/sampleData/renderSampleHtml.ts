import { readFileSync } from 'node:fs';

import { listImageUris, type Page } from '@/documents/page';
import { renderPrintHtml } from '@/documents/renderPrintHtml';
import type { PrintableOrder } from '@/domain/order';
import { createDefaultSettings } from '@/domain/settings';
import { layoutOrder } from '@/services/documents/layoutOrder';

import { LOGO_SVG, SIGNATURE_SVG } from './sampleImages';
import { SAMPLE_BUSINESS } from './sampleRecords';

export const DOCUMENT_FONT_PATHS = {
  regular: require.resolve('@expo-google-fonts/inter/400Regular/Inter_400Regular.ttf'),
  semibold: require.resolve('@expo-google-fonts/inter/600SemiBold/Inter_600SemiBold.ttf'),
};

const SETTINGS = createDefaultSettings(SAMPLE_BUSINESS.id, 'a4');

/** Lays out `order` on A4 for the sample business. */
export function layoutSamplePages(order: PrintableOrder): Page[] {
  return layoutOrder(order, { business: SAMPLE_BUSINESS, settings: SETTINGS }, []);
}

/** Returns the print HTML of `order` with the sample logo and signature. It reads the fonts from disk, so it needs Node. */
export function renderSampleHtml(order: PrintableOrder): string {
  const pages = layoutSamplePages(order);
  const fonts = {
    regular: readFileSync(DOCUMENT_FONT_PATHS.regular, 'base64'),
    semibold: readFileSync(DOCUMENT_FONT_PATHS.semibold, 'base64'),
  };
  const images = new Map(
    pages.flatMap(listImageUris).map((fileUri) => {
      const svg = fileUri === order.signatureUri ? SIGNATURE_SVG : LOGO_SVG;
      return [fileUri, `data:image/svg+xml;base64,${btoa(svg)}`];
    }),
  );

  return renderPrintHtml(order.number, pages, { fonts, images });
}
