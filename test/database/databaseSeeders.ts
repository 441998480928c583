import type { Database } from '@/database/Database';
import { createSqliteDatabase } from '@/database/sqlite/createSqliteDatabase';

import { type Seed, seedDependencies } from '../seedDependencies';
import { openNodeSqlConnection } from './openNodeSqlConnection';

/** The implementations that must pass the repository contract tests. */
export const DATABASE_SEEDERS = [
  ['in-memory', seedInMemoryDatabase],
  ['SQLite', seedSqliteDatabase],
] as const;

async function seedInMemoryDatabase(seed?: Seed): Promise<Database> {
  const { database } = await seedDependencies(seed);
  return database;
}

async function seedSqliteDatabase(seed?: Seed): Promise<Database> {
  const { database } = await seedDependencies(seed, { database: createSqliteDatabase(() => openNodeSqlConnection()) });
  return database;
}
