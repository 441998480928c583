import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SettingsFormScreen } from '@/components/settings/SettingsFormScreen';
import { AppText } from '@/components/ui/AppText';
import { Card, CardFooter } from '@/components/ui/Card';
import { FieldRow } from '@/components/ui/FieldRow';
import { FormField } from '@/components/ui/FormField';
import { INPUT_PRESETS } from '@/components/ui/inputPresets';
import { useActiveBusiness } from '@/contexts/ActiveBusinessContext';
import { formatOrderNumber, numberingSchema } from '@/domain/numbering';

export default function NumberingScreen(): ReactElement {
  const { t } = useTranslation();
  const { settings } = useActiveBusiness();
  const form = useForm({
    resolver: zodResolver(numberingSchema),
    mode: 'onChange',
    defaultValues: { numberPrefix: settings.numberPrefix, nextNumber: String(settings.nextNumber) },
  });
  const numbering = numberingSchema.safeParse(useWatch({ control: form.control })).data;

  return (
    <SettingsFormScreen title={t('settings.numbering')} form={form}>
      <Card>
        <View className="p-4">
          <AppText variant="caption" color="foregroundMuted">
            {t('settings.numberSample')}
          </AppText>
          <AppText variant="display">
            {numbering ? formatOrderNumber(numbering.numberPrefix, numbering.nextNumber) : '–'}
          </AppText>
        </View>
        <CardFooter>
          <AppText variant="caption" color="foregroundMuted" className="shrink">
            {t('settings.numberingHint')}
          </AppText>
        </CardFooter>
      </Card>
      <FieldRow>
        <FormField
          control={form.control}
          name="numberPrefix"
          label={t('settings.numberPrefix')}
          {...INPUT_PRESETS.code}
        />
        <FormField
          control={form.control}
          name="nextNumber"
          label={t('settings.nextNumber')}
          inputMode="numeric"
          returnKeyType="done"
        />
      </FieldRow>
    </SettingsFormScreen>
  );
}
