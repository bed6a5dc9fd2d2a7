import { createOperationQueue } from './operationQueue';

// An empty `params` array also matches the library's list of parameter sets, which runs zero times.
const toCommand = ({ sql, params }) =>
  params?.length ? { query: sql, params } : { query: sql };

/**
 * Exposes single statements and atomic batches only: the library deadlocks when
 * its connection is used inside a `transaction` callback.
 */
export const createDatabaseAdapter = sqlite => ({
  open: async name => {
    const connection = sqlite.open({ name });
    // The library's `close` throws while a statement is pending.
    const enqueue = createOperationQueue();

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
  remove: async name => sqlite.open({ name }).delete(),
});
