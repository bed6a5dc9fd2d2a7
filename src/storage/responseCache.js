/* global TextEncoder */
import { MAX_CACHE_BYTES } from '../constants/limits';

const EVICTION_PAGE_SIZE = 16;

const countBytes = text => new TextEncoder().encode(text).length;

const buildDeleteStatements = key => [
  { sql: 'DELETE FROM entries WHERE key = ?', params: [key] },
  { sql: 'DELETE FROM payloads WHERE key = ?', params: [key] },
];

const readSizeBytes = async (database, key) => {
  const [row] = await database.execute(
    'SELECT size_bytes FROM entries WHERE key = ?',
    [key],
  );
  return row?.size_bytes ?? 0;
};

/** Selects the least recently used entries that together free `excessBytes`. */
const selectEvictions = async ({ database, excessBytes, retainedKey }) => {
  const keys = [];
  let freedBytes = 0;
  let lastUseOrder = 0;
  while (freedBytes < excessBytes) {
    const rows = await database.execute(
      `SELECT key, size_bytes, use_order FROM entries
       WHERE use_order > ? AND key <> ? ORDER BY use_order LIMIT ?`,
      [lastUseOrder, retainedKey, EVICTION_PAGE_SIZE],
    );
    if (rows.length === 0) {
      break;
    }
    for (const row of rows) {
      if (freedBytes < excessBytes) {
        keys.push(row.key);
        freedBytes += row.size_bytes;
        lastUseOrder = row.use_order;
      }
    }
  }
  return { keys, freedBytes };
};

/**
 * Stores response bodies by request URL, up to `maxBytes`, evicting the least
 * recently used. No method rejects: a failure reads as a miss.
 */
export const createResponseCache = ({
  cacheDatabase: { runExclusive },
  maxBytes = MAX_CACHE_BYTES,
}) => ({
  /** Resolves to `{payload, etag, fetchedAt}` or null, and records the use. */
  readEntry: key =>
    runExclusive(async ({ database, usage }) => {
      const [entry] = await database.execute(
        `SELECT payload, etag, fetched_at AS fetchedAt
         FROM entries JOIN payloads USING (key) WHERE key = ?`,
        [key],
      );
      if (!entry) {
        return null;
      }
      usage.useOrder += 1;
      // On a full disk the update fails, and the entry must stay readable.
      await database
        .execute('UPDATE entries SET use_order = ? WHERE key = ?', [
          usage.useOrder,
          key,
        ])
        .catch(() => {});
      return entry;
    }, null),

  /** Resolves to whether the entry was stored. */
  writeEntry: ({ key, payload, etag = null, fetchedAt, isProject = false }) =>
    runExclusive(async ({ database, usage }) => {
      const sizeBytes = countBytes(key) + countBytes(payload);
      if (sizeBytes > maxBytes) {
        return false;
      }
      const totalBytes =
        usage.sizeBytes + sizeBytes - (await readSizeBytes(database, key));
      const evictions = await selectEvictions({
        database,
        excessBytes: totalBytes - maxBytes,
        retainedKey: key,
      });
      usage.useOrder += 1;
      await database.executeBatch([
        ...evictions.keys.flatMap(buildDeleteStatements),
        {
          sql: `INSERT OR REPLACE INTO entries
                (key, etag, fetched_at, size_bytes, use_order, is_project)
                VALUES (?, ?, ?, ?, ?, ?)`,
          params: [
            key,
            etag,
            fetchedAt,
            sizeBytes,
            usage.useOrder,
            Number(isProject),
          ],
        },
        {
          sql: 'INSERT OR REPLACE INTO payloads (key, payload) VALUES (?, ?)',
          params: [key, payload],
        },
      ]);
      usage.sizeBytes = totalBytes - evictions.freedBytes;
      return true;
    }, false),

  /** Records that the server confirmed the entry as current at `fetchedAt`. */
  renewEntry: ({ key, fetchedAt }) =>
    runExclusive(({ database }) =>
      database.execute('UPDATE entries SET fetched_at = ? WHERE key = ?', [
        fetchedAt,
        key,
      ]),
    ),

  removeEntry: key =>
    runExclusive(async ({ database, usage }) => {
      const sizeBytes = await readSizeBytes(database, key);
      await database.executeBatch(buildDeleteStatements(key));
      usage.sizeBytes -= sizeBytes;
    }),

  hasEntry: key =>
    runExclusive(
      async ({ database }) => (await readSizeBytes(database, key)) > 0,
      false,
    ),

  getSizeBytes: () => runExclusive(({ usage }) => usage.sizeBytes, 0),
});
