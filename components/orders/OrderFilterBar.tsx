import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ChipGroup } from '@/components/ui/ChipGroup';
import { SearchField } from '@/components/ui/SearchField';
import { ORDER_STATUSES, type OrderStatus } from '@/domain/order';
import { type OrderFilter, sumStatusCounts } from '@/domain/orderSummary';
import { useFormatter } from '@/hooks/useFormatter';
import { useCountOrdersQuery } from '@/store/orderListApi';

interface OrderFilterBarProps {
  filter: OrderFilter;
  onChange: (filter: OrderFilter) => void;
}

export function OrderFilterBar({ filter, onChange }: OrderFilterBarProps): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  const { data: counts } = useCountOrdersQuery({ businessId: filter.businessId, searchText: filter.searchText });

  return (
    <View className="gap-2 px-5 pb-2 pt-4">
      <SearchField
        placeholder={t('orders.search')}
        value={filter.searchText ?? ''}
        onChangeText={(searchText) => onChange({ ...filter, searchText })}
      />
      <ChipGroup<OrderStatus | 'all'>
        options={[
          { value: 'all', label: t('orders.allStatuses'), badge: counts && formatNumber(sumStatusCounts(counts)) },
          ...ORDER_STATUSES.map((value) => ({
            value,
            label: t(`orders.status.${value}`),
            badge: counts && formatNumber(counts[value]),
          })),
        ]}
        selectedValue={filter.status ?? 'all'}
        onSelect={(value) => onChange({ ...filter, status: value === 'all' ? undefined : value })}
      />
    </View>
  );
}
