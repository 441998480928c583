/** The slash in 030/555 0119 follows an area code. A later slash starts a second number. */
const AREA_CODE_SLASH_PATTERN = /^((?:\+\d{1,3} )?\d{1,5}) ?\//;
const NUMBER_PATTERN = /\+?[\d(][\d\s().\u2010-\u2015-]*/;

/** Dials the first number in `phone`, without an extension and without the "(0)" of an international number. */
export function createPhoneUrl(phone: string): string {
  const [firstNumber = ''] = NUMBER_PATTERN.exec(phone.replace(AREA_CODE_SLASH_PATTERN, '$1').replace('(+', '+')) ?? [];
  const dialedNumber = firstNumber.startsWith('+') ? firstNumber.replace('(0)', '') : firstNumber;

  return `tel:${dialedNumber.replace(/[^\d+]/g, '')}`;
}

export function createMailUrl(email: string): string {
  return `mailto:${email.split('@').map(encodeURIComponent).join('@')}`;
}
