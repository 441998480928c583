import type { BusinessProfile } from '@/domain/business';

import type { AppDependencies } from '../AppDependencies';

/** Resolves to null on the first run. A missing or stale preference falls back to the oldest business. */
export async function getActiveBusiness({
  database,
  preferenceStore,
}: AppDependencies): Promise<BusinessProfile | null> {
  const activeBusinessId = await preferenceStore.getItem('activeBusinessId');

  return database.read(async (repositories) => {
    const businesses = await repositories.businesses.list();
    const business = businesses.find(({ id }) => id === activeBusinessId) ?? businesses[0];

    return business ? { business, settings: await repositories.settings.getByBusinessId(business.id) } : null;
  });
}
