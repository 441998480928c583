import type { ReactElement, ReactNode } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ActionBar } from '@/components/ui/ActionBar';
import { Button } from '@/components/ui/Button';
import { closeScreen } from '@/components/ui/closeScreen';
import { ScreenScrollView } from '@/components/ui/ScreenScrollView';
import { StackScreen } from '@/components/ui/StackScreen';
import { useActiveBusiness } from '@/contexts/ActiveBusinessContext';
import type { Settings } from '@/domain/settings';
import { useFormSave } from '@/hooks/useFormSave';
import { useUpdateSettingsMutation } from '@/store/businessApi';

interface SettingsFormScreenProps<Input extends FieldValues, Output> {
  title: string;
  form: UseFormReturn<Input, unknown, Output>;
  children: ReactNode;
}

/** A screen that saves the values of `form` as settings of the active business. */
export function SettingsFormScreen<Input extends FieldValues, Output extends Partial<Settings>>({
  title,
  form,
  children,
}: SettingsFormScreenProps<Input, Output>): ReactElement {
  const { t } = useTranslation();
  const { business } = useActiveBusiness();
  const [updateSettings] = useUpdateSettingsMutation();

  const save = useFormSave(form, {
    saveValues: (changes) => updateSettings({ ...changes, businessId: business.id }).unwrap(),
    successMessage: t('settings.saved'),
    onSaved: closeScreen,
  });

  return (
    <StackScreen title={title} isModal>
      <ScreenScrollView>{children}</ScreenScrollView>
      <ActionBar>
        <Button label={t('common.save')} isLoading={save.isRunning} onPress={save.run} className="grow" />
      </ActionBar>
    </StackScreen>
  );
}
