import { LIGHT_COLORS } from '@/constants/designTokens';
import type { Report } from '@/domain/reports/report';

import { CHART_STATUSES, createDonutSlices } from '../charts/chartGeometry';
import { layoutColumns, layoutPath, layoutRectangle, positionBlock, stackBlocks } from '../layout/blocks';
import { layoutText } from '../layout/layoutText';
import type { Block } from '../page';
import type { ReportContext } from './ReportContext';

const RADIUS = 52;
const DONUT_SIZE = { width: 2 * RADIUS, height: 2 * RADIUS };
const SWATCH_SIZE = { width: 8, height: 8 };

export function layoutStatusChart(report: Report, context: ReportContext): Block {
  const heading = layoutText(context.labels.orderStatus, context.style.text.heading, context.width);
  return stackBlocks(
    [heading, layoutColumns([layoutDonut(report, context), layoutLegend(report, context)], 32, 'middle')],
    10,
  );
}

function layoutDonut({ statusCounts, orderCount }: Report, { formatter, style }: ReportContext): Block {
  const slices = createDonutSlices(statusCounts, RADIUS).map(({ status, pathData }) =>
    positionBlock(layoutPath(pathData, DONUT_SIZE, LIGHT_COLORS[`${status}Chart`]), RADIUS, RADIUS),
  );
  const count = layoutText(
    formatter.formatNumber(orderCount),
    { ...style.text.strong, fontSize: 15 },
    DONUT_SIZE.width,
    'center',
  );

  return { ...DONUT_SIZE, elements: [...slices, positionBlock(count, 0, RADIUS - count.height / 2)] };
}

function layoutLegend(
  { statusCounts, orderCount }: Report,
  { labels, formatter, style: { text } }: ReportContext,
): Block {
  const rows = CHART_STATUSES.map((status) => {
    const percent = Math.round((100 * statusCounts[status]) / orderCount);
    const cells = [
      layoutRectangle(SWATCH_SIZE, { fillColor: LIGHT_COLORS[`${status}Chart`], cornerRadius: SWATCH_SIZE.width / 2 }),
      layoutText(labels[status], text.body, 90),
      layoutText(formatter.formatNumber(statusCounts[status]), text.strong, 56, 'right'),
      layoutText(formatter.formatPercent(percent), text.muted, 40, 'right'),
    ];
    return layoutColumns(cells, 8, 'middle');
  });

  return stackBlocks(rows, 7);
}
