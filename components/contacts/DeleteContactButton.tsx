import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { TextButton } from '@/components/ui/TextButton';
import type { Contact } from '@/domain/contact';
import { useDeleteAction } from '@/hooks/useDeleteAction';
import { useDeleteContactMutation } from '@/store/contactApi';

interface DeleteContactButtonProps {
  contact: Contact;
  onBeforeClose: () => void;
}

export function DeleteContactButton({ contact, onBeforeClose }: DeleteContactButtonProps): ReactElement {
  const { t } = useTranslation();
  const [deleteContact] = useDeleteContactMutation();
  const deletion = useDeleteAction();

  function requestDeletion(): Promise<void> {
    return deletion.run({
      name: contact.name,
      consequences: t(`contacts.${contact.kind}.deleteMessage`),
      deleteRecord: () => deleteContact(contact.id).unwrap(),
      onDeleted() {
        onBeforeClose();
        // The screen beneath may be the deleted vendor's page.
        router.dismissAll();
      },
    });
  }

  return (
    <TextButton label={t(`contacts.${contact.kind}.delete`)} icon="trash-2" isDestructive onPress={requestDeletion} />
  );
}
