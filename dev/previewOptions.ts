import type { DeviceLocale } from '@/domain/localeDefaults';

const query = new URLSearchParams(location.search);

/** Read once, because navigation drops the query. docs/development.md lists the values. */
export const PREVIEW_OPTIONS = {
  dataSetName: query.get('data'),
  orderCount: Number(query.get('orders') ?? 1000),
  lineCount: Number(query.get('lines') ?? 8),
  conditionNames: query.getAll('condition'),
};

const startDate = query.get('date');
const clockOffsetMs = startDate ? new Date(`${startDate}T09:41`).getTime() - Date.now() : 0;

export function getPreviewTime(): Date {
  return new Date(Date.now() + clockOffsetMs);
}

/** A browser does not report a currency. */
export function getPreviewLocale(): DeviceLocale {
  const languageTag = navigator.language;

  return {
    languageTag,
    regionCode: new Intl.Locale(languageTag).maximize().region ?? null,
    currencyCode: null,
    decimalSeparator: (1.5).toLocaleString(languageTag).charAt(1),
  };
}
