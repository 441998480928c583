import { createContext } from 'react';

import type { BusinessProfile } from '@/domain/business';

import { useRequiredContext } from './useRequiredContext';

/** Null on the first run, before a business exists. */
export const ActiveBusinessContext = createContext<BusinessProfile | null>(null);

export function useActiveBusiness(): BusinessProfile {
  return useRequiredContext(ActiveBusinessContext, 'ActiveBusinessContext');
}
