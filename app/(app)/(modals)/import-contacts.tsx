import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ContactImport } from '@/components/spreadsheets/ContactImport';
import { StackScreen } from '@/components/ui/StackScreen';

export default function ImportContactsScreen(): ReactElement {
  const { t } = useTranslation();
  const params = useLocalSearchParams<{ kind: string }>();
  const kind = params.kind === 'recipient' ? 'recipient' : 'vendor';

  return (
    <StackScreen title={t(`spreadsheets.contacts.${kind}.title`)} isModal>
      <ContactImport kind={kind} />
    </StackScreen>
  );
}
