/* global TextEncoder */
import { MAX_CACHE_BYTES } from '../constants/limits';

const EVICTION_PAGE_SIZE = 16;
// An eviction frees this share of the limit beyond what it needs, so that a
// run of small writes pays for one eviction.
const EVICTION_HEADROOM_RATIO = 0.0005;

const countBytes = text => new TextEncoder().encode(text).length;

const readSizeBytes = async (database, key) => {
  const [row] = await database.execute(
    'SELECT size_bytes FROM entries WHERE key = ?',
    [key],
  );
  return row?.size_bytes ?? 0;
};

/** Plans the removal of the least recently used entries that together free `targetBytes`. */
const planEviction = async ({ database, targetBytes, replacedKey }) => {
  let freedBytes = 0;
  let lastUseOrder = 0;
  while (freedBytes < targetBytes) {
    const rows = await database.execute(
      `SELECT size_bytes, use_order FROM entries
       WHERE use_order > ? AND key <> ? ORDER BY use_order LIMIT ?`,
      [lastUseOrder, replacedKey, EVICTION_PAGE_SIZE],
    );
    if (rows.length === 0) {
      break;
    }
    for (const row of rows) {
      if (freedBytes < targetBytes) {
        freedBytes += row.size_bytes;
        lastUseOrder = row.use_order;
      }
    }
  }
  const statements = [
    'DELETE FROM payloads WHERE key IN (SELECT key FROM entries WHERE use_order <= ?)',
    'DELETE FROM entries WHERE use_order <= ?',
  ].map(sql => ({ sql, params: [lastUseOrder] }));
  return { statements, freedBytes };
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
      const headroomBytes = Math.floor(maxBytes * EVICTION_HEADROOM_RATIO);
      const eviction =
        totalBytes > maxBytes
          ? await planEviction({
              database,
              targetBytes: totalBytes - maxBytes + headroomBytes,
              replacedKey: key,
            })
          : { statements: [], freedBytes: 0 };
      usage.useOrder += 1;
      await database.executeBatch([
        ...eviction.statements,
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
      usage.sizeBytes = totalBytes - eviction.freedBytes;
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
      await database.executeBatch([
        { sql: 'DELETE FROM entries WHERE key = ?', params: [key] },
        { sql: 'DELETE FROM payloads WHERE key = ?', params: [key] },
      ]);
      usage.sizeBytes -= sizeBytes;
    }),

  hasEntry: key =>
    runExclusive(
      async ({ database }) => (await readSizeBytes(database, key)) > 0,
      false,
    ),

  /** Lists the keys that start with `prefix`, most recently used first. */
  listKeys: prefix =>
    runExclusive(async ({ database }) => {
      const rows = await database.execute(
        'SELECT key FROM entries WHERE instr(key, ?) = 1 ORDER BY use_order DESC',
        [prefix],
      );
      return rows.map(row => row.key);
    }, []),

  getSizeBytes: () => runExclusive(({ usage }) => usage.sizeBytes, 0),
});
