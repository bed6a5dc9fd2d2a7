import { applyMigrations } from './migrations';
import { createTaskQueue } from './taskQueue';

export const CACHE_DATABASE_NAME = 'cache.sqlite';

// Payloads have their own table, so that recording a use rewrites a few bytes
// and not a whole response.
const MIGRATIONS = [
  [
    `CREATE TABLE entries (
      key TEXT PRIMARY KEY,
      etag TEXT,
      fetched_at TEXT NOT NULL,
      size_bytes INTEGER NOT NULL,
      use_order INTEGER NOT NULL,
      is_project INTEGER NOT NULL
    ) WITHOUT ROWID`,
    'CREATE INDEX entries_by_use ON entries (use_order)',
    'CREATE INDEX project_entries ON entries (key) WHERE is_project = 1',
    'CREATE TABLE payloads (key TEXT PRIMARY KEY, payload TEXT NOT NULL)',
    `CREATE TABLE visits (
      visit_order INTEGER PRIMARY KEY AUTOINCREMENT,
      project_id TEXT NOT NULL UNIQUE,
      payload TEXT NOT NULL
    )`,
  ],
];

const CORRUPTION_PATTERN = /malformed|not a database|corrupt|no such table/i;

/**
 * Owns the cache file. Everything in it can be fetched again, so a file that
 * is corrupt is replaced and a failed operation yields a fallback value.
 */
export const createCacheDatabase = databaseAdapter => {
  const enqueueTask = createTaskQueue();
  let connection = null;
  let isClosed = false;

  const openConnection = async () => {
    const database = await databaseAdapter.open(CACHE_DATABASE_NAME);
    try {
      await applyMigrations(database, MIGRATIONS);
      const [usage] = await database.execute(
        `SELECT COALESCE(SUM(size_bytes), 0) AS sizeBytes,
                COALESCE(MAX(use_order), 0) AS useOrder
         FROM entries`,
        [],
      );
      return { database, usage: { ...usage } };
    } catch (error) {
      await database.close();
      throw error;
    }
  };

  const closeConnection = async () => {
    const database = connection?.database;
    connection = null;
    await database?.close();
  };

  const removeFile = async () => {
    await closeConnection();
    await databaseAdapter.remove(CACHE_DATABASE_NAME);
  };

  const runOperation = async operation => {
    connection ??= await openConnection().catch(() =>
      removeFile().then(openConnection),
    );
    try {
      return await operation(connection);
    } catch (error) {
      if (!CORRUPTION_PATTERN.test(error.message)) {
        throw error;
      }
      await removeFile();
      connection = await openConnection();
      return operation(connection);
    }
  };

  return {
    /**
     * Runs `operation({database, usage})` alone and resolves to its result, or
     * to `fallback` if it fails. `usage` holds the running totals
     * `{sizeBytes, useOrder}`, which the operation keeps current.
     */
    runExclusive: (operation, fallback) =>
      enqueueTask(() => (isClosed ? fallback : runOperation(operation))).catch(
        () => fallback,
      ),

    /** Removes the file, which returns its space to the device. */
    clear: () => enqueueTask(removeFile),

    close: () =>
      enqueueTask(() => {
        isClosed = true;
        return closeConnection();
      }),
  };
};
