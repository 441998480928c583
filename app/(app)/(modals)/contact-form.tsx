import { skipToken } from '@reduxjs/toolkit/query';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ContactForm } from '@/components/contacts/ContactForm';
import { useDraftContactSetter } from '@/components/order-editor/useDraftContactSetter';
import { FallbackScreen } from '@/components/ui/FallbackScreen';
import { StackScreen } from '@/components/ui/StackScreen';
import { useGetContactQuery } from '@/store/contactApi';

export default function ContactFormScreen(): ReactElement {
  const { t } = useTranslation();
  const params = useLocalSearchParams<{ kind: string; contactId?: string; target?: 'draft' }>();
  const query = useGetContactQuery(params.contactId ?? skipToken);
  const setDraftContact = useDraftContactSetter();

  const kind = params.kind === 'recipient' ? 'recipient' : 'vendor';
  const title = params.contactId ? t(`contacts.${kind}.editTitle`) : t(`contacts.${kind}.newTitle`);

  if (params.contactId && !query.data) {
    return <FallbackScreen title={title} query={query} isModal />;
  }

  return (
    <StackScreen title={title} isModal>
      <ContactForm
        kind={kind}
        contact={query.data ?? undefined}
        onSave={params.target === 'draft' ? setDraftContact : undefined}
      />
    </StackScreen>
  );
}
