import { RequestError } from '../services/RequestError';
import {
  COLLECTIONS,
  buildFailureUpdate,
  buildRecordWrite,
  buildServerRecordUpdate,
  buildSettledWrite,
  listRows,
  readNextQueuedRow,
  readRow,
} from '../storage/recordRows';

const buildWriteRequest = ({ key, record }) => {
  const path = `/${key.collection}/${key.id}`;
  const { updatedAt, mutationId } = record;
  return record.isDeleted
    ? { method: 'DELETE', path, params: { updatedAt, mutationId } }
    : { method: 'PUT', path, body: record };
};

const isRejection = error =>
  error instanceof RequestError && !error.isTransient && error.status !== 401;

const isSameWrite = (a, b) =>
  a?.mutationId === b?.mutationId && a?.updatedAt === b?.updatedAt;

const describeLostWrite = (record, winner) => {
  if (winner.isDeleted) {
    return `“${record.name}” was deleted on another device`;
  }
  return record.isDeleted
    ? `“${record.name}” is back, because it was changed later on another device`
    : `“${record.name}” now has a newer change from another device`;
};

/** Builds the statements that make the rows with no queue entry equal `serverRecords`. */
const buildPullStatements = ({ ownerId, collection, rows, serverRecords }) => {
  const rowsById = new Map(
    rows
      .filter(row => row.key.collection === collection)
      .map(row => [row.key.id, row]),
  );
  const recordsById = new Map(serverRecords.map(record => [record.id, record]));
  const ids = new Set([...rowsById.keys(), ...recordsById.keys()]);

  return [...ids].flatMap(id => {
    const key = { ownerId, collection, id };
    const row = rowsById.get(id);
    const serverRecord = recordsById.get(id) ?? null;
    if (row?.entry) {
      return isSameWrite(row.entry.serverRecord, serverRecord)
        ? []
        : [buildServerRecordUpdate(key, serverRecord)];
    }
    return isSameWrite(row?.record, serverRecord)
      ? []
      : buildSettledWrite(key, serverRecord);
  });
};

/**
 * Pushes the queued writes of `credentials.userId` in order, then pulls.
 * Rejects at the first failure that a later attempt may not repeat, and when
 * `signal` aborts; the rest of the queue keeps its order.
 */
export const replayQueue = async ({
  credentials: { userId: ownerId, token },
  signal,
  httpClient,
  userData,
  serverClock,
  enqueueToast,
}) => {
  const sendRequest = async request =>
    (await httpClient.sendRequest({ ...request, token, signal })).body;

  const runWrite = operation =>
    userData.runWrite(database => {
      if (signal.aborted) {
        throw new Error('Replay aborted: the session ended');
      }
      return operation(database);
    });

  /** Runs the statements unless `row` was edited again, and resolves to whether it did. */
  const writeIfUnedited = (row, statements) =>
    runWrite(async database => {
      const currentRow = await readRow(database, row.key);
      const isUnedited =
        currentRow?.record.mutationId === row.record.mutationId;
      if (isUnedited) {
        await database.executeBatch(statements);
      }
      return isUnedited;
    });

  const applyWinner = async (row, winner) => {
    const { key, record } = row;
    if (winner?.id !== key.id) {
      throw new Error(
        `The response to the write of ${key.id} is not that record`,
      );
    }
    if (!(await writeIfUnedited(row, buildSettledWrite(key, winner)))) {
      await runWrite(database =>
        database.executeBatch([buildServerRecordUpdate(key, winner)]),
      );
      return;
    }
    const hasLost = winner.mutationId !== record.mutationId;
    if (hasLost && !(winner.isDeleted && record.isDeleted)) {
      enqueueToast(describeLostWrite(record, winner), 'notice');
    }
  };

  const markFailed = async (row, error) => {
    const failureCode = error.body?.code ?? 'rejected';
    if (
      await writeIfUnedited(row, [buildFailureUpdate(row.key, failureCode)])
    ) {
      enqueueToast(
        `Couldn't sync “${row.record.name}”. See More for details.`,
        'error',
      );
    }
  };

  // The edit keeps its own moment, moved onto the server's clock. Stamping it
  // with the present would let an old edit overwrite newer ones.
  const correctTimestamp = row => {
    const updatedAt = serverClock.computeUpdatedAt({
      deviceTime: row.entry.deviceTime,
      previousRecord: row.entry.serverRecord,
    });
    const createdAt =
      row.record.createdAt < updatedAt ? row.record.createdAt : updatedAt;
    return { ...row, record: { ...row.record, createdAt, updatedAt } };
  };

  const pushRow = async (row, { isRetry = false } = {}) => {
    try {
      await applyWinner(row, await sendRequest(buildWriteRequest(row)));
    } catch (error) {
      if (!isRejection(error)) {
        throw error;
      }
      if (error.body?.code !== 'clock_skew' || isRetry) {
        await markFailed(row, error);
        return;
      }
      const correctedRow = correctTimestamp(row);
      const statement = buildRecordWrite(row.key, correctedRow.record);
      if (await writeIfUnedited(row, [statement])) {
        await pushRow(correctedRow, { isRetry: true });
      }
    }
  };

  const pullCollection = async collection => {
    const { items } = await sendRequest({ path: `/${collection}` });
    await runWrite(async database =>
      database.executeBatch(
        buildPullStatements({
          ownerId,
          collection,
          rows: await listRows(database, ownerId),
          serverRecords: items,
        }),
      ),
    );
  };

  const readNextRow = () =>
    userData.runRead(database => readNextQueuedRow(database, ownerId));

  for (let row = await readNextRow(); row; row = await readNextRow()) {
    await pushRow(row);
  }
  for (const collection of COLLECTIONS) {
    await pullCollection(collection);
  }
};
