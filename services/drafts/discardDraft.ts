import { listOrderFileUris } from '@/domain/order';
import type { OrderDraft } from '@/domain/orderDraft';
import type { StoredFileUri } from '@/domain/storedFile';

import type { AppDependencies } from '../AppDependencies';
import { deleteStoredFiles } from '../files/storedFiles';

export async function discardDraft(dependencies: AppDependencies, draft: OrderDraft): Promise<void> {
  await dependencies.database.runInTransaction(({ drafts }) => drafts.clear());
  await deleteUnsavedFiles(dependencies, draft.id, listOrderFileUris(draft));
}

/** Deletes those of `fileUris` that the saved order does not refer to. */
export async function deleteUnsavedFiles(
  dependencies: AppDependencies,
  orderId: string,
  fileUris: StoredFileUri[],
): Promise<void> {
  const savedOrder = await dependencies.database.read(({ orders }) => orders.findById(orderId));
  const savedFileUris = savedOrder ? listOrderFileUris(savedOrder) : [];
  const unsavedFileUris = fileUris.filter((fileUri) => !savedFileUris.includes(fileUri));

  await deleteStoredFiles(dependencies, unsavedFileUris);
}
