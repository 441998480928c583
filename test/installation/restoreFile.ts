import type { AppDependencies } from '@/services/AppDependencies';
import { restoreBackup } from '@/services/backup/restoreBackup';
import { validateBackup } from '@/services/backup/validateBackup';

export async function restoreFile(dependencies: AppDependencies, uri: string): Promise<void> {
  await restoreBackup(dependencies, await validateBackup(dependencies, { uri, sizeBytes: null }));
}
