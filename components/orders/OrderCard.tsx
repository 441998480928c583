import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Avatar } from '@/components/ui/Avatar';
import { Card, CardFooter } from '@/components/ui/Card';
import { ProgressBar } from '@/components/ui/ProgressBar';
import type { CalendarDate } from '@/domain/dates';
import type { OrderSummary } from '@/domain/orderSummary';
import { useFormatter } from '@/hooks/useFormatter';

import { OrderTiming } from './OrderTiming';
import { StatusChip } from './StatusChip';

interface OrderCardProps {
  order: OrderSummary;
  today: CalendarDate;
  onLongPress: () => void;
}

export function OrderCard({ order, today, onLongPress }: OrderCardProps): ReactElement {
  const { t } = useTranslation();
  const { formatAmount, formatDate } = useFormatter();

  return (
    <Pressable
      role="button"
      onPress={() => router.navigate(`/orders/${order.id}`)}
      onLongPress={onLongPress}
      accessibilityActions={[{ name: 'longpress', label: t('orders.actions.menu') }]}
      onAccessibilityAction={onLongPress}
      className="mb-3 active:opacity-70"
    >
      <Card>
        <View className="flex-row items-center gap-3 px-4 py-3">
          <Avatar name={order.vendorName} />
          <View className="flex-1">
            <AppText variant="sectionTitle" numberOfLines={1}>
              {order.vendorName}
            </AppText>
            <View className="flex-row flex-wrap items-center justify-between gap-x-2 gap-y-1">
              <AppText variant="caption" color="foregroundMuted" className="shrink">
                {order.number} · {formatDate(order.orderDate)}
              </AppText>
              <StatusChip status={order.status} />
            </View>
          </View>
        </View>
        {order.receivedLineCount !== null && (
          <View className="flex-row items-center gap-3 px-4 pb-3">
            <View className="flex-1">
              <ProgressBar fraction={order.receivedLineCount / order.lineCount} />
            </View>
            <AppText variant="caption" color="foregroundMuted">
              {t('receiving.progress', { receivedCount: order.receivedLineCount, count: order.lineCount })}
            </AppText>
          </View>
        )}
        <CardFooter>
          <AppText variant="heading" className="shrink">
            {formatAmount(order.total, order.currency)}
          </AppText>
          <OrderTiming order={order} today={today} />
        </CardFooter>
      </Card>
    </Pressable>
  );
}
