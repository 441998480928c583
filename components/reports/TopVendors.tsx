import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/AppText';
import { Section } from '@/components/ui/Section';
import { addBarFractions } from '@/documents/charts/chartGeometry';
import type { CurrencyReport, OnTimeRate } from '@/domain/reports/report';
import { useFormatter } from '@/hooks/useFormatter';

import { RankingList } from './RankingList';

const MIN_GOOD_RATE_PERCENT = 80;

export function TopVendors({ report: { vendors, currency } }: { report: CurrencyReport }): ReactElement {
  const { t } = useTranslation();
  const { formatAmount } = useFormatter();

  const entries = addBarFractions(vendors, (vendor) => vendor.spend).map(
    ({ vendorId, name, spend, onTimeRate, fraction }) => ({
      id: vendorId,
      name,
      fraction,
      value: formatAmount(spend, currency),
      caption: onTimeRate ? <OnTimeCaption rate={onTimeRate} /> : t('reports.noEligibleOrders'),
      onPress: () => router.navigate(`/vendors/${vendorId}`),
    }),
  );

  return (
    <Section title={t('reports.labels.topVendors')}>
      <RankingList entries={entries} />
    </Section>
  );
}

function OnTimeCaption({ rate: { percent, onTimeCount, eligibleCount } }: { rate: OnTimeRate }): ReactElement {
  const { t } = useTranslation();
  const { formatPercent } = useFormatter();

  return (
    <>
      <AppText variant="caption" weight="semibold" color={percent >= MIN_GOOD_RATE_PERCENT ? 'completed' : 'danger'}>
        {t('reports.onTimeRate', { percent: formatPercent(percent) })}
      </AppText>
      {` · ${t('reports.onTimeCounts', { onTimeCount, eligibleCount })}`}
    </>
  );
}
