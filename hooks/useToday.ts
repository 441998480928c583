import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import { useDependencies } from '@/contexts/DependenciesContext';
import { type CalendarDate, getLocalDate } from '@/domain/dates';

/** Also updates when the app returns to the foreground on a later day. */
export function useToday(): CalendarDate {
  const { clock } = useDependencies();
  return useSyncExternalStore(subscribeToAppState, () => getLocalDate(clock.getCurrentTime()));
}

function subscribeToAppState(listener: () => void): () => void {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}
