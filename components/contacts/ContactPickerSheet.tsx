import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { SearchField } from '@/components/ui/SearchField';
import { SheetList } from '@/components/ui/SheetList';
import { SheetModal, type SheetStateProps } from '@/components/ui/SheetModal';
import type { Contact, ContactKind } from '@/domain/contact';

import { ContactRow } from './ContactRow';
import { useContactSearch } from './useContactSearch';

interface ContactPickerSheetProps extends SheetStateProps {
  kind: ContactKind;
  onSelect: (contact: Contact) => void;
  onAdd: () => void;
}

export function ContactPickerSheet(props: ContactPickerSheetProps): ReactElement {
  return (
    <SheetModal isOpen={props.isOpen} onClose={props.onClose} size="full">
      <ContactOptions {...props} />
    </SheetModal>
  );
}

function ContactOptions({ kind, onSelect, onAdd }: ContactPickerSheetProps): ReactElement {
  const { t } = useTranslation();
  const { contacts, emptyState, searchFieldProps } = useContactSearch(kind);

  return (
    <SheetList
      title={t(`contacts.${kind}.plural`)}
      header={
        <>
          <SearchField {...searchFieldProps} />
          <Button label={t(`contacts.${kind}.add`)} icon="plus" variant="outline" onPress={onAdd} />
        </>
      }
      items={contacts}
      getKey={(contact) => contact.id}
      renderRow={(contact) => <ContactRow contact={contact} onPress={() => onSelect(contact)} />}
      emptyState={emptyState}
    />
  );
}
