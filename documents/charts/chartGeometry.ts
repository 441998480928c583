import { arc, pie } from 'd3-shape';

import { calculateFraction, type DecimalString } from '@/domain/decimal';
import type { OrderStatus } from '@/domain/order';
import type { StatusCounts } from '@/domain/orderSummary';

import type { Size } from '../page';

/** The order of the donut's slices and of its legend. */
export const CHART_STATUSES: OrderStatus[] = ['completed', 'pending', 'delayed', 'canceled'];

const DONUT_HOLE_RATIO = 0.68;
const DONUT_GAP_RADIANS = 0.035;
const BAR_WIDTH_RATIO = 0.72;
const MAX_BAR_WIDTH = 76;
const MAX_BAR_RADIUS = 10;
/** Keeps the bar of a month without spend visible. */
const MIN_BAR_HEIGHT = 2;

/** Returns a path, centered on the origin, for each status that has orders. */
export function createDonutSlices(
  statusCounts: StatusCounts,
  radius: number,
): { status: OrderStatus; pathData: string }[] {
  const statuses = CHART_STATUSES.filter((status) => statusCounts[status] > 0);
  const calculateAngles = pie<OrderStatus>()
    .sort(null)
    .padAngle(DONUT_GAP_RADIANS)
    .value((status) => statusCounts[status]);

  return calculateAngles(statuses).map((angles) => ({
    status: angles.data,
    pathData: arc()({ ...angles, innerRadius: radius * DONUT_HOLE_RATIO, outerRadius: radius }) ?? '',
  }));
}

/** Returns a bar with a rounded top, centered at the bottom of `slot`, and the y coordinate of its top. */
export function createBar(fraction: number, slot: Size): { pathData: string; top: number } {
  const width = Math.min(slot.width * BAR_WIDTH_RATIO, MAX_BAR_WIDTH);
  const height = Math.max(slot.height * fraction, MIN_BAR_HEIGHT);
  const radius = Math.min(MAX_BAR_RADIUS, width / 4, height);
  const left = (slot.width - width) / 2;
  const right = left + width;
  const top = slot.height - height;

  const commands = [
    `M${left} ${slot.height}`,
    `V${top + radius}`,
    `Q${left} ${top} ${left + radius} ${top}`,
    `H${right - radius}`,
    `Q${right} ${top} ${right} ${top + radius}`,
    `V${slot.height}Z`,
  ];
  return { pathData: commands.join(''), top };
}

/** Adds to each entry its value as a fraction of the largest value. */
export function addBarFractions<Entry>(
  entries: Entry[],
  getValue: (entry: Entry) => DecimalString,
): (Entry & { fraction: number })[] {
  const maxValue = String(Math.max(...entries.map((entry) => Number(getValue(entry)))));
  return entries.map((entry) => ({ ...entry, fraction: calculateFraction(getValue(entry), maxValue) }));
}
