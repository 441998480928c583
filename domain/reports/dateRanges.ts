import { eachMonthOfInterval } from 'date-fns/eachMonthOfInterval';
import { endOfMonth } from 'date-fns/endOfMonth';
import { endOfYear } from 'date-fns/endOfYear';
import { format } from 'date-fns/format';
import { startOfMonth } from 'date-fns/startOfMonth';
import { startOfYear } from 'date-fns/startOfYear';
import { subMonths } from 'date-fns/subMonths';

import { type CalendarDate, type DateRange, getLocalDate, parseCalendarDate } from '../dates';

/** `YYYY-MM` */
export type Month = string;

export type RangePreset = 'thisMonth' | 'lastMonth' | 'lastThreeMonths' | 'thisYear';

const MONTH_PATTERNS = { full: 'MMMM yyyy', short: 'MMM', initial: 'MMMMM', year: 'yyyy' };

export function getPresetRange(preset: RangePreset, today: CalendarDate): DateRange {
  const date = parseCalendarDate(today);

  switch (preset) {
    case 'thisMonth':
      return createMonthRange(date, date);
    case 'lastMonth':
      return createMonthRange(subMonths(date, 1), subMonths(date, 1));
    case 'lastThreeMonths':
      return createMonthRange(subMonths(date, 2), date);
    case 'thisYear':
      return createMonthRange(startOfYear(date), endOfYear(date));
  }
}

export function getMonth(date: CalendarDate): Month {
  return date.slice(0, 'YYYY-MM'.length);
}

export function listMonths({ startDate, endDate }: DateRange): Month[] {
  const monthStarts = eachMonthOfInterval({ start: parseCalendarDate(startDate), end: parseCalendarDate(endDate) });
  return monthStarts.map((monthStart) => getMonth(getLocalDate(monthStart)));
}

export function formatMonth(month: Month, style: keyof typeof MONTH_PATTERNS): string {
  return format(parseCalendarDate(`${month}-01`), MONTH_PATTERNS[style]);
}

function createMonthRange(firstMonth: Date, lastMonth: Date): DateRange {
  return { startDate: getLocalDate(startOfMonth(firstMonth)), endDate: getLocalDate(endOfMonth(lastMonth)) };
}
