import type { Database, Repositories } from '@/database/Database';
import type { AppDependencies } from '@/services/AppDependencies';

type Condition = (dependencies: AppDependencies) => Partial<AppDependencies>;

const CONDITIONS: Record<string, Condition> = {
  'photos-denied': () => ({ imagePicker: { pickImages: async () => ({ status: 'denied' }) } }),
  'contacts-denied': () => ({ contactPicker: { pickContact: async () => ({ status: 'denied' }) } }),
  'no-mail-app': ({ mailComposer }) => ({ mailComposer: { ...mailComposer, isAvailable: async () => false } }),
  'print-fails': () => ({ pdfPrinter: { printToFile: () => rejectWith('Simulated print failure') } }),
  'disk-full': ({ database }) => ({
    database: overrideRepositories(database, ({ orders }) => ({
      orders: { ...orders, save: () => rejectWith('database or disk is full') },
    })),
  }),
  'no-free-space': ({ fileStore }) => ({ fileStore: { ...fileStore, getFreeSpaceBytes: async () => 0 } }),
  'transfer-pending': ({ fileStore }) => ({
    fileStore: {
      ...fileStore,
      readRange: (uri, ...range) => (isStoredFileUri(uri) ? waitForever() : fileStore.readRange(uri, ...range)),
      appendBytes: (uri, bytes) => (isStoredFileUri(uri) ? waitForever() : fileStore.appendBytes(uri, bytes)),
    },
  }),
  'database-fails': ({ database }) => ({ database: { ...database, open: () => rejectWith('Simulated open failure') } }),
  'database-newer': ({ database }) => ({ database: { ...database, open: async () => 'newerThanApp' } }),
  'lists-fail': ({ database }) => ({
    database: overrideListQueries(database, () => rejectWith('Simulated read failure')),
  }),
  'lists-pending': ({ database }) => ({ database: overrideListQueries(database, waitForever) }),
  'render-fails': () => ({
    getLocale() {
      throw new Error('Simulated render failure');
    },
  }),
};

/** Replaces dependencies to reproduce device conditions that a browser does not have. */
export function applyConditions(dependencies: AppDependencies, conditionNames: string[]): AppDependencies {
  return conditionNames.reduce((currentDependencies, conditionName) => {
    const condition = CONDITIONS[conditionName];
    if (!condition) {
      throw new Error(
        `Unknown condition: condition=${conditionName}, expected one of ${Object.keys(CONDITIONS).join(', ')}`,
      );
    }
    return { ...currentDependencies, ...condition(currentDependencies) };
  }, dependencies);
}

function overrideListQueries(database: Database, query: () => Promise<never>): Database {
  return overrideRepositories(database, ({ orderList, contacts, reports }) => ({
    orderList: { ...orderList, listPage: query },
    contacts: { ...contacts, list: query },
    reports: { ...reports, listOrders: query },
  }));
}

function overrideRepositories(
  database: Database,
  getOverrides: (repositories: Repositories) => Partial<Repositories>,
): Database {
  const applyOverrides = (repositories: Repositories): Repositories => ({
    ...repositories,
    ...getOverrides(repositories),
  });

  return {
    ...database,
    read: (operation) => database.read((repositories) => operation(applyOverrides(repositories))),
    runInTransaction: (operation) =>
      database.runInTransaction((repositories) => operation(applyOverrides(repositories))),
  };
}

function rejectWith(message: string): Promise<never> {
  return Promise.reject(new Error(message));
}

function waitForever(): Promise<never> {
  return new Promise(() => undefined);
}

function isStoredFileUri(uri: string): boolean {
  return uri.includes('/documents/');
}
