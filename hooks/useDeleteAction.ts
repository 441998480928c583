import { useTranslation } from 'react-i18next';

import { useConfirmation } from '@/contexts/ConfirmationContext';
import { useToast } from '@/contexts/ToastContext';

import { type AsyncAction, useAsyncAction } from './useAsyncAction';

interface Deletion {
  /** What is deleted, for the question and the toast. */
  name: string;
  consequences: string;
  deleteRecord: () => Promise<unknown>;
  onDeleted?: () => void;
}

/** Asks, deletes, and confirms with a toast. */
export function useDeleteAction(): AsyncAction<[deletion: Deletion]> {
  const { t } = useTranslation();
  const requestConfirmation = useConfirmation();
  const showToast = useToast();

  return useAsyncAction(t('errors.deleteFailed'), async ({ name, consequences, deleteRecord, onDeleted }) => {
    const answer = await requestConfirmation({
      icon: 'trash-2',
      title: t('common.deleteQuestion', { name }),
      message: consequences,
      confirmLabel: t('common.delete'),
      declineLabel: t('common.keep'),
      isDestructive: true,
    });
    if (answer !== 'confirmed') {
      return;
    }

    await deleteRecord();
    showToast(t('common.deleted', { name }));
    onDeleted?.();
  });
}
