import { createDatabaseAdapter } from './databaseAdapter';

const createAdapter = () => {
  let isBusy = false;
  const connection = {
    executeAsync: jest.fn(async () => {
      isBusy = true;
      await new Promise(resolve => setImmediate(resolve));
      isBusy = false;
      return { results: [{ id: 1 }], rowsAffected: 0 };
    }),
    executeBatchAsync: jest.fn(async () => ({ rowsAffected: 0 })),
    close: () => {
      if (isBusy) {
        throw new Error('Database is busy with another operation');
      }
    },
  };
  return {
    connection,
    adapter: createDatabaseAdapter({ open: () => connection }),
  };
};

const openDatabase = async () => {
  const { adapter, connection } = createAdapter();
  return { connection, database: await adapter.open('user.sqlite') };
};

test('resolves a statement with its rows', async () => {
  const { database } = await openDatabase();

  expect(await database.execute('SELECT 1 AS id')).toEqual([{ id: 1 }]);
});

test('omits empty batch parameters, with which the library skips the statement', async () => {
  const { connection, database } = await openDatabase();

  await database.executeBatch([
    { sql: 'DELETE FROM a', params: [] },
    { sql: 'DELETE FROM b WHERE id = ?', params: [1] },
  ]);

  expect(connection.executeBatchAsync).toHaveBeenCalledWith([
    { query: 'DELETE FROM a' },
    { query: 'DELETE FROM b WHERE id = ?', params: [1] },
  ]);
});

test('does not pass an empty batch to the library', async () => {
  const { connection, database } = await openDatabase();

  await database.executeBatch([]);

  expect(connection.executeBatchAsync).not.toHaveBeenCalled();
});

test('closes only after a pending statement', async () => {
  const { database } = await openDatabase();

  database.execute('SELECT 1');

  await expect(database.close()).resolves.toBeUndefined();
});

test('runs the next statement after one fails', async () => {
  const { connection, database } = await openDatabase();
  connection.executeAsync.mockRejectedValueOnce(new Error('syntax error'));

  const results = await Promise.allSettled([
    database.execute('SELEC'),
    database.execute('SELECT 1'),
  ]);

  expect(results.map(result => result.status)).toEqual([
    'rejected',
    'fulfilled',
  ]);
});

describe('with a connection that is already open', () => {
  const ALREADY_OPEN = 'Database user.sqlite is already open.';

  const createLibrary = message => {
    let isOpen = true;
    return {
      open: () => {
        if (isOpen) {
          throw new Error(message);
        }
        return {};
      },
      native: {
        close: () => {
          isOpen = false;
        },
      },
    };
  };

  test('replaces the one that a JavaScript reload left', async () => {
    const library = createLibrary(
      `[NativeNitroSQLiteException][DatabaseCannotBeOpened] ${ALREADY_OPEN}`,
    );

    const database = await createDatabaseAdapter(library).open('user.sqlite');

    expect(database).toHaveProperty('execute');
  });

  test('rejects when it is in use', async () => {
    const adapter = createDatabaseAdapter(createLibrary(ALREADY_OPEN));

    await expect(adapter.open('user.sqlite')).rejects.toThrow(ALREADY_OPEN);
  });
});
