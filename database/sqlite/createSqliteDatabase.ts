import { Mutex } from 'async-mutex';

import type { Database, Repositories } from '../Database';
import { createBusinessRepository } from './createBusinessRepository';
import { createContactRepository } from './createContactRepository';
import { createDraftRepository } from './createDraftRepository';
import { createOrderListRepository } from './createOrderListRepository';
import { createOrderRepository } from './createOrderRepository';
import { createPurchasedItemRepository } from './createPurchasedItemRepository';
import { createReceiptRepository } from './createReceiptRepository';
import { createReportRepository } from './createReportRepository';
import { createSettingsRepository } from './createSettingsRepository';
import { createStatusEventRepository } from './createStatusEventRepository';
import { runSqlTransaction } from './runSqlTransaction';
import type { SqlConnection } from './SqlConnection';
import { migrateDatabase } from '../migrations/migrateDatabase';

export interface SqliteDatabase extends Database {
  /** Gives `operation` exclusive use of the connection. */
  runExclusive<Result>(operation: (connection: SqlConnection) => Promise<Result>): Promise<Result>;
}

export function createSqliteDatabase(openConnection: () => Promise<SqlConnection>): SqliteDatabase {
  // All callers share one connection. Without the mutex, a statement could run inside another caller's transaction.
  const mutex = new Mutex();
  let sharedConnection: SqlConnection | undefined;

  const runExclusive: SqliteDatabase['runExclusive'] = (operation) =>
    mutex.runExclusive(async () => {
      sharedConnection ??= await openConnection();
      return operation(sharedConnection);
    });

  return {
    runExclusive,
    open: () => runExclusive(migrateDatabase),
    read: (operation) => runExclusive((connection) => operation(createRepositories(connection))),
    runInTransaction: (operation) =>
      runExclusive((connection) => runSqlTransaction(connection, () => operation(createRepositories(connection)))),
  };
}

export function createRepositories(connection: SqlConnection): Repositories {
  return {
    businesses: createBusinessRepository(connection),
    settings: createSettingsRepository(connection),
    contacts: createContactRepository(connection),
    orders: createOrderRepository(connection),
    orderList: createOrderListRepository(connection),
    statusEvents: createStatusEventRepository(connection),
    receipts: createReceiptRepository(connection),
    purchasedItems: createPurchasedItemRepository(connection),
    reports: createReportRepository(connection),
    drafts: createDraftRepository(connection),
  };
}
