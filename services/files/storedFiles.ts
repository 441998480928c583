import { createStoredFileUri, type StorageDirectory, type StoredFileUri } from '@/domain/storedFile';

import type { AppDependencies } from '../AppDependencies';

/** Copies a file into the document directory under a new name that has the extension of `sourceName`. */
export async function storeFile(
  { fileStore, generateId }: AppDependencies,
  directory: StorageDirectory,
  sourceUri: string,
  sourceName: string,
): Promise<StoredFileUri> {
  const fileUri = createStoredFileUri(directory, generateId(), sourceName);
  await fileStore.copyFile(sourceUri, fileStore.getDocumentUri(fileUri));
  return fileUri;
}

/** Call it after the commit. It never rejects, because startup removes any unreferenced file that remains. */
export async function deleteStoredFiles(
  { fileStore }: AppDependencies,
  fileUris: (StoredFileUri | null)[],
): Promise<void> {
  const existingUris = fileUris.filter((fileUri) => fileUri !== null);
  await Promise.allSettled(existingUris.map((fileUri) => fileStore.deleteFile(fileStore.getDocumentUri(fileUri))));
}

export async function listMissingFiles(
  { fileStore }: AppDependencies,
  fileUris: StoredFileUri[],
): Promise<StoredFileUri[]> {
  const sizes = await Promise.all(fileUris.map((fileUri) => fileStore.getSizeBytes(fileStore.getDocumentUri(fileUri))));
  return fileUris.filter((_fileUri, index) => sizes[index] === null);
}
