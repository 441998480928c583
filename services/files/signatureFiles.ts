import { fromBase64 } from '@exodus/bytes/base64.js';

import { createStoredFileUri, type StoredFileUri } from '@/domain/storedFile';

import type { AppDependencies } from '../AppDependencies';
import { listMissingFiles, storeFile } from './storedFiles';

const SIGNATURE_FILE_NAME = 'signature.png';

export async function storeSignature(
  { fileStore, generateId }: AppDependencies,
  pngDataUri: string,
): Promise<StoredFileUri> {
  const fileUri = createStoredFileUri('signatures', generateId(), SIGNATURE_FILE_NAME);
  const base64 = pngDataUri.slice(pngDataUri.indexOf(',') + 1);

  await fileStore.writeBytes(fileStore.getDocumentUri(fileUri), fromBase64(base64));
  return fileUri;
}

/** Each order owns its signature file. Resolves to null when the source file is missing. */
export async function copySignature(
  dependencies: AppDependencies,
  signatureUri: StoredFileUri,
): Promise<StoredFileUri | null> {
  if (await isFileMissing(dependencies, signatureUri)) {
    return null;
  }
  return storeFile(
    dependencies,
    'signatures',
    dependencies.fileStore.getDocumentUri(signatureUri),
    SIGNATURE_FILE_NAME,
  );
}

export async function findLastSignature(
  dependencies: AppDependencies,
  businessId: string,
): Promise<StoredFileUri | null> {
  const signatureUri = await dependencies.database.read(({ orders }) => orders.findLastSignatureUri(businessId));
  return signatureUri === null || (await isFileMissing(dependencies, signatureUri)) ? null : signatureUri;
}

async function isFileMissing(dependencies: AppDependencies, fileUri: StoredFileUri): Promise<boolean> {
  const missingUris = await listMissingFiles(dependencies, [fileUri]);
  return missingUris.length > 0;
}
