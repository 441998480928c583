import { sanitizeFileName } from '@/domain/fileName';

import type { AppDependencies } from '../AppDependencies';

/** Inside the cache directory. A receiving app may read an export late, so only a later start deletes it. */
export const EXPORT_DIRECTORY = 'exports';

/** Each export has its own directory, so that `fileName` never collides with an earlier export. */
export function createExportUri({ fileStore, generateId }: AppDependencies, fileName: string): string {
  return fileStore.getCacheUri(`${EXPORT_DIRECTORY}/${generateId()}/${sanitizeFileName(fileName)}`);
}

/** Gives a temporary file the name that its receiver sees, and resolves to its new URI. */
export async function moveToExports(
  dependencies: AppDependencies,
  temporaryUri: string,
  fileName: string,
): Promise<string> {
  const exportUri = createExportUri(dependencies, fileName);

  await dependencies.fileStore.copyFile(temporaryUri, exportUri);
  await dependencies.fileStore.deleteFile(temporaryUri);
  return exportUri;
}
