import { Mutex } from 'async-mutex';
import cloneDeep from 'lodash/cloneDeep';

import type { Database, Repositories } from '@/database/Database';

import { createBusinessRepositories } from './businessRepositories';
import { createOrderRepositories } from './orderRepositories';
import { createQueryRepositories } from './queryRepositories';
import { createEmptyTables, type Tables } from './Tables';

export function createInMemoryDatabase(): Database {
  const mutex = new Mutex();
  let committedTables = createEmptyTables();

  return {
    open: async () => 'ready',

    read: (operation) => mutex.runExclusive(() => operation(createRepositories(committedTables))),

    runInTransaction: (operation) =>
      mutex.runExclusive(async () => {
        const workingTables = cloneDeep(committedTables);
        const result = await operation(createRepositories(workingTables));
        committedTables = workingTables;
        return result;
      }),
  };
}

function createRepositories(tables: Tables): Repositories {
  return {
    ...createBusinessRepositories(tables),
    ...createOrderRepositories(tables),
    ...createQueryRepositories(tables),
  };
}
