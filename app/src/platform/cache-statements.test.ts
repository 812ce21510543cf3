import { expect, test, vi } from 'vitest';
import { cacheStatements } from './cache-statements.ts';

function createCachedDatabase() {
  const statement = {
    executeAsync: vi.fn(),
    finalizeAsync: vi.fn().mockRejectedValue(new Error('Repeated error')),
  };
  const prepareAsync = vi.fn().mockResolvedValue(statement);
  return { database: cacheStatements({ prepareAsync }), prepareAsync, statement };
}

test('a statement is prepared once and run with the parameters of each call', async () => {
  const { database, prepareAsync, statement } = createCachedDatabase();

  await database.runAsync('INSERT', [1]);
  await database.runAsync('INSERT', [2]);

  expect(prepareAsync).toHaveBeenCalledOnce();
  expect(statement.executeAsync.mock.calls).toEqual([[[1]], [[2]]]);
});

test('a statement that failed is prepared again', async () => {
  const { database, prepareAsync, statement } = createCachedDatabase();
  statement.executeAsync.mockRejectedValueOnce(new Error('Disk full'));

  await expect(database.runAsync('INSERT', [1])).rejects.toThrow('Disk full');
  await database.runAsync('INSERT', [1]);

  expect(prepareAsync).toHaveBeenCalledTimes(2);
});
