import { skipToken } from '@reduxjs/toolkit/query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/Card';
import { FieldError } from '@/components/ui/FieldError';
import { Notice } from '@/components/ui/Notice';
import { Section } from '@/components/ui/Section';
import { TextButton } from '@/components/ui/TextButton';
import { isSnapshotCurrent } from '@/domain/contact';
import { useGetContactQuery } from '@/store/contactApi';
import { useDraftField } from '@/store/storeHooks';

import { DraftContactRow } from './DraftContactRow';
import { useDraftError } from './draftHooks';
import { useDraftContactSetter } from './useDraftContactSetter';

export function VendorSection(): ReactElement {
  const { t } = useTranslation();
  const snapshot = useDraftField('vendorSnapshot');
  const errorCode = useDraftError('vendorId');
  const { currentData: vendor } = useGetContactQuery(useDraftField('vendorId') ?? skipToken);
  const setDraftContact = useDraftContactSetter();

  return (
    <Section title={t('editor.vendor')}>
      <Card>
        <DraftContactRow kind="vendor" snapshot={snapshot} />
      </Card>
      <FieldError errorCode={errorCode} />
      {snapshot && vendor && !isSnapshotCurrent(snapshot, vendor) && (
        <Notice
          message={t('editor.vendorChanged')}
          action={<TextButton label={t('editor.useCurrentDetails')} onPress={() => setDraftContact(vendor)} />}
        />
      )}
    </Section>
  );
}
