import type { Settings } from '@/domain/settings';

import type { AppDependencies } from '../AppDependencies';

export type SettingsChanges = Pick<Settings, 'businessId'> & Partial<Settings>;

/** Writes only `changes`, so that a stale screen cannot rewind `nextNumber`. */
export function updateSettings({ database }: AppDependencies, changes: SettingsChanges): Promise<void> {
  return database.runInTransaction(async ({ settings }) => {
    const storedSettings = await settings.getByBusinessId(changes.businessId);
    await settings.save({ ...storedSettings, ...changes });
  });
}
