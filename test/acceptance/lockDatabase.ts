import { Mutex } from 'async-mutex';

import type { Database } from '@/database/Database';

/** Queues every read and transaction until the returned function is called. */
export function lockDatabase(database: Database): () => void {
  const mutex = new Mutex();

  void mutex.acquire();
  void database.read(() => mutex.waitForUnlock());

  return () => mutex.release();
}
