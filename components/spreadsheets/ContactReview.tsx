import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionBar } from '@/components/ui/ActionBar';
import { Avatar } from '@/components/ui/Avatar';
import { Button } from '@/components/ui/Button';
import { closeScreen } from '@/components/ui/closeScreen';
import { ListRow } from '@/components/ui/ListRow';
import { useActiveBusiness } from '@/contexts/ActiveBusinessContext';
import { useDependencies } from '@/contexts/DependenciesContext';
import { useToast } from '@/contexts/ToastContext';
import { type ContactDetails, type ContactKind, formatSingleLineAddress } from '@/domain/contact';
import { CONTACT_TARGET } from '@/domain/spreadsheets/contactTarget';
import { reviewContacts } from '@/domain/spreadsheets/reviewContacts';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import type { NamedSpreadsheet } from '@/services/spreadsheets/pickSpreadsheet';
import { useSaveContactsMutation } from '@/store/contactApi';

import { ImportReview } from './ImportReview';
import { useImportLayout } from './useImportLayout';

const MAX_DETAIL_LINE_COUNT = 8;

interface ContactReviewProps {
  kind: ContactKind;
  spreadsheet: NamedSpreadsheet;
  existingContacts: ContactDetails[];
  onClose: () => void;
}

export function ContactReview({ kind, spreadsheet, existingContacts, onClose }: ContactReviewProps): ReactElement {
  const { t } = useTranslation();
  const { business } = useActiveBusiness();
  const { generateId } = useDependencies();
  const showToast = useToast();
  const [saveContacts] = useSaveContactsMutation();
  const { disableGuard } = useDiscardGuard(true);
  // After the save, the refreshed list would flag every row as existing while the screen closes.
  const [initialContacts] = useState(existingContacts);

  const layout = useImportLayout(spreadsheet, CONTACT_TARGET);
  const { table, mapping, missingField } = layout;
  const review = useMemo(
    () => (missingField ? null : reviewContacts(table, mapping, kind, initialContacts)),
    [table, mapping, missingField, kind, initialContacts],
  );
  const acceptedRows = review?.acceptedRows ?? [];

  const save = useAsyncAction(t('errors.saveFailed'), async () => {
    await saveContacts(
      acceptedRows.map(({ value }) => ({ ...value, id: generateId(), businessId: business.id, kind, deletedAt: null })),
    ).unwrap();
    showToast(t(`spreadsheets.contacts.${kind}.added`, { count: acceptedRows.length }));
    disableGuard();
    closeScreen();
  });

  return (
    <>
      <ImportReview
        layout={layout}
        review={review}
        renderAcceptedRow={({ value }) => <ImportedContactRow contact={value} />}
        onClose={onClose}
      />
      <ActionBar>
        <Button
          label={t(`spreadsheets.contacts.${kind}.submit`, { count: acceptedRows.length })}
          isDisabled={acceptedRows.length === 0}
          isLoading={save.isRunning}
          onPress={save.run}
          className="grow"
        />
      </ActionBar>
    </>
  );
}

function ImportedContactRow({ contact }: { contact: ContactDetails }): ReactElement {
  const { name, contactPerson, email, phone, address, notes } = contact;
  const detailLines = [contactPerson, email, phone, formatSingleLineAddress(address), notes].filter(Boolean);

  return (
    <ListRow
      leading={<Avatar name={name} />}
      title={name}
      subtitle={detailLines.join('\n')}
      subtitleLineCount={MAX_DETAIL_LINE_COUNT}
    />
  );
}
