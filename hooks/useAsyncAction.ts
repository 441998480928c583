import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useConfirmation } from '@/contexts/ConfirmationContext';
import { isStorageFullError } from '@/services/isStorageFullError';

export interface AsyncAction<Args extends unknown[] = []> {
  run: (...args: Args) => Promise<void>;
  isRunning: boolean;
}

/** Tracks the progress of `action`, ignores calls while it runs, and shows a failure under `failureTitle`. */
export function useAsyncAction<Args extends unknown[]>(
  failureTitle: string,
  action: (...args: Args) => Promise<unknown>,
): AsyncAction<Args> {
  const { t } = useTranslation();
  const requestConfirmation = useConfirmation();
  const [isRunning, setIsRunning] = useState(false);
  // A second tap can arrive before the state update renders.
  const isRunningRef = useRef(false);

  async function runAction(...args: Args): Promise<void> {
    if (isRunningRef.current) {
      return;
    }

    isRunningRef.current = true;
    setIsRunning(true);
    try {
      await action(...args);
    } catch (error) {
      void requestConfirmation({
        icon: 'alert-triangle',
        title: failureTitle,
        message: isStorageFullError(error) ? t('errors.storageFull') : t('errors.unexpected'),
        confirmLabel: t('common.ok'),
      });
    } finally {
      isRunningRef.current = false;
      setIsRunning(false);
    }
  }

  return { run: runAction, isRunning };
}
