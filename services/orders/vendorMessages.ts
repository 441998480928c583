import type { MailMessage } from '@/device/MailComposer';
import type { Business } from '@/domain/business';
import { createFormatter } from '@/domain/formatter';
import type { PurchaseOrder } from '@/domain/order';
import type { LineProgress } from '@/domain/receipt';
import { calculateOrderTotals } from '@/domain/totals';
import { i18n } from '@/translation/i18n';

type MessageText = Pick<MailMessage, 'subject' | 'body'>;

export function buildOrderMessage(order: PurchaseOrder, business: Business): MessageText {
  const { formatAmount, formatDate } = createFormatter(business);
  const { number, expectedDate } = order;

  const sentences = [
    i18n.t('send.body', { number, total: formatAmount(calculateOrderTotals(order).total, order.currency) }),
    expectedDate && i18n.t('send.bodyExpectedDate', { date: formatDate(expectedDate) }),
  ];
  const paragraphs = [sentences.filter(Boolean).join(' '), i18n.t('send.bodyRequest')];

  return { subject: i18n.t('send.subject', { number }), body: buildBody(order, business, paragraphs) };
}

/** Lists only the outstanding quantities. */
export function buildReminderMessage(order: PurchaseOrder, business: Business, progress: LineProgress[]): MessageText {
  const { formatQuantity } = createFormatter(business);
  const { number } = order;

  const itemLines = progress
    .filter((line) => !line.isFullyReceived)
    .map(
      ({ lineItem, outstandingQuantity }) =>
        `• ${lineItem.description}: ${formatQuantity(outstandingQuantity, lineItem.unit)}`,
    );
  const paragraphs = [
    i18n.t('receiving.reminder.body', { number }),
    itemLines.join('\n'),
    i18n.t('receiving.reminder.request'),
  ];

  return { subject: i18n.t('receiving.reminder.subject', { number }), body: buildBody(order, business, paragraphs) };
}

function buildBody({ vendorSnapshot }: PurchaseOrder, business: Business, paragraphs: string[]): string {
  const greeting = i18n.t('send.greeting', { name: vendorSnapshot.contactPerson || vendorSnapshot.name });
  return [greeting, ...paragraphs, i18n.t('send.closing', { businessName: business.name })].join('\n\n');
}
