import { openDatabaseAsync } from 'expo-sqlite';

import { openExpoSqlConnection } from '../adapters/openExpoSqlConnection';

jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn() }));

function mockStatement() {
  const statement = {
    executeAsync: jest.fn(async () => ({ getAllAsync: async () => [{ id: 'order-1' }] })),
    finalizeAsync: jest.fn(),
  };
  jest.mocked(openDatabaseAsync).mockResolvedValue({ prepareAsync: async () => statement });
  return statement;
}

it("opens the app's database by default", async () => {
  await openExpoSqlConnection();

  expect(openDatabaseAsync).toHaveBeenCalledWith('orderleaf.db');
});

it('opens a file by its name and directory, on a connection of its own', async () => {
  await openExpoSqlConnection('file:///cache/temporary/1/snapshot.db');

  expect(openDatabaseAsync).toHaveBeenCalledWith(
    'snapshot.db',
    { useNewConnection: true },
    'file:///cache/temporary/1',
  );
});

it('binds the parameters and returns the rows', async () => {
  const statement = mockStatement();
  const connection = await openExpoSqlConnection();

  const rows = await connection.execute('SELECT id FROM orders WHERE number = ?', ['PO-0001']);

  expect(statement.executeAsync).toHaveBeenCalledWith(['PO-0001']);
  expect(rows).toEqual([{ id: 'order-1' }]);
});

it('finalizes the statement', async () => {
  const statement = mockStatement();
  const connection = await openExpoSqlConnection();

  await connection.execute('SELECT 1');

  expect(statement.finalizeAsync).toHaveBeenCalledTimes(1);
});

it("rejects with the statement's error when finalizing fails too", async () => {
  const statement = mockStatement();
  statement.executeAsync.mockRejectedValue(new Error('database or disk is full'));
  statement.finalizeAsync.mockRejectedValue(new Error('Error finalizing statement'));
  const connection = await openExpoSqlConnection();

  await expect(connection.execute('DELETE FROM drafts')).rejects.toThrow('database or disk is full');
});
