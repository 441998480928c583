import { formatMonth, type Month } from '@/domain/reports/dateRanges';
import type { CurrencyReport } from '@/domain/reports/report';

import { addBarFractions, createBar } from '../charts/chartGeometry';
import { DOCUMENT_COLORS } from '../documentColors';
import type { ReportContext } from './ReportContext';
import { layoutColumns, layoutPath, layoutRule, positionBlock, stackBlocks } from '../layout/blocks';
import { layoutText } from '../layout/layoutText';
import { type Block, BORDER_WIDTH } from '../page';
import { measureText } from '../text/measureText';

const PLOT_HEIGHT = 96;
const VALUE_LABEL_HEIGHT = 13;
const MAX_AXIS_LABEL_COUNT = 20;

export function layoutMonthlyChart({ months, currency }: CurrencyReport, context: ReportContext): Block {
  const { formatter, style, width } = context;
  const slot = { width: width / months.length, height: PLOT_HEIGHT };
  const entries = addBarFractions(months, (month) => month.spend).map(({ fraction, spend }) => ({
    fraction,
    valueText: formatter.formatCompactAmount(spend, currency),
  }));
  const hasValueLabels = entries.every(({ valueText }) => measureText(valueText, style.text.footnote) < slot.width);

  const columns = entries.map(({ fraction, valueText }) => {
    const { pathData, top } = createBar(fraction, slot);
    const bar = layoutPath(pathData, slot, DOCUMENT_COLORS.accent);
    const label = layoutText(hasValueLabels ? valueText : '', style.text.footnote, slot.width, 'center');
    const elements = [positionBlock(bar, 0, VALUE_LABEL_HEIGHT), positionBlock(label, 0, top)];
    return { width: slot.width, height: PLOT_HEIGHT + VALUE_LABEL_HEIGHT, elements };
  });

  const plot = stackBlocks([layoutColumns(columns), layoutRule(width, BORDER_WIDTH, DOCUMENT_COLORS.border)]);
  return stackBlocks(
    [
      plot,
      layoutAxisLabels(
        months.map(({ month }) => month),
        context,
      ),
    ],
    3,
  );
}

/** In a long range, a label starts at its month's bar and spans the unlabeled months after it. */
function layoutAxisLabels(months: Month[], { style, width }: ReportContext): Block {
  const step = Math.ceil(months.length / MAX_AXIS_LABEL_COUNT);
  const labelWidth = (width / months.length) * step;

  const labels = months
    .filter((_month, index) => index % step === 0 && index + step <= months.length)
    .map((month) => `${formatMonth(month, 'short')}\n${formatMonth(month, 'year')}`);
  return layoutColumns(
    labels.map((label) => layoutText(label, style.text.footnote, labelWidth, step === 1 ? 'center' : 'left')),
  );
}
