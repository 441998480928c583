import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactElement, type ReactNode, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { ActionBar } from '@/components/ui/ActionBar';
import { Button } from '@/components/ui/Button';
import { FieldRow } from '@/components/ui/FieldRow';
import { FormField } from '@/components/ui/FormField';
import { INPUT_PRESETS } from '@/components/ui/inputPresets';
import { ListGroup } from '@/components/ui/ListGroup';
import { ScreenScrollView } from '@/components/ui/ScreenScrollView';
import { Section } from '@/components/ui/Section';
import { useDependencies } from '@/contexts/DependenciesContext';
import { type Business, businessDetailsSchema } from '@/domain/business';
import { createDefaultBusinessDetails } from '@/domain/localeDefaults';
import { useFormSave } from '@/hooks/useFormSave';
import { useSaveBusinessMutation } from '@/store/businessApi';

import { CurrencyFormatRow } from './CurrencyFormatRow';
import { CurrencyRow } from './CurrencyRow';
import { DateFormatRow } from './DateFormatRow';
import { LogoField } from './LogoField';

const formSchema = businessDetailsSchema.extend({ pickedLogoUri: z.string().nullable() });
type FormValues = z.infer<typeof formSchema>;

interface BusinessFormProps {
  /** Without it, the form creates a business. */
  business?: Business;
  submitLabel: string;
  onSaved?: () => void;
  /** Shown above the fields. */
  children?: ReactNode;
}

export function BusinessForm({ business, submitLabel, onSaved, children }: BusinessFormProps): ReactElement {
  const { t } = useTranslation();
  const { fileStore, generateId, getLocale } = useDependencies();
  const [saveBusiness] = useSaveBusinessMutation();
  const [businessId] = useState(() => business?.id ?? generateId());
  const [defaultValues] = useState<FormValues>(() => ({
    ...(business ?? createDefaultBusinessDetails(getLocale())),
    pickedLogoUri: null,
  }));

  const form = useForm({ resolver: zodResolver(formSchema), defaultValues });
  const { control } = form;
  const values = { ...defaultValues, ...useWatch({ control }) };

  const save = useFormSave(form, {
    saveValues: ({ pickedLogoUri, ...details }) => saveBusiness({ businessId, details, pickedLogoUri }).unwrap(),
    successMessage: t('business.saved'),
    onSaved,
  });

  function changeValues(changes: Partial<FormValues>): void {
    form.setValues(changes, { shouldDirty: true });
  }

  return (
    <>
      <ScreenScrollView>
        {children}
        <LogoField
          imageUri={values.pickedLogoUri ?? (values.logoUri && fileStore.getDocumentUri(values.logoUri))}
          onChange={(pickedLogoUri) => changeValues({ pickedLogoUri, logoUri: null })}
        />
        <FormField control={control} name="name" label={t('business.name')} {...INPUT_PRESETS.organization} />
        <FormField
          control={control}
          name="address"
          label={t('business.address')}
          placeholder={t('business.addressPlaceholder')}
          {...INPUT_PRESETS.address}
        />
        <FieldRow minFieldWidth={150}>
          <FormField control={control} name="phone" label={t('business.phone')} {...INPUT_PRESETS.phone} />
          <FormField control={control} name="taxId" label={t('business.taxId')} {...INPUT_PRESETS.code} />
        </FieldRow>
        <FormField
          control={control}
          name="email"
          label={t('business.email')}
          returnKeyType="done"
          {...INPUT_PRESETS.email}
        />
        <Section title={t('business.formats.title')}>
          <ListGroup>
            <CurrencyRow currency={values.currency} onChange={(currency) => changeValues({ currency })} />
            <CurrencyFormatRow currency={values.currency} format={values} onChange={changeValues} />
            <DateFormatRow dateFormat={values.dateFormat} onChange={(dateFormat) => changeValues({ dateFormat })} />
          </ListGroup>
        </Section>
      </ScreenScrollView>
      <ActionBar>
        <Button label={submitLabel} isLoading={save.isRunning} onPress={save.run} className="grow" />
      </ActionBar>
    </>
  );
}
