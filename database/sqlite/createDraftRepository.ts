import type { SqlConnection } from './SqlConnection';
import { upsertRows } from './upsertRows';
import type { DraftRepository } from '../repositories/DraftRepository';

const DRAFT_ROW_ID = 1;

export function createDraftRepository(connection: SqlConnection): DraftRepository {
  return {
    async find() {
      const [row] = await connection.execute<{ content: string }>('SELECT content FROM drafts');
      return row ? JSON.parse(row.content) : null;
    },

    save(draft) {
      const row = { id: DRAFT_ROW_ID, businessId: draft.businessId, content: JSON.stringify(draft) };
      return upsertRows(connection, 'drafts', [row]);
    },

    async clear() {
      await connection.execute('DELETE FROM drafts');
    },
  };
}
