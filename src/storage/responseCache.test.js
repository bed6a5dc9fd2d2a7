import { createStandInAdapters } from '../../dev/adapters/standInAdapters';
import { createCacheDatabase } from './cacheDatabase';
import { createResponseCache } from './responseCache';

const MAX_BYTES = 300;

let adapters, controls, connection, cacheDatabase, cache;

const openCache = () => {
  cacheDatabase = createCacheDatabase({
    ...adapters.database,
    open: async name => {
      connection = await adapters.database.open(name);
      return connection;
    },
  });
  cache = createResponseCache({ cacheDatabase, maxBytes: MAX_BYTES });
};

const writePayload = (key, payload) =>
  cache.writeEntry({ key, payload, fetchedAt: '2027-01-01T00:00:00.000Z' });

const writeEntry = (key, sizeBytes = 100) =>
  writePayload(key, 'x'.repeat(sizeBytes - key.length));

const listStoredKeys = async () =>
  (await connection.execute('SELECT key FROM payloads ORDER BY key')).map(
    row => row.key,
  );

beforeEach(() => {
  ({ adapters, controls } = createStandInAdapters());
  openCache();
});

test('the size is counted in UTF-8 bytes', async () => {
  await writePayload('k', '家é');

  expect(await cache.getSizeBytes()).toBe(1 + 3 + 2);
});

test('a large entry evicts as many entries as it needs', async () => {
  await Promise.all(
    Array.from({ length: 30 }, (_, index) => writeEntry(`k${index}`, 10)),
  );

  await writeEntry('large', 285);

  expect(await listStoredKeys()).toEqual(['k29', 'large']);
  expect(await cache.getSizeBytes()).toBe(295);
});

describe('when the cache is full', () => {
  beforeEach(() => Promise.all(['a', 'b', 'c'].map(key => writeEntry(key))));

  test('a write evicts the least recently used entry', async () => {
    await cache.readEntry('a');

    await writeEntry('d');

    expect(await listStoredKeys()).toEqual(['a', 'c', 'd']);
  });

  test('the order of use and the size survive reopening', async () => {
    await cache.readEntry('a');
    await cacheDatabase.close();
    openCache();

    await writeEntry('d');

    expect(await listStoredKeys()).toEqual(['a', 'c', 'd']);
  });

  test('growing the oldest entry evicts another', async () => {
    await writeEntry('a', 150);

    expect(await listStoredKeys()).toEqual(['a', 'c']);
    expect(await cache.getSizeBytes()).toBe(250);
  });

  test('an entry above the limit is refused and evicts nothing', async () => {
    expect(await writeEntry('d', MAX_BYTES + 1)).toBe(false);
    expect(await listStoredKeys()).toEqual(['a', 'b', 'c']);
  });

  test('no statement of a read or a write scans a table', async () => {
    const { execute } = connection;
    const statements = [];
    connection.execute = (sql, params) => {
      statements.push({ sql, params });
      return execute(sql, params);
    };
    await cache.readEntry('a');
    await writeEntry('d');

    const plans = await Promise.all(
      statements.map(({ sql, params }) =>
        execute(`EXPLAIN QUERY PLAN ${sql}`, params),
      ),
    );

    const operations = plans.flat().map(({ detail }) => detail.split(' ')[0]);
    expect(new Set(operations)).toEqual(new Set(['SEARCH']));
  });
});

test('on a full disk, entries stay readable and the size stays exact', async () => {
  await writeEntry('a');
  controls.setState({ isDatabaseFull: true });

  expect(await writeEntry('b')).toBe(false);
  expect(await cache.readEntry('a')).not.toBeNull();
  expect(await cache.getSizeBytes()).toBe(100);
});

test('a file that turns out corrupt during use is rebuilt', async () => {
  await writeEntry('a');
  connection.execute = () =>
    Promise.reject(new Error('database disk image is malformed'));

  await writeEntry('b');

  expect(await listStoredKeys()).toEqual(['b']);
});

test('a file that cannot be opened reads as a miss', async () => {
  adapters.database.open = () => Promise.reject(new Error('disk I/O error'));

  expect(await cache.readEntry('a')).toBeNull();
});
