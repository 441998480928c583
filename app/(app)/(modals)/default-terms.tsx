import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { SettingsFormScreen } from '@/components/settings/SettingsFormScreen';
import { FormField } from '@/components/ui/FormField';
import { Notice } from '@/components/ui/Notice';
import { useActiveBusiness } from '@/contexts/ActiveBusinessContext';
import { notesSchema } from '@/domain/validation';

const formSchema = z.object({ defaultTerms: notesSchema });

export default function DefaultTermsScreen(): ReactElement {
  const { t } = useTranslation();
  const { settings } = useActiveBusiness();
  const form = useForm({ resolver: zodResolver(formSchema), defaultValues: { defaultTerms: settings.defaultTerms } });

  return (
    <SettingsFormScreen title={t('settings.defaultTerms')} form={form}>
      <FormField
        control={form.control}
        name="defaultTerms"
        label={t('editor.terms')}
        placeholder={t('editor.termsPlaceholder')}
        multiline
        autoFocus
      />
      <Notice message={t('settings.defaultTermsHint')} />
    </SettingsFormScreen>
  );
}
