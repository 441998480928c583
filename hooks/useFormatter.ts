import { useMemo } from 'react';

import { useActiveBusiness } from '@/contexts/ActiveBusinessContext';
import { createFormatter, type Formatter } from '@/domain/formatter';

/** Formats numbers and dates as the active business writes them. */
export function useFormatter(): Formatter {
  const { business } = useActiveBusiness();
  return useMemo(() => createFormatter(business), [business]);
}
