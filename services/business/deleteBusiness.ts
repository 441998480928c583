import type { AppDependencies } from '../AppDependencies';
import { deleteStoredFiles } from '../files/storedFiles';

export async function deleteBusiness(dependencies: AppDependencies, businessId: string): Promise<void> {
  const fileUris = await dependencies.database.runInTransaction(async ({ businesses }) => {
    const hasOtherBusiness = (await businesses.list()).some(({ id }) => id !== businessId);
    if (!hasOtherBusiness) {
      throw new Error(`The last business cannot be deleted: businessId=${businessId}`);
    }

    const businessFileUris = await businesses.listFileUris(businessId);
    await businesses.delete(businessId);
    return businessFileUris;
  });

  await deleteStoredFiles(dependencies, fileUris);
}
