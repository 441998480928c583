import { z } from 'zod';

import { LIMITS } from './limits';
import { ERROR_CODES } from './validation';

const SEQUENCE_DIGIT_COUNT = 4;

export const numberingSchema = z
  .object({
    numberPrefix: z.string().transform((prefix) => prefix.trimStart()),
    nextNumber: z
      .string()
      .trim()
      .regex(/^0*[1-9]\d*$/, ERROR_CODES.numberNotPositiveInteger)
      .max(LIMITS.integerDigitCount, ERROR_CODES.numberTooLong)
      .transform(Number),
  })
  .refine(({ numberPrefix, nextNumber }) => formatOrderNumber(numberPrefix, nextNumber).length <= LIMITS.codeLength, {
    path: ['numberPrefix'],
    message: ERROR_CODES.orderNumberTooLong,
  });

export function formatOrderNumber(prefix: string, sequenceNumber: number): string {
  return `${prefix}${String(sequenceNumber).padStart(SEQUENCE_DIGIT_COUNT, '0')}`;
}
