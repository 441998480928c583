import type { DocumentLabels } from '@/documents/order/OrderContent';
import { i18n } from '@/translation/i18n';

export const DOCUMENT_LABELS: DocumentLabels = {
  ...i18n.t('documents.labels', { returnObjects: true }),
  formatPageNumber: (pageNumber, pageCount) => i18n.t('documents.pageNumber', { pageNumber, pageCount }),
};
