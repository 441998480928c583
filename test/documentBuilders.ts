import { buildOrderContent, type OrderDocumentInput } from '@/documents/order/buildOrderContent';
import { layoutOrderPages } from '@/documents/order/layoutOrderPages';
import { flattenElements, type ImageElement, type Page, type TextElement } from '@/documents/page';
import type { PurchaseOrder } from '@/domain/order';
import { DOCUMENT_LABELS } from '@/services/documents/documentLabels';

import { buildBusiness, buildOrder, buildSettings } from './builders';

interface PageOverrides {
  order?: Partial<PurchaseOrder>;
  business?: Partial<OrderDocumentInput['business']>;
  settings?: Partial<OrderDocumentInput['settings']>;
}

export function buildPages(overrides: PageOverrides = {}): Page[] {
  const order = buildOrder(overrides.order);
  const business = buildBusiness(overrides.business);
  const settings = buildSettings(overrides.settings);
  const content = buildOrderContent({ order, business, settings, labels: DOCUMENT_LABELS, unavailableUris: [] });

  return layoutOrderPages(content, order.templateId, settings);
}

export function listTextElements(page: Page): TextElement[] {
  return flattenElements(page.elements).filter((element) => element.type === 'text');
}

export function listImageElements(page: Page): ImageElement[] {
  return flattenElements(page.elements).filter((element) => element.type === 'image');
}

export function listTexts(page: Page): string[] {
  return listTextElements(page).map((element) => element.text);
}
