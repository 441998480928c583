import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { formatISO } from 'date-fns/formatISO';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';

/** `YYYY-MM-DD`, without a time zone. Compares correctly as a string. */
export type CalendarDate = string;
/** ISO 8601 in UTC, as `Date.toISOString` returns it. Compares correctly as a string. */
export type Timestamp = string;
/** ISO 8601 with the UTC offset at which it was recorded, so that its calendar date survives travel. */
export type ZonedTimestamp = string;

/** Both ends are included. */
export interface DateRange {
  startDate: CalendarDate;
  endDate: CalendarDate;
}

export const DATE_FORMATS = ['DD/MM/YYYY', 'MM/DD/YYYY', 'YYYY-MM-DD'] as const;
export type DateFormat = (typeof DATE_FORMATS)[number];

const DATE_PATTERNS: Record<DateFormat, string> = {
  'DD/MM/YYYY': 'dd/MM/yyyy',
  'MM/DD/YYYY': 'MM/dd/yyyy',
  'YYYY-MM-DD': 'yyyy-MM-dd',
};

/** Returns the date of `instant` in the device's current time zone. */
export function getLocalDate(instant: Date | Timestamp): CalendarDate {
  return formatISO(instant, { representation: 'date' });
}

/** Returns the date of `timestamp` in the time zone in which it was recorded. */
export function getRecordedDate(timestamp: ZonedTimestamp): CalendarDate {
  return timestamp.slice(0, 'YYYY-MM-DD'.length);
}

export function createZonedTimestamp(instant: Date): ZonedTimestamp {
  return formatISO(instant);
}

/** Returns the start of `date` in the device's current time zone. */
export function parseCalendarDate(date: CalendarDate): Date {
  return parseISO(date);
}

export function addCalendarDays(date: CalendarDate, dayCount: number): CalendarDate {
  return getLocalDate(addDays(parseCalendarDate(date), dayCount));
}

/** The result is negative when `endDate` is before `startDate`. */
export function countDaysBetween(startDate: CalendarDate, endDate: CalendarDate): number {
  return differenceInCalendarDays(parseCalendarDate(endDate), parseCalendarDate(startDate));
}

export function formatDate(date: CalendarDate, dateFormat: DateFormat): string {
  return lightFormat(parseCalendarDate(date), DATE_PATTERNS[dateFormat]);
}

export function formatDateTime(timestamp: Timestamp, dateFormat: DateFormat): string {
  return lightFormat(timestamp, `${DATE_PATTERNS[dateFormat]}, H:mm`);
}
