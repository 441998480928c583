import { buildContact, buildDraft, buildLineItem } from '@/test/builders';

import { contactDetailsSchema } from '../contact';
import { getLineItemSchema } from '../lineItem';
import { numberingSchema } from '../numbering';
import { convertDraftToOrder, validateDraft } from '../orderDraft';
import { calculateOrderTotals } from '../totals';
import { findErrorCode } from '../validation';

describe('a line item', () => {
  it.each([
    ['descriptionRequired', { description: '  ' }],
    ['descriptionTooLong', { description: 'x'.repeat(2001) }],
    ['quantityNotPositive', { quantity: '0' }],
    ['quantityTooLarge', { quantity: '1000000.5' }],
    ['numberAmbiguous', { quantity: '1,250' }],
    ['numberRequired', { rate: '' }],
    ['numberInvalid', { rate: 'ten' }],
    ['numberNegative', { rate: '-1' }],
    ['numberTooLong', { rate: '1000000000000' }],
    ['numberTooLong', { rate: '0.123456789' }],
    ['percentOutOfRange', { taxPercent: '100.5' }],
    ['codeTooLong', { unit: 'x'.repeat(41) }],
  ])('is refused with %s', (expectedCode, overrides) => {
    expect(findErrorCode(getLineItemSchema('.'), buildLineItem(overrides))).toBe(expectedCode);
  });

  it('accepts the values at each limit', () => {
    const input = buildLineItem({ quantity: '1000000', rate: '0', taxPercent: '100' });

    expect(findErrorCode(getLineItemSchema('.'), input)).toBeUndefined();
  });
});

describe('a draft', () => {
  it.each([
    [{ vendorId: 'vendorRequired' }, { vendorId: null }],
    [{ number: 'orderNumberRequired' }, { number: ' ' }],
    [{ lineItems: 'lineItemRequired' }, { lineItems: [] }],
    [{ lineItems: 'tooManyLineItems' }, { lineItems: Array(1001).fill(buildLineItem()) }],
    [{ discountText: 'percentOutOfRange' }, { discountType: 'percent', discountText: '101' }],
    [{}, { discountType: 'amount', discountText: '101' }],
    [{ shippingText: 'numberInvalid' }, { shippingText: 'free' }],
    [{ terms: 'notesTooLong' }, { terms: 'x'.repeat(10_001) }],
  ])('has the errors %j', (expectedErrors, overrides) => {
    expect(validateDraft(buildDraft(overrides), '.')).toEqual(expectedErrors);
  });

  it.each(['.', ','])('accepts decimal commas in every field when decimalSep is %j', (decimalSep) => {
    const lineItem = getLineItemSchema(decimalSep).parse(
      buildLineItem({ quantity: '2,5', rate: '80', taxPercent: '7,5' }),
    );
    const draft = buildDraft({ lineItems: [lineItem], discountText: '2,5', shippingText: '4,90' });

    expect(calculateOrderTotals(convertDraftToOrder(draft, decimalSep)).total).toBe('214.9');
  });

  it('is never converted to an order with an invalid number as zero', () => {
    expect(() => convertDraftToOrder(buildDraft({ shippingText: 'free' }), '.')).toThrow('invalidFields=shippingText');
  });
});

describe('a contact', () => {
  it.each([
    ['nameRequired', { name: '' }],
    ['nameTooLong', { name: 'x'.repeat(201) }],
    ['emailInvalid', { email: 'sales at northbank' }],
    ['addressTooLong', { address: 'line\n'.repeat(11) }],
  ])('is refused with %s', (expectedCode, overrides) => {
    expect(findErrorCode(contactDetailsSchema, buildContact(overrides))).toBe(expectedCode);
  });
});

describe('the numbering', () => {
  it.each([
    ['numberNotPositiveInteger', { numberPrefix: 'PO-', nextNumber: '0' }],
    ['numberNotPositiveInteger', { numberPrefix: 'PO-', nextNumber: '1.5' }],
    ['orderNumberTooLong', { numberPrefix: 'x'.repeat(37), nextNumber: '1' }],
  ])('is refused with %s', (expectedCode, input) => {
    expect(findErrorCode(numberingSchema, input)).toBe(expectedCode);
  });
});
