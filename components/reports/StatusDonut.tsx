import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Section } from '@/components/ui/Section';
import { useThemeColors } from '@/contexts/ThemeContext';
import { CHART_STATUSES, createDonutSlices } from '@/documents/charts/chartGeometry';
import type { Report } from '@/domain/reports/report';
import { useFormatter } from '@/hooks/useFormatter';

const RADIUS = 64;
const DIAMETER = 2 * RADIUS;

export function StatusDonut({ report: { statusCounts, orderCount } }: { report: Report }): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  const colors = useThemeColors();

  return (
    <Section title={t('reports.labels.orderStatus')}>
      <Card className="flex-row flex-wrap items-center justify-center gap-x-6 gap-y-3 p-4">
        <View className="items-center justify-center">
          <Svg width={DIAMETER} height={DIAMETER} viewBox={`${-RADIUS} ${-RADIUS} ${DIAMETER} ${DIAMETER}`} aria-hidden>
            {createDonutSlices(statusCounts, RADIUS).map(({ status, pathData }) => (
              <Path key={status} d={pathData} fill={colors[`${status}Chart`]} />
            ))}
          </Svg>
          <View accessible className="absolute items-center">
            <AppText
              variant={orderCount < 10_000 ? 'screenTitle' : 'heading'}
              allowFontScaling={false}
              className="-mb-1"
            >
              {formatNumber(orderCount)}
            </AppText>
            <AppText variant="caption" color="foregroundMuted" allowFontScaling={false}>
              {t('reports.orderUnit', { count: orderCount })}
            </AppText>
          </View>
        </View>
        <View className="min-w-40 grow gap-2">
          {CHART_STATUSES.map((status) => (
            <View key={status} accessible className="flex-row items-center gap-2">
              <View className="size-2.5 rounded-full" style={{ backgroundColor: colors[`${status}Chart`] }} />
              <AppText className="grow">{t(`orders.status.${status}`)}</AppText>
              <AppText variant="label">{formatNumber(statusCounts[status])}</AppText>
            </View>
          ))}
        </View>
      </Card>
    </Section>
  );
}
