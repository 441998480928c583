import { useTranslation } from 'react-i18next';

import { useActiveBusiness } from '@/contexts/ActiveBusinessContext';
import { useDependencies } from '@/contexts/DependenciesContext';
import type { Settings } from '@/domain/settings';
import { type AsyncAction, useAsyncAction } from '@/hooks/useAsyncAction';
import { useUpdateSettingsMutation } from '@/store/businessApi';

/** Saves a setting of the active business at once, without a form. */
export function useSettingsUpdate(): AsyncAction<[changes: Partial<Settings>]> {
  const { t } = useTranslation();
  const { business } = useActiveBusiness();
  const { haptics } = useDependencies();
  const [updateSettings] = useUpdateSettingsMutation();

  return useAsyncAction(t('errors.saveFailed'), async (changes) => {
    await updateSettings({ ...changes, businessId: business.id }).unwrap();
    haptics.playSelection();
  });
}
