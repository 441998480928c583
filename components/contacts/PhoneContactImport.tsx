import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { PermissionNotice } from '@/components/ui/PermissionNotice';
import { useDependencies } from '@/contexts/DependenciesContext';
import type { ContactSnapshot } from '@/domain/contact';
import { useAsyncAction } from '@/hooks/useAsyncAction';

export function PhoneContactImport({ onImport }: { onImport: (details: ContactSnapshot) => void }): ReactElement {
  const { t } = useTranslation();
  const { contactPicker } = useDependencies();
  const [isPermissionDenied, setIsPermissionDenied] = useState(false);

  const pick = useAsyncAction(t('contacts.importFailed'), async () => {
    const result = await contactPicker.pickContact();
    setIsPermissionDenied(result.status === 'denied');
    if (result.status === 'picked') {
      onImport(result.value);
    }
  });

  return (
    <>
      <Button
        label={t('contacts.importFromPhone')}
        icon="smartphone"
        variant="outline"
        isLoading={pick.isRunning}
        onPress={pick.run}
      />
      {isPermissionDenied && (
        <PermissionNotice message={t('contacts.importDenied')} onSettingsOpened={() => setIsPermissionDenied(false)} />
      )}
    </>
  );
}
