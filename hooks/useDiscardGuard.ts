import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { useConfirmation } from '@/contexts/ConfirmationContext';

export interface DiscardGuard {
  /** Lets the screen close without a question. Call it after saving and before navigating. */
  disableGuard: () => void;
}

/** Asks before the close button, Android back or swipe-back closes a screen that has unsaved changes. */
export function useDiscardGuard(hasUnsavedChanges: boolean, onDiscard?: () => Promise<unknown>): DiscardGuard {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const requestConfirmation = useConfirmation();
  const isDisabledRef = useRef(false);

  usePreventRemove(hasUnsavedChanges, async ({ data }) => {
    if (isDisabledRef.current) {
      navigation.dispatch(data.action);
      return;
    }

    const answer = await requestConfirmation({
      icon: 'edit-2',
      title: t('common.discard.title'),
      message: t('common.discard.message'),
      confirmLabel: t('common.discard.confirm'),
      declineLabel: t('common.discard.decline'),
      isDestructive: true,
    });
    if (answer === 'confirmed') {
      await onDiscard?.();
      navigation.dispatch(data.action);
    }
  });

  return {
    disableGuard: () => {
      isDisabledRef.current = true;
    },
  };
}
