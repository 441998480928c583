import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactElement, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ActionBar } from '@/components/ui/ActionBar';
import { Button } from '@/components/ui/Button';
import { closeScreen } from '@/components/ui/closeScreen';
import { FormField } from '@/components/ui/FormField';
import { INPUT_PRESETS } from '@/components/ui/inputPresets';
import { ScreenScrollView } from '@/components/ui/ScreenScrollView';
import { useActiveBusiness } from '@/contexts/ActiveBusinessContext';
import { useDependencies } from '@/contexts/DependenciesContext';
import { type Contact, type ContactDetails, contactDetailsSchema, type ContactKind } from '@/domain/contact';
import { useFormSave } from '@/hooks/useFormSave';
import { useSaveContactsMutation } from '@/store/contactApi';

import { DeleteContactButton } from './DeleteContactButton';
import { PhoneContactImport } from './PhoneContactImport';

const EMPTY_DETAILS: ContactDetails = { name: '', contactPerson: '', email: '', phone: '', address: '', notes: '' };

interface ContactFormProps {
  kind: ContactKind;
  /** Without it, the form creates a contact. */
  contact?: Contact;
  onSave?: (contact: Contact) => void;
}

export function ContactForm({ kind, contact, onSave }: ContactFormProps): ReactElement {
  const { t } = useTranslation();
  const { business } = useActiveBusiness();
  const { generateId } = useDependencies();
  const [saveContacts] = useSaveContactsMutation();
  const [initialContact] = useState<Contact>(
    () => contact ?? { ...EMPTY_DETAILS, id: generateId(), businessId: business.id, kind, deletedAt: null },
  );

  const form = useForm<ContactDetails>({ resolver: zodResolver(contactDetailsSchema), defaultValues: initialContact });
  const { control } = form;

  const save = useFormSave(form, {
    async saveValues(details) {
      const savedContact = { ...initialContact, ...details };
      await saveContacts([savedContact]).unwrap();
      onSave?.(savedContact);
    },
    successMessage: t(`contacts.${kind}.saved`),
    onSaved: closeScreen,
  });

  return (
    <>
      <ScreenScrollView>
        {!contact && (
          <PhoneContactImport
            onImport={(details) => form.setValues(details, { shouldDirty: true, shouldValidate: true })}
          />
        )}
        <FormField control={control} name="name" label={t('contacts.fields.name')} {...INPUT_PRESETS.organization} />
        <FormField
          control={control}
          name="contactPerson"
          label={t('contacts.fields.contactPerson')}
          {...INPUT_PRESETS.personName}
        />
        <FormField control={control} name="email" label={t('contacts.fields.email')} {...INPUT_PRESETS.email} />
        <FormField control={control} name="phone" label={t('contacts.fields.phone')} {...INPUT_PRESETS.phone} />
        <FormField control={control} name="address" label={t('contacts.fields.address')} {...INPUT_PRESETS.address} />
        <FormField
          control={control}
          name="notes"
          label={t('contacts.fields.notes')}
          placeholder={t('contacts.notesPlaceholder')}
          multiline
        />
        {contact && <DeleteContactButton contact={contact} onBeforeClose={save.disableGuard} />}
      </ScreenScrollView>
      <ActionBar>
        <Button label={t(`contacts.${kind}.submit`)} isLoading={save.isRunning} onPress={save.run} className="grow" />
      </ActionBar>
    </>
  );
}
