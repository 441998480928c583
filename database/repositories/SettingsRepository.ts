import type { Settings } from '@/domain/settings';

export interface SettingsRepository {
  getByBusinessId(businessId: string): Promise<Settings>;
  save(settings: Settings): Promise<void>;
}
