import type { BusinessDetails } from '@/domain/business';
import { getDefaultPaperSize } from '@/domain/localeDefaults';
import { createDefaultSettings } from '@/domain/settings';

import type { AppDependencies } from '../AppDependencies';
import { deleteStoredFiles, storeFile } from '../files/storedFiles';

export interface SaveBusinessRequest {
  businessId: string;
  details: BusinessDetails;
  /** A temporary file from `pickLogo`, which replaces `details.logoUri`. */
  pickedLogoUri?: string | null;
}

/** Creates or updates the business. A new business gets default settings and becomes the active one. */
export async function saveBusiness(
  dependencies: AppDependencies,
  { businessId, details, pickedLogoUri }: SaveBusinessRequest,
): Promise<void> {
  const { database, preferenceStore, clock, getLocale } = dependencies;
  const logoUri = pickedLogoUri ? await storeFile(dependencies, 'logos', pickedLogoUri, 'logo.png') : details.logoUri;

  const previousBusiness = await database.runInTransaction(async ({ businesses, settings }) => {
    const storedBusiness = (await businesses.list()).find(({ id }) => id === businessId);
    const createdAt = storedBusiness?.createdAt ?? clock.getCurrentTime().toISOString();

    await businesses.save({ ...details, id: businessId, logoUri, createdAt });
    if (!storedBusiness) {
      await settings.save(createDefaultSettings(businessId, getDefaultPaperSize(getLocale())));
    }
    return storedBusiness;
  });

  if (!previousBusiness) {
    await preferenceStore.setItem('activeBusinessId', businessId);
  } else if (previousBusiness.logoUri !== logoUri) {
    await deleteStoredFiles(dependencies, [previousBusiness.logoUri]);
  }
}
