import { createTaskQueue } from '../storage/taskQueue';

// An empty `params` array also matches the library's list of parameter sets, which runs zero times.
const toCommand = ({ sql, params }) =>
  params?.length ? { query: sql, params } : { query: sql };

// The library's JavaScript layer reports its own open connections without this error type.
const NATIVE_OPEN_CONNECTION_PATTERN =
  /\[DatabaseCannotBeOpened\].* is already open/;

/** The native connection outlives a JavaScript reload, and then blocks the next `open`. */
const openConnection = (sqlite, name) => {
  try {
    return sqlite.open({ name });
  } catch (error) {
    if (!NATIVE_OPEN_CONNECTION_PATTERN.test(error.message)) {
      throw error;
    }
    sqlite.native.close(name);
    return sqlite.open({ name });
  }
};

/**
 * Exposes single statements and atomic batches only: the library deadlocks when
 * its connection is used inside a `transaction` callback.
 */
export const createDatabaseAdapter = sqlite => ({
  open: async name => {
    const connection = openConnection(sqlite, name);
    // The library's `close` throws while a statement is pending.
    const enqueue = createTaskQueue();

    return {
      execute: (sql, params) =>
        enqueue(
          async () => (await connection.executeAsync(sql, params)).results,
        ),
      executeBatch: statements =>
        enqueue(async () => {
          if (statements.length > 0) {
            await connection.executeBatchAsync(statements.map(toCommand));
          }
        }),
      close: () => enqueue(() => connection.close()),
    };
  },
  // Opening creates a missing file, for which `delete` would throw.
  remove: async name => openConnection(sqlite, name).delete(),
});
