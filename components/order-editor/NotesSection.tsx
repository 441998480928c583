import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Section } from '@/components/ui/Section';

import { DraftField } from './DraftField';
import { SignatureField } from './SignatureField';

export function NotesSection(): ReactElement {
  const { t } = useTranslation();

  return (
    <Section title={t('editor.notesAndSignature')}>
      <DraftField name="notes" label={t('editor.notes')} placeholder={t('editor.notesPlaceholder')} multiline />
      <DraftField name="terms" label={t('editor.terms')} placeholder={t('editor.termsPlaceholder')} multiline />
      <SignatureField />
    </Section>
  );
}
