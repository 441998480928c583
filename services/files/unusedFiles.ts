import difference from 'lodash/difference';

import type { Repositories } from '@/database/Database';
import { listOrderFileUris } from '@/domain/order';
import { STORAGE_DIRECTORIES, type StoredFileUri } from '@/domain/storedFile';

import type { AppDependencies } from '../AppDependencies';
import { EXPORT_DIRECTORY } from './exportFiles';
import { deleteStoredFiles } from './storedFiles';
import { TEMPORARY_DIRECTORY } from './temporaryDirectories';

/**
 * Deletes the unreferenced files, exports and temporary directories of earlier runs. Call it before the user can act:
 * it lists its candidates at once, so a file that is added later is safe although no record refers to it yet.
 */
export async function deleteUnusedFiles(dependencies: AppDependencies): Promise<void> {
  const { fileStore } = dependencies;

  async function listPaths(directories: readonly string[], getUri: (path: string) => string): Promise<string[]> {
    const listings = directories.map(async (directory) =>
      (await fileStore.listDirectory(getUri(directory))).map((name) => `${directory}/${name}`),
    );
    return (await Promise.all(listings)).flat();
  }

  const [fileUris, cachePaths] = await Promise.all([
    listPaths(STORAGE_DIRECTORIES, fileStore.getDocumentUri),
    listPaths([EXPORT_DIRECTORY, TEMPORARY_DIRECTORY], fileStore.getCacheUri),
  ]);

  await deleteUnreferencedFiles(dependencies, fileUris);
  await Promise.allSettled(cachePaths.map((path) => fileStore.deleteDirectory(fileStore.getCacheUri(path))));
}

/** Deletes those of `fileUris` that neither a record nor the stored draft refers to. */
export async function deleteUnreferencedFiles(dependencies: AppDependencies, fileUris: StoredFileUri[]): Promise<void> {
  const unreferencedUris = await dependencies.database.read(async (repositories) => {
    const draft = await repositories.drafts.find();
    return difference(fileUris, await listRecordFileUris(repositories), draft ? listOrderFileUris(draft) : []);
  });

  await deleteStoredFiles(dependencies, unreferencedUris);
}

/** Lists each file that a record of any business refers to, once. */
export async function listRecordFileUris({ businesses }: Repositories): Promise<StoredFileUri[]> {
  const urisByBusiness: StoredFileUri[][] = [];
  for (const { id } of await businesses.list()) {
    urisByBusiness.push(await businesses.listFileUris(id));
  }
  return [...new Set(urisByBusiness.flat())];
}
