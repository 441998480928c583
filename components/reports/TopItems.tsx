import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/AppText';
import { Section } from '@/components/ui/Section';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { addBarFractions } from '@/documents/charts/chartGeometry';
import type { CurrencyReport, ItemMeasure } from '@/domain/reports/report';
import { useFormatter } from '@/hooks/useFormatter';

import { RankingList } from './RankingList';

const MEASURES: ItemMeasure[] = ['spend', 'quantity'];

export function TopItems({ report: { topItems, currency } }: { report: CurrencyReport }): ReactElement {
  const { t } = useTranslation();
  const { formatAmount, formatQuantity } = useFormatter();
  const [measure, setMeasure] = useState<ItemMeasure>('spend');

  const entries = addBarFractions(topItems[measure], (item) => item[measure]).map((item) => {
    const spend = formatAmount(item.spend, currency);
    const quantity = formatQuantity(item.quantity, item.unit);
    const figures = measure === 'spend' ? { value: spend, caption: quantity } : { value: quantity, caption: spend };
    return { ...figures, id: item.itemKey, name: item.description, fraction: item.fraction };
  });

  return (
    <Section title={t('reports.topItems')}>
      <SegmentedControl
        options={MEASURES.map((value) => ({ value, label: t(`reports.measures.${value}`) }))}
        selectedValue={measure}
        onSelect={setMeasure}
      />
      <RankingList entries={entries} />
      <AppText variant="caption" color="foregroundMuted" className="px-0.5">
        {t('reports.labels.itemSpendNote')}
      </AppText>
    </Section>
  );
}
