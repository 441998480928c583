import { type Contact, createContactSearchKey } from '@/domain/contact';

import { buildCondition, buildSearchPredicate } from './buildCondition';
import type { SqlConnection } from './SqlConnection';
import { upsertRows } from './upsertRows';
import type { ContactRepository, ContactSummary } from '../repositories/ContactRepository';

const CONTACT_COLUMNS = 'id, businessId, kind, name, contactPerson, email, phone, address, notes, deletedAt';

export function createContactRepository(connection: SqlConnection): ContactRepository {
  return {
    list({ businessId, kind, searchText }) {
      const condition = buildCondition({
        'businessId = ?': businessId,
        'kind = ?': kind,
        ...buildSearchPredicate('searchKey', searchText),
      });

      return connection.execute<ContactSummary>(
        `SELECT ${CONTACT_COLUMNS}, (SELECT count(*) FROM orders WHERE vendorId = contacts.id) AS orderCount
         FROM contacts
         WHERE ${condition.sql} AND deletedAt IS NULL
         ORDER BY searchKey`,
        condition.parameters,
      );
    },

    async findById(contactId) {
      const sql = `SELECT ${CONTACT_COLUMNS} FROM contacts WHERE id = ?`;
      const [contact] = await connection.execute<Contact>(sql, [contactId]);
      return contact ?? null;
    },

    saveAll(contacts) {
      const rows = contacts.map((contact) => ({ ...contact, searchKey: createContactSearchKey(contact) }));
      return upsertRows(connection, 'contacts', rows);
    },

    async delete(contactId) {
      await connection.execute('DELETE FROM contacts WHERE id = ?', [contactId]);
    },
  };
}
