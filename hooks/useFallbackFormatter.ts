import { use, useMemo } from 'react';

import { ActiveBusinessContext } from '@/contexts/ActiveBusinessContext';
import { useDependencies } from '@/contexts/DependenciesContext';
import { createFormatter, type Formatter } from '@/domain/formatter';
import { createDefaultBusinessDetails } from '@/domain/localeDefaults';

/** Like `useFormatter`, but falls back to the device's formats on the first run, when no business is active. */
export function useFallbackFormatter(): Formatter {
  const { getLocale } = useDependencies();
  const business = use(ActiveBusinessContext)?.business;

  return useMemo(() => createFormatter(business ?? createDefaultBusinessDetails(getLocale())), [business, getLocale]);
}
