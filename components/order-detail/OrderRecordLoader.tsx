import { useLocalSearchParams } from 'expo-router';
import type { ComponentType, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FallbackScreen } from '@/components/ui/FallbackScreen';
import { Skeleton, SkeletonBlock } from '@/components/ui/Skeleton';
import { useActiveBusiness } from '@/contexts/ActiveBusinessContext';
import type { OrderRecord } from '@/services/orders/findOrderRecord';
import { useGetOrderRecordQuery } from '@/store/orderApi';

export interface OrderRecordProps {
  record: OrderRecord;
}

interface OrderRecordLoaderProps {
  component: ComponentType<OrderRecordProps>;
  isModal?: boolean;
}

/** Loads the order of the route's `orderId` parameter. An order of another business counts as not found. */
export function OrderRecordLoader({ component: Component, isModal }: OrderRecordLoaderProps): ReactElement {
  const { t } = useTranslation();
  const { orderId } = useLocalSearchParams<{ orderId: string }>();
  const { business } = useActiveBusiness();
  const query = useGetOrderRecordQuery(orderId);

  if (query.currentData?.order.businessId === business.id) {
    return <Component record={query.currentData} />;
  }

  const skeleton = (
    <Skeleton>
      <SkeletonBlock className="h-40" />
      <SkeletonBlock className="h-16" />
      <SkeletonBlock className="h-96" />
    </Skeleton>
  );
  return <FallbackScreen title={t('orders.fallbackTitle')} query={query} isModal={isModal} skeleton={skeleton} />;
}
