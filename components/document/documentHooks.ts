import { useMemo } from 'react';

import { useActiveBusiness } from '@/contexts/ActiveBusinessContext';
import { buildOrderContent } from '@/documents/order/buildOrderContent';
import { layoutOrderPages } from '@/documents/order/layoutOrderPages';
import type { OrderContent } from '@/documents/order/OrderContent';
import type { Page } from '@/documents/page';
import type { PrintableOrder } from '@/domain/order';
import { useMissingFileUris } from '@/hooks/useMissingFileUris';
import { DOCUMENT_LABELS } from '@/services/documents/documentLabels';
import { listDocumentFileUris } from '@/services/documents/layoutOrder';

export function useOrderContent(order: PrintableOrder): OrderContent {
  const profile = useActiveBusiness();
  const unavailableUris = useMissingFileUris(listDocumentFileUris(order, profile.business));

  return useMemo(
    () => buildOrderContent({ ...profile, order, labels: DOCUMENT_LABELS, unavailableUris }),
    [order, profile, unavailableUris],
  );
}

/** Lays out `order` exactly as its PDF is laid out. */
export function useOrderPages(order: PrintableOrder): Page[] {
  const { settings } = useActiveBusiness();
  const content = useOrderContent(order);

  return useMemo(() => layoutOrderPages(content, order.templateId, settings), [content, order.templateId, settings]);
}
