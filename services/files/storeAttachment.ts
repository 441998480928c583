import type { PickedFile } from '@/device/PickerResult';
import type { Attachment } from '@/domain/attachment';
import { BYTES_PER_MEGABYTE, LIMITS } from '@/domain/limits';

import type { AppDependencies } from '../AppDependencies';
import { deleteStoredFiles, storeFile } from './storedFiles';

const MAX_ATTACHMENT_SIZE_BYTES = LIMITS.attachmentMegabytes * BYTES_PER_MEGABYTE;

/** Copies `file` into the document directory, unless it exceeds the size limit. */
export async function storeAttachment(
  dependencies: AppDependencies,
  file: PickedFile,
): Promise<Attachment | 'tooLarge'> {
  const { fileStore, generateId } = dependencies;

  const reportedSizeBytes = file.sizeBytes ?? (await fileStore.getSizeBytes(file.uri)) ?? 0;
  if (reportedSizeBytes > MAX_ATTACHMENT_SIZE_BYTES) {
    return 'tooLarge';
  }

  // A document provider may report no size or zero, so the copy is measured too.
  const fileUri = await storeFile(dependencies, 'attachments', file.uri, file.name);
  const sizeBytes = (await fileStore.getSizeBytes(fileStore.getDocumentUri(fileUri))) ?? 0;
  if (sizeBytes > MAX_ATTACHMENT_SIZE_BYTES) {
    await deleteStoredFiles(dependencies, [fileUri]);
    return 'tooLarge';
  }

  return { id: generateId(), fileUri, name: file.name, mimeType: file.mimeType, sizeBytes };
}
