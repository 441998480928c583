import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { GroupedList } from '@/components/ui/GroupedList';
import { SearchField } from '@/components/ui/SearchField';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { TextButton } from '@/components/ui/TextButton';
import { TAB_BAR_CLEARANCE } from '@/constants/designTokens';
import { type Contact, CONTACT_KINDS, type ContactKind } from '@/domain/contact';

import { ContactRow } from './ContactRow';
import { useContactSearch } from './useContactSearch';

export function ContactBrowser(): ReactElement {
  const { t } = useTranslation();
  const [kind, setKind] = useState<ContactKind>('vendor');
  const kindOptions = CONTACT_KINDS.map((value) => ({ value, label: t(`contacts.${value}.plural`) }));

  return (
    <>
      <View className="px-5 pt-4">
        <SegmentedControl options={kindOptions} selectedValue={kind} onSelect={setKind} />
      </View>
      <ContactList key={kind} kind={kind} />
    </>
  );
}

function ContactList({ kind }: { kind: ContactKind }): ReactElement {
  const { t } = useTranslation();
  const { contacts, emptyState, searchFieldProps } = useContactSearch(kind);

  return (
    <>
      <View className="flex-row gap-2 px-5 pb-1 pt-3">
        <SearchField {...searchFieldProps} className="flex-1" />
        <Button
          label={t('common.add')}
          icon="user-plus"
          isCompact
          onPress={() => router.navigate({ pathname: '/contact-form', params: { kind } })}
        />
      </View>
      <GroupedList
        items={contacts}
        keyExtractor={(contact) => contact.id}
        renderRow={(contact) => <ContactRow contact={contact} onPress={() => openContact(contact)} />}
        ListHeaderComponent={
          <TextButton
            label={t('spreadsheets.contacts.entry')}
            icon="file-plus"
            onPress={() => router.navigate({ pathname: '/import-contacts', params: { kind } })}
            className="mb-1 self-start px-0.5"
          />
        }
        ListEmptyComponent={emptyState}
        paddingBottom={TAB_BAR_CLEARANCE}
      />
    </>
  );
}

function openContact({ id, kind }: Contact): void {
  router.navigate(
    kind === 'vendor' ? `/vendors/${id}` : { pathname: '/contact-form', params: { kind, contactId: id } },
  );
}
