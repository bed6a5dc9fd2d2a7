import { createStandInAdapters } from '../../dev/adapters/standInAdapters';
import { applyMigrations } from './migrations';

const FIRST = [
  'CREATE TABLE notes (text TEXT)',
  "INSERT INTO notes VALUES ('a')",
];
const SECOND = ['ALTER TABLE notes ADD COLUMN rank INTEGER DEFAULT 1'];

let database;

beforeEach(async () => {
  database = await createStandInAdapters().adapters.database.open('test');
  await applyMigrations(database, [FIRST]);
});

test('an upgrade applies only the new migrations and keeps the rows', async () => {
  await applyMigrations(database, [FIRST, SECOND]);

  expect(await database.execute('SELECT * FROM notes')).toEqual([
    { text: 'a', rank: 1 },
  ]);
});

test('a failed migration is rolled back and can be applied again', async () => {
  await expect(
    applyMigrations(database, [FIRST, [...SECOND, 'DROP TABLE missing']]),
  ).rejects.toThrow('no such table');

  expect(await applyMigrations(database, [FIRST, SECOND])).toBe(1);
});

test('a database from a newer app version is refused', async () => {
  await expect(applyMigrations(database, [])).rejects.toThrow('is newer');
});
