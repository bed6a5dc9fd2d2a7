import { createMemoryStorage } from './memoryStorage';
import { createStandInAdapters } from './standInAdapters';

const INSERT_NOTE = 'INSERT INTO notes (id, body) VALUES (?, ?)';

const openNotes = async options => {
  const { adapters, controls } = createStandInAdapters(options);
  const connection = await adapters.database.open('notes');
  await connection.execute(
    'CREATE TABLE IF NOT EXISTS notes (id INTEGER PRIMARY KEY, body TEXT)',
  );
  return { connection, controls, database: adapters.database };
};

const readNotes = connection => connection.execute('SELECT * FROM notes');

test('keeps writes across two restarts', async () => {
  const storage = createMemoryStorage();
  const { connection } = await openNotes({ storage });
  await connection.execute(INSERT_NOTE, [1, 'a']);
  await connection.executeBatch([{ sql: INSERT_NOTE, params: [2, null] }]);

  await openNotes({ storage });
  const restarted = await openNotes({ storage });

  expect(await readNotes(restarted.connection)).toEqual([
    { id: 1, body: 'a' },
    { id: 2, body: null },
  ]);
});

test('rolls a batch back when one statement fails', async () => {
  const { connection } = await openNotes();
  const insert = { sql: INSERT_NOTE, params: [1, 'a'] };

  await expect(connection.executeBatch([insert, insert])).rejects.toThrow(
    'UNIQUE',
  );

  expect(await readNotes(connection)).toEqual([]);
});

test.each([
  ['two statements', 'SELECT 1; SELECT 2', [], 'one statement'],
  ['a double-quoted string', 'SELECT "text"', [], 'no such column'],
  ['an undefined parameter', 'SELECT ?', [undefined], 'params[0]'],
  ['a math function', 'SELECT sqrt(4)', [], 'math function'],
  ['full-text search', 'CREATE VIRTUAL TABLE t USING fts4(a)', [], 'full-text'],
])('rejects %s', async (_name, sql, params, expectedMessage) => {
  const { connection } = await openNotes();

  await expect(connection.execute(sql, params)).rejects.toThrow(
    expectedMessage,
  );
});

test('leaves semicolons and double quotes inside a string literal alone', async () => {
  const { connection } = await openNotes();

  expect(await connection.execute(`SELECT 'a; "b"' AS "text";`)).toEqual([
    { text: 'a; "b"' },
  ]);
});

test('rejects a second open', async () => {
  const { database } = await openNotes();

  await expect(database.open('notes')).rejects.toThrow('already open');
});

test('opens a removed database empty', async () => {
  const { connection, database } = await openNotes();
  await connection.close();

  await database.remove('notes');

  await expect(readNotes(await database.open('notes'))).rejects.toThrow(
    'no such table',
  );
});

test('rejects an insert while the database is full', async () => {
  const { connection, controls } = await openNotes();

  controls.setState({ isDatabaseFull: true });

  await expect(connection.execute(INSERT_NOTE, [1, 'a'])).rejects.toThrow(
    'disk is full',
  );
});
