import { useMemo } from 'react';

import { useActiveBusiness } from '@/contexts/ActiveBusinessContext';
import { buildOrderContent } from '@/documents/order/buildOrderContent';
import { layoutOrderPages } from '@/documents/order/layoutOrderPages';
import type { OrderContent } from '@/documents/order/OrderContent';
import type { Page } from '@/documents/page';
import { listOrderFileUris, type PrintableOrder } from '@/domain/order';
import { useMissingFileUris } from '@/hooks/useMissingFileUris';
import { DOCUMENT_LABELS } from '@/services/documents/documentLabels';

/** Lays out `order` exactly as its PDF is laid out. */
export function useOrderDocument(order: PrintableOrder): { content: OrderContent; pages: Page[] } {
  const { business, settings } = useActiveBusiness();
  const unavailableUris = useMissingFileUris([business.logoUri, ...listOrderFileUris(order)]);

  return useMemo(() => {
    const content = buildOrderContent({ order, business, settings, labels: DOCUMENT_LABELS, unavailableUris });
    return { content, pages: layoutOrderPages(content, order.templateId, settings) };
  }, [order, business, settings, unavailableUris]);
}
