import type { FileStore } from '@/device/FileStore';

import { BackupError } from './BackupError';

export async function requireFreeSpace(fileStore: FileStore, requiredBytes: number): Promise<void> {
  const freeBytes = await fileStore.getFreeSpaceBytes();

  if (requiredBytes > freeBytes) {
    const details = `requiredBytes=${requiredBytes}, freeBytes=${freeBytes}`;
    throw new BackupError('insufficientSpace', details, requiredBytes - freeBytes);
  }
}
