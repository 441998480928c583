import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/AppText';
import { type CalendarDate, countDaysBetween, getLocalDate, getRecordedDate } from '@/domain/dates';
import { isAwaitingSend, isOpenStatus, isOverdue } from '@/domain/orderStatus';
import type { OrderSummary } from '@/domain/orderSummary';
import { useFormatter } from '@/hooks/useFormatter';

/** What an order is waiting for, or when it ended. */
export function OrderTiming({ order, today }: { order: OrderSummary; today: CalendarDate }): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const { status, completedAt, expectedDate, sentAt } = order;

  function describeDate(): string | null {
    if (completedAt) {
      return t('orders.timing.completed', { date: formatDate(getRecordedDate(completedAt)) });
    }
    if (status === 'canceled') {
      return t('orders.timing.canceled', { date: formatDate(getLocalDate(order.statusChangedAt)) });
    }
    if (!expectedDate) {
      return sentAt && t('orders.timing.sent', { date: formatDate(getLocalDate(sentAt)) });
    }

    const dayCount = countDaysBetween(today, expectedDate);
    return dayCount < 0
      ? t('orders.timing.late', { count: -dayCount })
      : t('orders.timing.expectedIn', { count: dayCount });
  }

  const isLate = isOpenStatus(status) && isOverdue(expectedDate, today);
  const parts = [isAwaitingSend(order) && t('orders.timing.notSent'), describeDate()];

  return (
    <AppText variant="caption" weight="medium" color={isLate ? 'danger' : 'foregroundMuted'} className="shrink">
      {parts.filter(Boolean).join(' · ')}
    </AppText>
  );
}
