import { type ReactElement, useState } from 'react';
import { FlatList, Pressable, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { AppText } from '@/components/ui/AppText';
import { useThemeColors } from '@/contexts/ThemeContext';
import { addBarFractions, createBar } from '@/documents/charts/chartGeometry';
import { formatMonth, type Month } from '@/domain/reports/dateRanges';
import type { CurrencyReport, MonthSpend } from '@/domain/reports/report';
import { useFormatter } from '@/hooks/useFormatter';
import { useMeasuredSize } from '@/hooks/useMeasuredSize';

const PLOT_HEIGHT = 112;
const VALUE_LABEL_HEIGHT = 20;
const VALUE_CHARACTER_WIDTH = 7.5;
/** A longer range scrolls, and opens at its last month with spend. */
const MAX_FITTED_MONTH_COUNT = 12;
/** The half bar shows that the chart scrolls. */
const SCROLLING_MONTH_COUNT = 7.5;
const MIN_WIDTH_FOR_MONTH_NAME = 32;

export function MonthlySpendChart({ report: { months, currency } }: { report: CurrencyReport }): ReactElement {
  const { formatAmount, formatCompactAmount } = useFormatter();
  const colors = useThemeColors();
  const { width, onLayout } = useMeasuredSize();
  const [selectedMonth, setSelectedMonth] = useState<Month>();

  const isScrolling = months.length > MAX_FITTED_MONTH_COUNT;
  const slotWidth = width / (isScrolling ? SCROLLING_MONTH_COUNT : months.length);
  const hasValueLabels = months.every(
    ({ spend }) => formatCompactAmount(spend, currency).length * VALUE_CHARACTER_WIDTH <= slotWidth,
  );

  // The list is inverted, so that it starts at the latest month.
  const bars = addBarFractions(months, (entry) => entry.spend).reverse();
  const latestIndex = Math.max(
    bars.findIndex(({ fraction }) => fraction > 0),
    0,
  );
  // Without value labels, one exact amount gives the chart its scale.
  const selectedBar =
    bars.find(({ month }) => month === selectedMonth) ?? (hasValueLabels ? undefined : bars[latestIndex]);
  const describeMonth = ({ month, spend }: MonthSpend): string =>
    `${formatMonth(month, 'full')}: ${formatAmount(spend, currency)}`;

  function renderBar({ item: bar }: { item: MonthSpend & { fraction: number } }): ReactElement {
    const { pathData, top } = createBar(bar.fraction, { width: slotWidth, height: PLOT_HEIGHT });

    return (
      <Pressable
        role="button"
        aria-label={describeMonth(bar)}
        onPress={() => setSelectedMonth(bar.month)}
        className="active:opacity-70"
        style={{ width: slotWidth }}
      >
        <View className="border-b border-divider" style={{ paddingTop: VALUE_LABEL_HEIGHT }}>
          <Svg width={slotWidth} height={PLOT_HEIGHT}>
            <Path d={pathData} fill={bar === selectedBar ? colors.foreground : colors.accent} />
          </Svg>
          <View className="absolute inset-x-0" style={{ top }}>
            <AppText variant="micro" weight="bold" allowFontScaling={false} className="text-center">
              {hasValueLabels && formatCompactAmount(bar.spend, currency)}
            </AppText>
          </View>
        </View>
        <AppText variant="micro" color="foregroundMuted" allowFontScaling={false} className="mt-1.5 text-center">
          {formatMonth(bar.month, slotWidth < MIN_WIDTH_FOR_MONTH_NAME ? 'initial' : 'short')}
          {isScrolling && `\n${formatMonth(bar.month, 'year')}`}
        </AppText>
      </Pressable>
    );
  }

  return (
    <View onLayout={onLayout}>
      <FlatList
        key={slotWidth}
        data={bars}
        keyExtractor={({ month }) => month}
        renderItem={renderBar}
        getItemLayout={(_bars, index) => ({ index, length: slotWidth, offset: slotWidth * index })}
        initialNumToRender={MAX_FITTED_MONTH_COUNT}
        initialScrollIndex={isScrolling ? Math.min(latestIndex, Math.floor(bars.length - SCROLLING_MONTH_COUNT)) : 0}
        scrollEnabled={isScrolling}
        showsHorizontalScrollIndicator={false}
        horizontal
        inverted
      />
      {selectedBar && (
        <AppText weight="semibold" aria-live="polite" className="mt-2 text-center">
          {describeMonth(selectedBar)}
        </AppText>
      )}
    </View>
  );
}
