import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { STATUS_ICONS } from '@/components/orders/StatusChip';
import { ReceiptRow } from '@/components/receiving/ReceiptRow';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import type { StatusEvent } from '@/domain/order';
import { useFormatter } from '@/hooks/useFormatter';

import type { OrderRecordProps } from './OrderRecordLoader';

/** Status changes and deliveries, with the most recently recorded first. */
export function OrderHistory({ record: { order, statusEvents, receipts } }: OrderRecordProps): ReactElement {
  const { t } = useTranslation();

  const entries = [
    ...statusEvents.map((event) => ({ timestamp: event.at, row: <StatusEventRow key={event.id} event={event} /> })),
    ...receipts.map((receipt) => ({
      timestamp: receipt.createdAt,
      row: <ReceiptRow key={receipt.id} receipt={receipt} lineItems={order.lineItems} />,
    })),
  ];
  entries.sort((first, second) => Date.parse(first.timestamp) - Date.parse(second.timestamp)).reverse();

  return (
    <Section title={t('orders.history.title')}>
      <ListGroup>{entries.map((entry) => entry.row)}</ListGroup>
    </Section>
  );
}

function StatusEventRow({ event }: { event: StatusEvent }): ReactElement {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatter();
  const status = t(`orders.status.${event.to}`);
  const title = event.from
    ? t('orders.history.changed', { from: t(`orders.status.${event.from}`), to: status })
    : t('orders.history.created', { status });

  return <ListRow icon={STATUS_ICONS[event.to]} title={title} subtitle={formatDateTime(event.at)} />;
}
