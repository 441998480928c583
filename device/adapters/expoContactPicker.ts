// The legacy picker returns the whole selection. The current one returns only an identifier,
// which cannot be resolved under iOS limited access.
import { type Address, type Contact, presentContactPickerAsync, requestPermissionsAsync } from 'expo-contacts/legacy';

import type { ContactSnapshot } from '@/domain/contact';

import type { ContactPicker } from '../ContactPicker';

export const expoContactPicker: ContactPicker = {
  async pickContact() {
    const permission = await requestPermissionsAsync();
    if (!permission.granted) {
      return { status: 'denied' };
    }

    const contact = await presentContactPickerAsync();
    return contact ? { status: 'picked', value: convertContact(contact) } : { status: 'canceled' };
  },
};

function convertContact(contact: Contact): ContactSnapshot {
  const personName = joinParts([contact.firstName, contact.lastName], ' ');
  const address = contact.addresses?.[0];

  return {
    name: contact.company || personName || contact.name || '',
    contactPerson: contact.company ? personName : '',
    email: contact.emails?.[0]?.email ?? '',
    phone: contact.phoneNumbers?.[0]?.number ?? '',
    address: address ? formatAddress(address) : '',
  };
}

function formatAddress({ street, city, region, postalCode, country }: Address): string {
  return joinParts([street, joinParts([city, region, postalCode], ' '), country], '\n');
}

function joinParts(parts: (string | undefined)[], separator: string): string {
  return parts.filter(Boolean).join(separator);
}
