import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionBar } from '@/components/ui/ActionBar';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Notice } from '@/components/ui/Notice';
import { QueryFallback } from '@/components/ui/QueryFallback';
import { ScreenScrollView } from '@/components/ui/ScreenScrollView';
import { useActiveBusiness } from '@/contexts/ActiveBusinessContext';
import type { ContactKind } from '@/domain/contact';
import { CONTACT_NAME_PATTERNS } from '@/domain/spreadsheets/contactFields';
import { useListContactsQuery } from '@/store/contactApi';

import { ContactReview } from './ContactReview';
import { useSpreadsheetSource } from './useSpreadsheetSource';

export function ContactImport({ kind }: { kind: ContactKind }): ReactElement {
  const { t } = useTranslation();
  const { business } = useActiveBusiness();
  const query = useListContactsQuery({ businessId: business.id, kind });
  const source = useSpreadsheetSource(CONTACT_NAME_PATTERNS);

  if (source.spreadsheet) {
    return query.data ? (
      <ContactReview
        kind={kind}
        spreadsheet={source.spreadsheet}
        existingContacts={query.data}
        onClose={source.closeSpreadsheet}
      />
    ) : (
      <ScreenScrollView>
        <QueryFallback query={query} />
      </ScreenScrollView>
    );
  }

  return (
    <>
      <ScreenScrollView>
        {source.errorMessage !== null && <Notice isError message={source.errorMessage} />}
        <EmptyState
          graphic="users"
          title={t('spreadsheets.contacts.title')}
          message={t('spreadsheets.contacts.message')}
        />
      </ScreenScrollView>
      <ActionBar>
        <Button
          label={t('spreadsheets.source.chooseFile')}
          icon="file-plus"
          isLoading={source.isReading}
          onPress={source.pickFile}
          className="grow"
        />
      </ActionBar>
    </>
  );
}
