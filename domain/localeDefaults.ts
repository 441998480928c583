import type { BusinessDetails } from './business';
import { isCurrencyCode } from './currencies';
import type { DateFormat } from './dates';
import type { PaperSize } from './settings';

export interface DeviceLocale {
  languageTag: string;
  regionCode: string | null;
  currencyCode: string | null;
  decimalSeparator: string | null;
}

const FALLBACK_CURRENCY = 'USD';
const LETTER_PAPER_REGIONS = ['BZ', 'CA', 'CL', 'CO', 'CR', 'GT', 'MX', 'NI', 'PA', 'PH', 'PR', 'SV', 'US', 'VE'];
const MONTH_FIRST_REGIONS = ['PA', 'PH', 'PR', 'US'];
const YEAR_FIRST_REGIONS = ['CA', 'CN', 'HU', 'JP', 'KR', 'LT', 'MN', 'SE', 'TW', 'ZA'];

export function createDefaultBusinessDetails(locale: DeviceLocale): BusinessDetails {
  const currency = locale.currencyCode && isCurrencyCode(locale.currencyCode) ? locale.currencyCode : FALLBACK_CURRENCY;
  const sampleAmount = new Intl.NumberFormat(locale.languageTag, { style: 'currency', currency }).format(1);

  return {
    name: '',
    address: '',
    phone: '',
    email: '',
    taxId: '',
    logoUri: null,
    currency,
    currencyFormat: sampleAmount.startsWith('1') ? 'symbol_after' : 'symbol_before',
    decimalSep: locale.decimalSeparator === ',' ? ',' : '.',
    dateFormat: getDefaultDateFormat(locale.regionCode ?? ''),
  };
}

export function getDefaultPaperSize(locale: DeviceLocale): PaperSize {
  return LETTER_PAPER_REGIONS.includes(locale.regionCode ?? '') ? 'letter' : 'a4';
}

function getDefaultDateFormat(regionCode: string): DateFormat {
  if (MONTH_FIRST_REGIONS.includes(regionCode)) {
    return 'MM/DD/YYYY';
  }
  return YEAR_FIRST_REGIONS.includes(regionCode) ? 'YYYY-MM-DD' : 'DD/MM/YYYY';
}
