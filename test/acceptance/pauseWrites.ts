import { Mutex } from 'async-mutex';

import type { AppDependencies } from '@/services/AppDependencies';

import { waitUntilIdle } from './appDriver';

/** Blocks each chunked write until the returned function is called. */
export function pauseWrites({ fileStore }: AppDependencies): () => Promise<void> {
  const { appendBytes } = fileStore;
  const mutex = new Mutex();

  void mutex.acquire();
  fileStore.appendBytes = (uri, bytes) => mutex.runExclusive(() => appendBytes(uri, bytes));

  return () => {
    mutex.release();
    return waitUntilIdle();
  };
}
