import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { Section } from '@/components/ui/Section';
import { draftActions } from '@/store/orderDraftSlice';
import { useAppDispatch, useDraftField } from '@/store/storeHooks';

import { DraftContactRow } from './DraftContactRow';

export function RecipientSection(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const snapshot = useDraftField('recipientSnapshot');

  function removeRecipient(): void {
    dispatch(draftActions.updateDraft({ recipientSnapshot: null }));
  }

  return (
    <Section title={t('editor.recipient')}>
      <Card>
        <DraftContactRow
          kind="recipient"
          snapshot={snapshot}
          action={<IconButton icon="x" label={t('editor.removeRecipient')} onPress={removeRecipient} />}
        />
      </Card>
    </Section>
  );
}
