import type { AppDependencies } from '../AppDependencies';

/** Inside the cache directory. */
export const TEMPORARY_DIRECTORY = 'temporary';

export function createTemporaryDirectoryUri({ fileStore, generateId }: AppDependencies): string {
  return fileStore.getCacheUri(`${TEMPORARY_DIRECTORY}/${generateId()}`);
}

/** It never rejects, because startup removes any temporary directory that remains. */
export async function deleteTemporaryDirectory({ fileStore }: AppDependencies, directoryUri: string): Promise<void> {
  await Promise.allSettled([fileStore.deleteDirectory(directoryUri)]);
}
