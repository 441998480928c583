import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState } from 'react-native';

import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useDelayOverdueOrdersMutation } from '@/store/orderApi';

/** Marks overdue orders as delayed at the start and at each return to the foreground. */
export function useAutomaticDelay(): void {
  const { t } = useTranslation();
  const [delayOverdueOrders] = useDelayOverdueOrdersMutation();
  const delay = useAsyncAction(t('orders.delayFailed'), () => delayOverdueOrders().unwrap());
  const runDelay = useEffectEvent(delay.run);

  useEffect(() => {
    void runDelay();

    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') {
        void runDelay();
      }
    });
    return () => subscription.remove();
  }, []);
}
