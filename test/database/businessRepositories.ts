import sortBy from 'lodash/sortBy';

import type { Repositories } from '@/database/Database';
import { createContactSearchKey } from '@/domain/contact';
import { listOrderFileUris } from '@/domain/order';
import { createSearchMatcher } from '@/domain/textSearch';

import { deleteOrderRecords, selectOrders, type Tables } from './Tables';

export function createBusinessRepositories(
  tables: Tables,
): Pick<Repositories, 'businesses' | 'settings' | 'contacts' | 'drafts'> {
  return {
    businesses: {
      list: async () => sortBy([...tables.businesses.values()], ['createdAt', 'id']),
      getById: async (businessId) => getRecord(tables.businesses, businessId),
      save: async (business) => void tables.businesses.set(business.id, business),
      delete: async (businessId) => deleteBusinessRecords(tables, businessId),
      async listFileUris(businessId) {
        const orderFileUris = selectOrders(tables, { businessId }).flatMap(listOrderFileUris);
        return [getRecord(tables.businesses, businessId).logoUri, ...orderFileUris].filter((uri) => uri !== null);
      },
    },

    settings: {
      getByBusinessId: async (businessId) => getRecord(tables.settings, businessId),
      save: async (settings) => void tables.settings.set(settings.businessId, settings),
    },

    contacts: {
      list: async ({ businessId, kind, searchText }) =>
        sortBy([...tables.contacts.values()], createContactSearchKey)
          .filter((contact) => contact.businessId === businessId && contact.kind === kind && !contact.deletedAt)
          .filter((contact) => createSearchMatcher(searchText)(createContactSearchKey(contact)))
          .map((contact) => ({ ...contact, orderCount: selectOrders(tables, { vendorId: contact.id }).length })),
      findById: async (contactId) => tables.contacts.get(contactId) ?? null,
      saveAll: async (contacts) => contacts.forEach((contact) => tables.contacts.set(contact.id, contact)),
      async delete(contactId) {
        if (selectOrders(tables, { vendorId: contactId }).length > 0) {
          throw new Error(`FOREIGN KEY constraint failed: contactId=${contactId}`);
        }
        tables.contacts.delete(contactId);
      },
    },

    drafts: {
      find: async () => tables.draft,
      async save(draft) {
        tables.draft = draft;
      },
      async clear() {
        tables.draft = null;
      },
    },
  };
}

function getRecord<Value>(table: Map<string, Value>, businessId: string): Value {
  const record = table.get(businessId);
  if (!record) {
    throw new Error(`Record not found: businessId=${businessId}`);
  }
  return record;
}

function deleteBusinessRecords(tables: Tables, businessId: string): void {
  selectOrders(tables, { businessId }).forEach((order) => deleteOrderRecords(tables, order.id));
  tables.businesses.delete(businessId);
  tables.settings.delete(businessId);
  tables.contacts = new Map([...tables.contacts].filter(([, contact]) => contact.businessId !== businessId));
  tables.draft = tables.draft?.businessId === businessId ? null : tables.draft;
}
