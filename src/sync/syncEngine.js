import { buildSettledWrite, listRows } from '../storage/recordRows';
import { computeBackoffMs } from './backoff';
import { replayQueue } from './replay';

// Changes from other devices arrive at this interval even if no event does.
export const POLL_INTERVAL_MS = 60_000;

/** Runs one replay at a time for the signed-in user, and schedules the next. */
export const createSyncEngine = ({
  credentialsStore,
  connectivity,
  ...replayDependencies
}) => {
  const { userData } = replayDependencies;
  let runningLoop = null;
  let isReplayRequested = false;
  let isStopped = false;
  let abortController = null;
  let failureCount = 0;
  let timer = null;

  const runReplay = async () => {
    clearTimeout(timer);
    const { credentials } = credentialsStore.getState();
    if (isStopped || !credentials || !connectivity.getState().isConnected) {
      return;
    }
    abortController = new AbortController();
    const { signal } = abortController;
    try {
      await replayQueue({ ...replayDependencies, credentials, signal });
      failureCount = 0;
    } catch {
      // The writes stay queued, and the sync status shows them as waiting.
      failureCount += 1;
    }
    if (!signal.aborted) {
      timer = setTimeout(
        requestSync,
        failureCount > 0 ? computeBackoffMs(failureCount) : POLL_INTERVAL_MS,
      );
    }
  };

  const runLoop = async () => {
    while (isReplayRequested) {
      isReplayRequested = false;
      await runReplay();
    }
    runningLoop = null;
  };

  /** Resolves once a replay that started after this call has ended. Never rejects. */
  const requestSync = () => {
    isReplayRequested = true;
    runningLoop ??= runLoop();
    return runningLoop;
  };

  /** Abandons the request in flight, so that its response is never applied. */
  const restart = () => {
    abortController?.abort();
    failureCount = 0;
    return requestSync();
  };

  const restoreServerRecords = async isSelected => {
    const ownerId = userData.getOwnerId();
    await userData.runWrite(async database => {
      const rows = await listRows(database, ownerId);
      await database.executeBatch(
        rows
          .filter(row => row.entry && isSelected(row.key))
          .flatMap(row => buildSettledWrite(row.key, row.entry.serverRecord)),
      );
    });
    requestSync();
  };

  return {
    requestSync,
    restart,

    /** Drops the queued write of one record and restores the server's copy. */
    discardChange: ({ collection, id }) =>
      restoreServerRecords(
        key => key.collection === collection && key.id === id,
      ),

    discardAllChanges: () => restoreServerRecords(() => true),

    stop: () => {
      isStopped = true;
      return restart();
    },
  };
};
