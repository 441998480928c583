import { listOrderFileUris } from '@/domain/order';

import type { AppDependencies } from '../AppDependencies';
import { getOrder } from './getOrder';
import { deleteStoredFiles } from '../files/storedFiles';

export async function deleteOrder(dependencies: AppDependencies, orderId: string): Promise<void> {
  const deletedOrder = await dependencies.database.runInTransaction(async (repositories) => {
    const order = await getOrder(repositories, orderId);
    await repositories.orders.delete(orderId);
    return order;
  });

  await deleteStoredFiles(dependencies, listOrderFileUris(deletedOrder));
}
