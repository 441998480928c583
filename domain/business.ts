import { z } from 'zod';

import { DATE_FORMATS, type Timestamp } from './dates';
import { CURRENCY_FORMATS, DECIMAL_SEPARATORS } from './numberFormat';
import type { Settings } from './settings';
import { addressSchema, emailSchema, nameSchema, shortTextSchema } from './validation';

export const businessDetailsSchema = z.object({
  name: nameSchema,
  address: addressSchema,
  phone: shortTextSchema,
  email: emailSchema,
  taxId: shortTextSchema,
  logoUri: z.string().nullable(),
  currency: z.string(),
  currencyFormat: z.enum(CURRENCY_FORMATS),
  decimalSep: z.enum(DECIMAL_SEPARATORS),
  dateFormat: z.enum(DATE_FORMATS),
});
export type BusinessDetails = z.infer<typeof businessDetailsSchema>;

export interface Business extends BusinessDetails {
  id: string;
  createdAt: Timestamp;
}

export interface BusinessProfile {
  business: Business;
  settings: Settings;
}
