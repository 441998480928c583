import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { QueryFallback } from '@/components/ui/QueryFallback';
import { Skeleton, SkeletonBlock } from '@/components/ui/Skeleton';
import type { Contact } from '@/domain/contact';
import { useFormatter } from '@/hooks/useFormatter';
import { useGetVendorFiguresQuery } from '@/store/reportApi';

export function VendorStatistics({ vendor }: { vendor: Contact }): ReactElement {
  const { t } = useTranslation();
  const { formatAmount, formatNumber, formatPercent } = useFormatter();
  const query = useGetVendorFiguresQuery({ businessId: vendor.businessId, vendorId: vendor.id });

  if (!query.currentData) {
    const skeleton = (
      <Skeleton>
        <SkeletonBlock className="h-[70px]" />
      </Skeleton>
    );
    return <QueryFallback query={query} skeleton={skeleton} />;
  }

  const { orderCount, onTimeRate, spendByCurrency } = query.currentData;
  const amounts = Object.entries(spendByCurrency).map(([currency, spend], _index, entries) =>
    // Currencies can share a symbol, so each amount names its code when there are several.
    entries.length > 1 ? `${formatAmount(spend, currency)} · ${currency}` : formatAmount(spend, currency),
  );

  return (
    <View className="flex-row flex-wrap gap-3">
      <StatisticCard label={t('orders.title')} value={formatNumber(orderCount)} />
      <StatisticCard
        label={t('contacts.vendorPage.onTime')}
        value={onTimeRate ? formatPercent(onTimeRate.percent) : t('reports.labels.noRate')}
      />
      <StatisticCard label={t('contacts.vendorPage.spend')} value={amounts.join('\n') || t('reports.labels.noRate')} />
    </View>
  );
}

function StatisticCard({ label, value }: { label: string; value: string }): ReactElement {
  return (
    <Card className="shrink grow px-3.5 py-3">
      <AppText variant="caption" color="foregroundMuted">
        {label}
      </AppText>
      <AppText variant="heading">{value}</AppText>
    </Card>
  );
}
