import type { Contact, ContactKind } from '@/domain/contact';

export interface ContactFilter {
  businessId: string;
  kind: ContactKind;
  /** Matches the name, the contact person, the email address and the phone number. */
  searchText?: string;
}

export interface ContactSummary extends Contact {
  orderCount: number;
}

export interface ContactRepository {
  /** Sorted by name, without soft-deleted contacts. */
  list(filter: ContactFilter): Promise<ContactSummary[]>;
  /** Also finds a soft-deleted contact. */
  findById(contactId: string): Promise<Contact | null>;
  saveAll(contacts: Contact[]): Promise<void>;
  /** Rejects when an order refers to the contact. */
  delete(contactId: string): Promise<void>;
}
