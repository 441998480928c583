import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { StatusChip } from '@/components/orders/StatusChip';
import { StatusSheet } from '@/components/orders/StatusSheet';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card, CardFooter } from '@/components/ui/Card';
import { HeadlineAmount } from '@/components/ui/HeadlineAmount';
import { getLocalDate } from '@/domain/dates';
import type { PurchaseOrder } from '@/domain/order';
import { isAwaitingSend } from '@/domain/orderStatus';
import { calculateMemoizedTotals } from '@/domain/totals';
import { useDisclosure } from '@/hooks/useDisclosure';
import { useFormatter } from '@/hooks/useFormatter';

import { CompletionDateField } from './CompletionDateField';

export function OrderSummaryCard({ order }: { order: PurchaseOrder }): ReactElement {
  const { t } = useTranslation();
  const { formatAmount, formatDate } = useFormatter();
  const statusSheet = useDisclosure();

  const timingParts = [
    order.expectedDate && t('orders.timing.expectedOn', { date: formatDate(order.expectedDate) }),
    order.sentAt && t('orders.timing.sent', { date: formatDate(getLocalDate(order.sentAt)) }),
    isAwaitingSend(order) && t('orders.timing.notSent'),
  ].filter(Boolean);

  return (
    <Card>
      <View className="px-4 py-3">
        <AppText variant="label">{order.vendorSnapshot.name}</AppText>
        <HeadlineAmount text={formatAmount(calculateMemoizedTotals(order).total, order.currency)} />
        {timingParts.length > 0 && (
          <AppText variant="caption" color="foregroundMuted">
            {timingParts.join(' · ')}
          </AppText>
        )}
        {order.completedAt !== null && <CompletionDateField orderId={order.id} completedAt={order.completedAt} />}
      </View>
      <CardFooter className="gap-y-2 py-2">
        <Pressable
          role="button"
          aria-label={`${t('orders.actions.changeStatus')}, ${t(`orders.status.${order.status}`)}`}
          onPress={statusSheet.open}
          className="grow active:opacity-70"
        >
          <StatusChip status={order.status} isControl />
        </Pressable>
        {order.status !== 'canceled' && (
          <Button
            label={t('receiving.title')}
            icon="package"
            variant="outline"
            isCompact
            onPress={() => router.navigate({ pathname: '/receive-items', params: { orderId: order.id } })}
            className="grow bg-surface"
          />
        )}
      </CardFooter>
      <StatusSheet order={order} isOpen={statusSheet.isOpen} onClose={statusSheet.close} />
    </Card>
  );
}
