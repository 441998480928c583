import { flattenElements, type ImageElement, type Page, type TextElement } from '@/documents/page';
import type { Business } from '@/domain/business';
import type { PurchaseOrder } from '@/domain/order';
import type { Settings } from '@/domain/settings';
import { layoutOrder } from '@/services/documents/layoutOrder';

import { buildBusiness, buildOrder, buildSettings } from './builders';

interface PageOverrides {
  order?: Partial<PurchaseOrder>;
  business?: Partial<Business>;
  settings?: Partial<Settings>;
}

export function buildPages(overrides: PageOverrides = {}): Page[] {
  const order = buildOrder(overrides.order);
  const business = buildBusiness(overrides.business);
  const settings = buildSettings(overrides.settings);

  return layoutOrder(order, { business, settings }, []);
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
