/** Dials the first number in `phone`, without an extension and without the "(0)" of an international number. */
export function createPhoneUrl(phone: string): string {
  const [firstNumber = ''] = /\+?[\d(][\d\s().\u2010-\u2015-]*/.exec(phone) ?? [];
  const internationalNumber = firstNumber.startsWith('+') ? firstNumber.replace('(0)', '') : firstNumber;

  return `tel:${internationalNumber.replace(/[^\d+]/g, '')}`;
}

export function createMailUrl(email: string): string {
  return `mailto:${email.split('@').map(encodeURIComponent).join('@')}`;
}
