import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { StatusChip } from '@/components/orders/StatusChip';
import { usePagedOrders } from '@/components/orders/usePagedOrders';
import { GroupedList } from '@/components/ui/GroupedList';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { QueryFallback } from '@/components/ui/QueryFallback';
import { Section } from '@/components/ui/Section';
import type { Contact } from '@/domain/contact';
import { useFormatter } from '@/hooks/useFormatter';

export function VendorOrderList({ vendor, header }: { vendor: Contact; header: ReactElement }): ReactElement {
  const { t } = useTranslation();
  const { formatAmount, formatDate } = useFormatter();
  const { orders, query, loadNextPage } = usePagedOrders({ businessId: vendor.businessId, vendorId: vendor.id });

  return (
    <GroupedList
      items={orders ?? []}
      keyExtractor={(order) => order.id}
      onEndReached={loadNextPage}
      ListHeaderComponent={
        <View className="gap-3 pt-5">
          {header}
          <Section title={t('orders.title')} />
        </View>
      }
      ListEmptyComponent={
        orders ? (
          <Notice icon="file-text" message={t('contacts.vendorPage.noOrders')} />
        ) : (
          <QueryFallback query={query} />
        )
      }
      renderRow={(order) => (
        <ListRow
          title={formatAmount(order.total, order.currency)}
          subtitle={`${order.number} · ${formatDate(order.orderDate)}`}
          trailing={<StatusChip status={order.status} />}
          trailingLabel={t(`orders.status.${order.status}`)}
          onPress={() => router.navigate(`/orders/${order.id}`)}
        />
      )}
    />
  );
}
