import { type ComponentProps, type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/EmptyState';
import { NoResultsState } from '@/components/ui/NoResultsState';
import { QueryFallback } from '@/components/ui/QueryFallback';
import type { SearchField } from '@/components/ui/SearchField';
import { useActiveBusiness } from '@/contexts/ActiveBusinessContext';
import type { ContactSummary } from '@/database/repositories/ContactRepository';
import type { ContactKind } from '@/domain/contact';
import { useListContactsQuery } from '@/store/contactApi';

interface ContactSearch {
  contacts: ContactSummary[];
  /** What to show while `contacts` is empty: loading, an error, no results or no contacts. */
  emptyState: ReactElement;
  searchFieldProps: ComponentProps<typeof SearchField>;
}

/** The searchable contact list that the Contacts tab and the editor's picker share. */
export function useContactSearch(kind: ContactKind): ContactSearch {
  const { t } = useTranslation();
  const { business } = useActiveBusiness();
  const [searchText, setSearchText] = useState('');
  const query = useListContactsQuery({ businessId: business.id, kind, searchText });

  function renderEmptyState(): ReactElement {
    if (!query.currentData) {
      return <QueryFallback query={query} />;
    }
    if (searchText !== '') {
      return <NoResultsState />;
    }
    return (
      <EmptyState
        graphic={kind === 'vendor' ? 'truck' : 'map-pin'}
        title={t(`contacts.${kind}.emptyTitle`)}
        message={t(`contacts.${kind}.emptyMessage`)}
      />
    );
  }

  return {
    contacts: query.isError ? [] : (query.data ?? []),
    emptyState: renderEmptyState(),
    searchFieldProps: { placeholder: t(`contacts.${kind}.search`), value: searchText, onChangeText: setSearchText },
  };
}
