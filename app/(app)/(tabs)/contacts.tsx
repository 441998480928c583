import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ContactBrowser } from '@/components/contacts/ContactBrowser';
import { TabScreen } from '@/components/shell/TabScreen';

export default function ContactsScreen(): ReactElement {
  const { t } = useTranslation();

  return (
    <TabScreen title={t('contacts.title')}>
      <ContactBrowser />
    </TabScreen>
  );
}
