import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ContactPickerSheet } from '@/components/contacts/ContactPickerSheet';
import { Avatar } from '@/components/ui/Avatar';
import { ListRow } from '@/components/ui/ListRow';
import { type Contact, type ContactKind, type ContactSnapshot, getContactCaption } from '@/domain/contact';
import { useDisclosure } from '@/hooks/useDisclosure';

import { useDraftContactSetter } from './useDraftContactSetter';

interface DraftContactRowProps {
  kind: ContactKind;
  snapshot: ContactSnapshot | null;
  /** Shown when a contact is chosen. */
  action?: ReactElement;
}

/** The draft's vendor or recipient. A tap opens the picker. */
export function DraftContactRow({ kind, snapshot, action }: DraftContactRowProps): ReactElement {
  const { t } = useTranslation();
  const setDraftContact = useDraftContactSetter();
  const picker = useDisclosure();

  function selectContact(contact: Contact): void {
    picker.close();
    void setDraftContact(contact);
  }

  function addContact(): void {
    picker.close();
    router.navigate({ pathname: '/contact-form', params: { kind, target: 'draft' } });
  }

  return (
    <>
      {snapshot ? (
        <ListRow
          leading={<Avatar name={snapshot.name} />}
          title={snapshot.name}
          subtitle={getContactCaption(snapshot, kind)}
          subtitleLineCount={1}
          action={action}
          onPress={picker.open}
        />
      ) : (
        <ListRow
          icon={kind === 'vendor' ? 'truck' : 'map-pin'}
          title={t(`contacts.${kind}.choose`)}
          subtitle={t(`editor.${kind}Hint`)}
          onPress={picker.open}
        />
      )}
      <ContactPickerSheet
        kind={kind}
        isOpen={picker.isOpen}
        onClose={picker.close}
        onSelect={selectContact}
        onAdd={addContact}
      />
    </>
  );
}
