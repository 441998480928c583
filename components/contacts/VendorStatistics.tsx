import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { QueryFallback } from '@/components/ui/QueryFallback';
import { Skeleton, SkeletonBlock } from '@/components/ui/Skeleton';
import { useActiveBusiness } from '@/contexts/ActiveBusinessContext';
import type { Contact } from '@/domain/contact';
import { formatAmount, type NumberFormat } from '@/domain/numberFormat';
import { useFormatter } from '@/hooks/useFormatter';
import { useGetVendorFiguresQuery } from '@/store/reportApi';

export function VendorStatistics({ vendor }: { vendor: Contact }): ReactElement {
  const { t } = useTranslation();
  const { business } = useActiveBusiness();
  const { formatNumber, formatPercent } = useFormatter();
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
  const spendEntries = Object.entries(spendByCurrency);
  // Currencies can share a symbol, so each amount shows its code when there are several.
  const format: NumberFormat = spendEntries.length > 1 ? { ...business, currencyFormat: 'code_before' } : business;
  const amounts = spendEntries.map(([currency, spend]) => formatAmount(spend, currency, format));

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
