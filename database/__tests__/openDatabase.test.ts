import { buildBusiness } from '@/test/builders';
import { openNodeSqlConnection } from '@/test/database/openNodeSqlConnection';

import { createSqliteDatabase } from '../sqlite/createSqliteDatabase';

async function createDatabase(setupSql = '') {
  const connection = await openNodeSqlConnection();
  await connection.executeScript(setupSql);
  return {
    database: createSqliteDatabase(async () => connection),
    listTables: () => connection.execute('SELECT name FROM sqlite_schema'),
  };
}

it('keeps the records when it opens again', async () => {
  const { database } = await createDatabase();
  await database.open();
  await database.runInTransaction(({ businesses }) => businesses.save(buildBusiness()));

  await database.open();

  expect(await database.read(({ businesses }) => businesses.list())).toEqual([buildBusiness()]);
});

it('leaves a newer database untouched', async () => {
  const { database, listTables } = await createDatabase('PRAGMA user_version = 999');

  expect(await database.open()).toBe('newerThanApp');
  expect(await listTables()).toEqual([]);
});

it('rolls back a migration that fails partway', async () => {
  const { database, listTables } = await createDatabase('CREATE TABLE drafts (id)');

  await expect(database.open()).rejects.toMatchObject({ message: expect.stringContaining('already exists') });

  expect(await listTables()).toEqual([{ name: 'drafts' }]);
});
