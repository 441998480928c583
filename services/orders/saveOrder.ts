import { getLocalDate } from '@/domain/dates';
import { listOrderFileUris, type OrderDetails } from '@/domain/order';
import { isRescheduled } from '@/domain/orderStatus';

import type { AppDependencies } from '../AppDependencies';
import { insertOrder } from './insertOrder';
import { deleteStoredFiles } from '../files/storedFiles';
import { refreshReceivingProgress } from '../receiving/refreshReceivingProgress';

/** `rescheduled` means that a delayed order was saved with a new expected date that it can still meet. */
export type SaveOrderResult = 'saved' | 'rescheduled' | 'numberUsed';

/** Writes the editor's fields over the stored order, so that a status that changed meanwhile is kept. */
export async function saveOrder(dependencies: AppDependencies, details: OrderDetails): Promise<SaveOrderResult> {
  const currentTime = dependencies.clock.getCurrentTime();

  const previousOrder = await dependencies.database.runInTransaction(async (repositories) => {
    const { orders, drafts } = repositories;
    const numberOwnerId = await orders.findIdByNumber(details.businessId, details.number);
    if (numberOwnerId !== null && numberOwnerId !== details.id) {
      return 'numberUsed';
    }

    const storedOrder = await orders.findById(details.id);
    if (storedOrder) {
      await orders.save({ ...storedOrder, ...details, updatedAt: currentTime.toISOString() });
      await refreshReceivingProgress(repositories, details);
    } else {
      await insertOrder(dependencies, repositories, { ...details, sourceLeadTimeDays: null });
    }

    await drafts.clear();
    return storedOrder;
  });

  if (previousOrder === 'numberUsed') {
    return 'numberUsed';
  }
  if (previousOrder === null) {
    return 'saved';
  }

  const savedFileUris = listOrderFileUris(details);
  const removedFileUris = listOrderFileUris(previousOrder).filter((fileUri) => !savedFileUris.includes(fileUri));
  await deleteStoredFiles(dependencies, removedFileUris);

  return isRescheduled(previousOrder, details.expectedDate, getLocalDate(currentTime)) ? 'rescheduled' : 'saved';
}
