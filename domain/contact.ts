import { z } from 'zod';

import type { Timestamp } from './dates';
import { createSearchKey } from './textKeys';
import { addressSchema, emailSchema, nameSchema, notesSchema, shortTextSchema } from './validation';

export const CONTACT_KINDS = ['vendor', 'recipient'] as const;
export type ContactKind = (typeof CONTACT_KINDS)[number];

/** An optional field that has no value is the empty string. */
export const contactDetailsSchema = z.object({
  name: nameSchema,
  contactPerson: shortTextSchema,
  email: emailSchema,
  phone: shortTextSchema,
  address: addressSchema,
  notes: notesSchema,
});
export type ContactDetails = z.infer<typeof contactDetailsSchema>;

export interface Contact extends ContactDetails {
  id: string;
  businessId: string;
  kind: ContactKind;
  deletedAt: Timestamp | null;
}

/** The details that an order keeps. Notes are private, so they are left out. */
export type ContactSnapshot = Omit<ContactDetails, 'notes'>;

export function createContactSnapshot(contact: ContactSnapshot): ContactSnapshot {
  const { name, contactPerson, email, phone, address } = contact;
  return { name, contactPerson, email, phone, address };
}

export function isSnapshotCurrent(snapshot: ContactSnapshot, contact: Contact): boolean {
  return JSON.stringify(createContactSnapshot(snapshot)) === JSON.stringify(createContactSnapshot(contact));
}

/** Starts with the name, so that it also serves as the sort key. */
export function createContactSearchKey({ name, contactPerson, email, phone }: ContactSnapshot): string {
  return [name, contactPerson, email, phone].map(createSearchKey).join('\n');
}

/** The one detail that a row shows: how to reach a vendor, or where a recipient is. */
export function getContactCaption({ email, phone, address }: ContactSnapshot, kind: ContactKind): string {
  const addressLine = formatSingleLineAddress(address);
  return kind === 'vendor' ? email || phone || addressLine : addressLine || phone || email;
}

export function formatSingleLineAddress(address: string): string {
  return address.replace(/,?\s*\n\s*/g, ', ');
}
