import type { BusinessRepository } from './repositories/BusinessRepository';
import type { ContactRepository } from './repositories/ContactRepository';
import type { DraftRepository } from './repositories/DraftRepository';
import type { OrderListRepository } from './repositories/OrderListRepository';
import type { OrderRepository } from './repositories/OrderRepository';
import type { PurchasedItemRepository } from './repositories/PurchasedItemRepository';
import type { ReceiptRepository } from './repositories/ReceiptRepository';
import type { ReportRepository } from './repositories/ReportRepository';
import type { SettingsRepository } from './repositories/SettingsRepository';
import type { StatusEventRepository } from './repositories/StatusEventRepository';

export interface Repositories {
  businesses: BusinessRepository;
  settings: SettingsRepository;
  contacts: ContactRepository;
  orders: OrderRepository;
  orderList: OrderListRepository;
  statusEvents: StatusEventRepository;
  receipts: ReceiptRepository;
  purchasedItems: PurchasedItemRepository;
  reports: ReportRepository;
  drafts: DraftRepository;
}

export type DatabaseOperation<Result> = (repositories: Repositories) => Promise<Result>;

/** `newerThanApp` means that a later version of the app wrote the database, which stays untouched. */
export type DatabaseStatus = 'ready' | 'newerThanApp';

/** Operations run one at a time, so an operation must not call `read` or `runInTransaction` itself. */
export interface Database {
  open(): Promise<DatabaseStatus>;
  read<Result>(operation: DatabaseOperation<Result>): Promise<Result>;
  runInTransaction<Result>(operation: DatabaseOperation<Result>): Promise<Result>;
}
