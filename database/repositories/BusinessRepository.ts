import type { Business } from '@/domain/business';
import type { StoredFileUri } from '@/domain/storedFile';

export interface BusinessRepository {
  /** Sorted oldest first. */
  list(): Promise<Business[]>;
  getById(businessId: string): Promise<Business>;
  save(business: Business): Promise<void>;
  /** Also deletes every record that belongs to the business. */
  delete(businessId: string): Promise<void>;
  /** Returns the logo, and the signatures and attachments of the saved orders. */
  listFileUris(businessId: string): Promise<StoredFileUri[]>;
}
