import type { Database } from '@/database/Database';
import { createSqliteDatabase } from '@/database/sqlite/createSqliteDatabase';

import { type Seed, seedDependencies } from '../seedDependencies';
import { createInMemoryDatabase } from './createInMemoryDatabase';
import { openNodeSqlConnection } from './openNodeSqlConnection';

/** The implementations that must pass the repository contract tests. */
export const DATABASE_SEEDERS: [name: string, seedDatabase: (seed?: Seed) => Promise<Database>][] = [
  ['in-memory', (seed) => seedDatabase(createInMemoryDatabase(), seed)],
  [
    'SQLite',
    (seed) =>
      seedDatabase(
        createSqliteDatabase(() => openNodeSqlConnection()),
        seed,
      ),
  ],
];

async function seedDatabase(database: Database, seed?: Seed): Promise<Database> {
  await seedDependencies(seed, { database });
  return database;
}
