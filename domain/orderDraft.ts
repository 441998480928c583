import { weakMapMemoize } from 'reselect';
import { z } from 'zod';

import type { BusinessProfile } from './business';
import type { CalendarDate } from './dates';
import { formatDecimalInput } from './decimalInput';
import { LIMITS } from './limits';
import type { DecimalSeparator } from './numberFormat';
import type { OrderDetails, PrintableOrder } from './order';
import {
  amountSchema,
  codeSchema,
  createDecimalInputSchema,
  ERROR_CODES,
  findErrorCode,
  notesSchema,
  percentSchema,
} from './validation';

/** An order in the editor. The discount and the shipping cost are text as typed, which may be invalid. */
export interface OrderDraft
  extends
    Pick<OrderDetails, 'id' | 'businessId'>,
    Omit<PrintableOrder, 'discountType' | 'discountValue' | 'shippingCost'> {
  isNew: boolean;
  vendorId: string | null;
  discountType: 'percent' | 'amount';
  discountText: string;
  shippingText: string;
}

/** In the order in which the editor shows them. */
export const VALIDATED_FIELDS = [
  'vendorId',
  'number',
  'lineItems',
  'discountText',
  'shippingText',
  'notes',
  'terms',
] as const;
export type ValidatedField = (typeof VALIDATED_FIELDS)[number];

/** The `ValidationErrorCode` of each invalid field. */
export type DraftErrors = Partial<Record<ValidatedField, string>>;

export function createEmptyDraft(
  { business, settings }: BusinessProfile,
  fields: { id: string; number: string; orderDate: CalendarDate },
): OrderDraft {
  return {
    ...fields,
    businessId: business.id,
    isNew: true,
    expectedDate: null,
    vendorId: null,
    vendorSnapshot: null,
    recipientSnapshot: null,
    currency: business.currency,
    templateId: settings.defaultTemplateId,
    lineItems: [],
    discountType: 'percent',
    discountText: '',
    shippingText: '',
    notes: '',
    terms: settings.defaultTerms,
    signatureUri: null,
    attachments: [],
  };
}

export function convertOrderToDraft(order: OrderDetails, decimalSep: DecimalSeparator): OrderDraft {
  const formatUnlessZero = (value: string): string => (value === '0' ? '' : formatDecimalInput(value, decimalSep));

  return {
    ...pickCommonFields(order),
    id: order.id,
    businessId: order.businessId,
    isNew: false,
    vendorId: order.vendorId,
    discountType: order.discountType === 'amount' ? 'amount' : 'percent',
    discountText: formatUnlessZero(order.discountValue),
    shippingText: formatUnlessZero(order.shippingCost),
  };
}

/** For the preview and the running total. An invalid discount or shipping cost is left out while its field shows the error. */
export function convertDraftToPrintableOrder(draft: OrderDraft, decimalSep: DecimalSeparator): PrintableOrder {
  const { discountText, shippingText } = getFieldSchemas(draft.discountType, decimalSep);
  const discountValue = discountText.safeParse(draft.discountText).data ?? '0';

  return {
    ...pickCommonFields(draft),
    discountType: discountValue === '0' ? 'none' : draft.discountType,
    discountValue,
    shippingCost: shippingText.safeParse(draft.shippingText).data ?? '0',
  };
}

/** Throws when `validateDraft` reports an error. */
export function convertDraftToOrder(draft: OrderDraft, decimalSep: DecimalSeparator): OrderDetails {
  const { id, businessId, vendorId, vendorSnapshot } = draft;
  const invalidFields = Object.keys(validateDraft(draft, decimalSep));
  if (!vendorId || !vendorSnapshot || invalidFields.length > 0) {
    throw new Error(`Draft is invalid: id=${id}, invalidFields=${invalidFields.join()}`);
  }

  return { ...convertDraftToPrintableOrder(draft, decimalSep), id, businessId, vendorId, vendorSnapshot };
}

export function validateDraft(draft: OrderDraft, decimalSep: DecimalSeparator): DraftErrors {
  const schemas = getFieldSchemas(draft.discountType, decimalSep);
  const errors: DraftErrors = {};

  for (const field of VALIDATED_FIELDS) {
    const errorCode = findErrorCode(schemas[field], draft[field]);
    if (errorCode) {
      errors[field] = errorCode;
    }
  }
  return errors;
}

/** Memoized, because the editor validates at each keystroke and building a schema costs more than using it. */
const getFieldSchemas = weakMapMemoize((discountType: OrderDraft['discountType'], decimalSep: DecimalSeparator) => ({
  vendorId: z.string(ERROR_CODES.vendorRequired),
  number: codeSchema.min(1, ERROR_CODES.orderNumberRequired),
  lineItems: z
    .array(z.unknown())
    .min(1, ERROR_CODES.lineItemRequired)
    .max(LIMITS.lineItemCount, ERROR_CODES.tooManyLineItems),
  discountText: createDecimalInputSchema(discountType === 'percent' ? percentSchema : amountSchema, decimalSep, '0'),
  shippingText: createDecimalInputSchema(amountSchema, decimalSep, '0'),
  notes: notesSchema,
  terms: notesSchema,
}));

function pickCommonFields(
  source: OrderDraft | OrderDetails,
): Omit<PrintableOrder, 'discountType' | 'discountValue' | 'shippingCost'> {
  return {
    number: source.number.trim(),
    orderDate: source.orderDate,
    expectedDate: source.expectedDate,
    vendorSnapshot: source.vendorSnapshot,
    recipientSnapshot: source.recipientSnapshot,
    currency: source.currency,
    templateId: source.templateId,
    lineItems: source.lineItems,
    notes: source.notes.trim(),
    terms: source.terms.trim(),
    signatureUri: source.signatureUri,
    attachments: source.attachments,
  };
}
