import type { CurrencyCode } from './currencies';
import { type CalendarDate, type DateFormat, formatDate, formatDateTime, type Timestamp } from './dates';
import type { DecimalString } from './decimal';
import {
  formatAmount,
  formatCompactAmount,
  formatNumber,
  formatPercent,
  formatQuantity,
  formatRate,
  type NumberFormat,
} from './numberFormat';

/** The formatting functions, bound to the formats of one business. */
export interface Formatter {
  formatAmount: (amount: DecimalString, currency: CurrencyCode) => string;
  formatCompactAmount: (amount: DecimalString, currency: CurrencyCode) => string;
  formatRate: (rate: DecimalString, currency: CurrencyCode) => string;
  formatNumber: (value: DecimalString | number) => string;
  formatQuantity: (quantity: DecimalString, unit: string) => string;
  formatPercent: (percent: DecimalString | number) => string;
  formatDate: (date: CalendarDate) => string;
  formatDateTime: (timestamp: Timestamp) => string;
}

export function createFormatter(format: NumberFormat & { dateFormat: DateFormat }): Formatter {
  return {
    formatAmount: (amount, currency) => formatAmount(amount, currency, format),
    formatCompactAmount: (amount, currency) => formatCompactAmount(amount, currency, format),
    formatRate: (rate, currency) => formatRate(rate, currency, format),
    formatNumber: (value) => formatNumber(value, format.decimalSep),
    formatQuantity: (quantity, unit) => formatQuantity(quantity, unit, format.decimalSep),
    formatPercent: (percent) => formatPercent(percent, format.decimalSep),
    formatDate: (date) => formatDate(date, format.dateFormat),
    formatDateTime: (timestamp) => formatDateTime(timestamp, format.dateFormat),
  };
}
