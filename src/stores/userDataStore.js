import { replaceEqualDeep } from '@tanstack/react-query';
import { ascending, sort } from 'd3-array';
import { createStore } from 'zustand/vanilla';

import { readOwnerRows } from '../storage/ownerRows';
import { createTaskQueue } from '../storage/taskQueue';
import { GUEST_OWNER_ID } from '../storage/userDatabase';

const NO_ROWS = { rows: [], reports: [], preparedBy: null };

const getUserOwnerId = user => user?.id ?? GUEST_OWNER_ID;

const getSyncState = (user, entries) => {
  if (!user) {
    return 'local';
  }
  if (entries.some(entry => entry.failureCode)) {
    return 'failed';
  }
  return entries.length > 0 ? 'waiting' : 'synced';
};

const listLiveRecords = ({ user, rows, collection }) =>
  sort(
    rows
      .filter(row => row.key.collection === collection && !row.record.isDeleted)
      .map(({ record, entry }) => ({
        ...record,
        syncState: getSyncState(user, entry ? [entry] : []),
      })),
    (a, b) => ascending(a.createdAt, b.createdAt) || ascending(a.id, b.id),
  );

const buildSyncStatus = (user, rows) => {
  const entries = rows.map(row => row.entry).filter(Boolean);
  const failedChanges = rows
    .filter(row => row.entry?.failureCode)
    .map(({ key, record, entry }) => ({
      collection: key.collection,
      id: key.id,
      name: record.name,
      isDeletion: record.isDeleted,
      reason: entry.failureCode,
    }));
  return {
    status: getSyncState(user, entries),
    waitingCount: entries.length - failedChanges.length,
    failedChanges,
  };
};

const buildState = (user, { rows, reports, preparedBy }) => ({
  session: { user },
  portfolios: listLiveRecords({ user, rows, collection: 'portfolios' }),
  filters: listLiveRecords({ user, rows, collection: 'filters' }),
  syncStatus: buildSyncStatus(user, rows),
  reports,
  preparedBy,
});

/**
 * Serializes access to the user database and mirrors the current owner's rows
 * in `store`. The user and the rows change in one update, so a screen never
 * shows one account's data under another's name.
 */
export const createUserData = database => {
  const enqueueTask = createTaskQueue();
  const store = createStore(() => buildState(null, NO_ROWS));
  const getSessionUser = () => store.getState().session.user;

  const publishRows = (user, ownerRows) =>
    store.setState(
      state => replaceEqualDeep(state, buildState(user, ownerRows)),
      true,
    );

  const loadRows = async user =>
    publishRows(user, await readOwnerRows(database, getUserOwnerId(user)));

  return {
    store,

    getOwnerId: () => getUserOwnerId(getSessionUser()),

    /** Shows the rows of `user`, or the guest's when null. */
    switchUser: user =>
      enqueueTask(() =>
        loadRows(user).catch(error => {
          publishRows(user, NO_ROWS);
          throw error;
        }),
      ),

    /** Runs `operation(database)` alone. */
    runRead: operation => enqueueTask(() => operation(database)),

    /** Runs `operation(database)` alone, then updates the store. */
    runWrite: operation =>
      enqueueTask(async () => {
        const result = await operation(database);
        await loadRows(getSessionUser());
        return result;
      }),

    close: () => enqueueTask(() => database.close()),
  };
};
