import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card, CardFooter } from '@/components/ui/Card';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { HeadlineAmount } from '@/components/ui/HeadlineAmount';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import type { CurrencyCode } from '@/domain/currencies';
import type { CurrencyReport } from '@/domain/reports/report';
import { useFormatter } from '@/hooks/useFormatter';

import { MonthlySpendChart } from './MonthlySpendChart';

interface SpendCardProps {
  report: CurrencyReport;
  period: string;
  currencies: CurrencyCode[];
  onSelectCurrency: (currency: CurrencyCode) => void;
}

export function SpendCard({ report, period, currencies, onSelectCurrency }: SpendCardProps): ReactElement {
  const { t } = useTranslation();
  const { formatAmount } = useFormatter();
  const selectorProps = {
    options: currencies.map((currency) => ({ value: currency, label: currency })),
    selectedValue: report.currency,
    onSelect: onSelectCurrency,
  };

  return (
    <Card>
      <View className="gap-2 px-4 py-3">
        {currencies.length > 2 && <ChipGroup {...selectorProps} />}
        <View className="flex-row flex-wrap items-center justify-between gap-2">
          <View className="shrink">
            <AppText variant="caption" color="foregroundMuted">
              {t('reports.labels.spendIn')} {report.currency}
            </AppText>
            <HeadlineAmount text={formatAmount(report.spend, report.currency)} />
          </View>
          {currencies.length === 2 && (
            <View className="w-[136px]">
              <SegmentedControl {...selectorProps} />
            </View>
          )}
        </View>
        <MonthlySpendChart key={period} report={report} />
      </View>
      <CardFooter>
        <AppText variant="caption" color="foregroundMuted" className="shrink">
          {t('reports.spendPeriod', { period })}
        </AppText>
      </CardFooter>
    </Card>
  );
}
