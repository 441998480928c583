import { createContext } from 'react';

import type { ValidatedField } from '@/domain/orderDraft';

/** A new object for each failed save, so that the same field can be requested again. */
export interface FieldFocusRequest {
  field: ValidatedField;
}

/** The first invalid field after a failed save, which the form brings into view. */
export const FieldFocusContext = createContext<FieldFocusRequest | null>(null);
