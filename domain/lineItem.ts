import { weakMapMemoize } from 'reselect';
import { z } from 'zod';

import type { DecimalString } from './decimal';
import { formatDecimalInput } from './decimalInput';
import { LIMITS } from './limits';
import type { DecimalSeparator } from './numberFormat';
import { createIdentityKey } from './textKeys';
import {
  amountSchema,
  codeSchema,
  createDecimalInputSchema,
  ERROR_CODES,
  percentSchema,
  quantitySchema,
} from './validation';

export interface LineItemDetails {
  description: string;
  quantity: DecimalString;
  unit: string;
  rate: DecimalString;
  taxPercent: DecimalString;
}

export interface LineItem extends LineItemDetails {
  id: string;
}

/** The fields of a line item as typed. */
export type LineItemInput = Record<keyof LineItemDetails, string>;

/** Parses a `LineItemInput` to `LineItemDetails`. */
export const getLineItemSchema = weakMapMemoize((decimalSep: DecimalSeparator) =>
  z.object({
    description: z
      .string()
      .trim()
      .min(1, ERROR_CODES.descriptionRequired)
      .max(LIMITS.descriptionLength, ERROR_CODES.descriptionTooLong),
    quantity: createDecimalInputSchema(quantitySchema, decimalSep),
    unit: codeSchema,
    rate: createDecimalInputSchema(amountSchema, decimalSep),
    taxPercent: createDecimalInputSchema(percentSchema, decimalSep, '0'),
  }),
);

export function formatLineItemInput(lineItem: LineItemDetails, decimalSep: DecimalSeparator): LineItemInput {
  return {
    description: lineItem.description,
    quantity: formatDecimalInput(lineItem.quantity, decimalSep),
    unit: lineItem.unit,
    rate: formatDecimalInput(lineItem.rate, decimalSep),
    taxPercent: formatDecimalInput(lineItem.taxPercent, decimalSep),
  };
}

/** Identifies the same item across orders, by its description and unit. */
export function createItemKey({ description, unit }: Pick<LineItemDetails, 'description' | 'unit'>): string {
  return `${createIdentityKey(description)}\n${createIdentityKey(unit)}`;
}
