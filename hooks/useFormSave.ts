import type { FieldValues, UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useToast } from '@/contexts/ToastContext';

import { type AsyncAction, useAsyncAction } from './useAsyncAction';
import { type DiscardGuard, useDiscardGuard } from './useDiscardGuard';

interface FormSaveOptions<Output> {
  saveValues: (values: Output) => Promise<unknown>;
  successMessage: string;
  onSaved?: () => void;
}

/** Guards the form's unsaved changes, and returns the action that validates and saves it. */
export function useFormSave<Input extends FieldValues, Output>(
  form: UseFormReturn<Input, unknown, Output>,
  { saveValues, successMessage, onSaved }: FormSaveOptions<Output>,
): AsyncAction & DiscardGuard {
  const { t } = useTranslation();
  const showToast = useToast();
  const { disableGuard } = useDiscardGuard(form.formState.isDirty);

  const submitForm = form.handleSubmit(async (values) => {
    await saveValues(values);
    disableGuard();
    showToast(successMessage);
    onSaved?.();
  });

  const save = useAsyncAction(t('errors.saveFailed'), () => submitForm());
  return { ...save, disableGuard };
}
