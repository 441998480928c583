import type { Settings } from '@/domain/settings';

import type { SqlConnection } from './SqlConnection';
import { upsertRows } from './upsertRows';
import type { SettingsRepository } from '../repositories/SettingsRepository';

type SettingsRow = { [Key in keyof Settings]: Settings[Key] extends boolean ? number : Settings[Key] };

export function createSettingsRepository(connection: SqlConnection): SettingsRepository {
  return {
    async getByBusinessId(businessId) {
      const [row] = await connection.execute<SettingsRow>('SELECT * FROM settings WHERE businessId = ?', [businessId]);
      if (!row) {
        throw new Error(`Settings not found: businessId=${businessId}`);
      }

      return {
        ...row,
        shareAsImage: Boolean(row.shareAsImage),
        logoWatermark: Boolean(row.logoWatermark),
        signatureBelowTotal: Boolean(row.signatureBelowTotal),
        attachmentsInPdf: Boolean(row.attachmentsInPdf),
      };
    },

    save(settings) {
      const row: SettingsRow = {
        ...settings,
        shareAsImage: Number(settings.shareAsImage),
        logoWatermark: Number(settings.logoWatermark),
        signatureBelowTotal: Number(settings.signatureBelowTotal),
        attachmentsInPdf: Number(settings.attachmentsInPdf),
      };
      return upsertRows(connection, 'settings', [row], ['businessId']);
    },
  };
}
