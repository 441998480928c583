import type { StoredFileUri } from '@/domain/storedFile';
import { useListMissingFilesQuery } from '@/store/fileApi';

/** A constant, so that the usual result does not invalidate the memoized values that depend on it. */
const NO_URIS: StoredFileUri[] = [];

/** Returns those of `fileUris` that have no file. A phone's own backup can restore records without their files. */
export function useMissingFileUris(fileUris: StoredFileUri[]): StoredFileUri[] {
  const { missingUris } = useListMissingFilesQuery(fileUris, {
    selectFromResult: ({ data }) => ({ missingUris: data?.length ? data : NO_URIS }),
  });
  return missingUris;
}
