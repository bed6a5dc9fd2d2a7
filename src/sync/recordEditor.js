import { v4 as createUuid } from 'uuid';

import { MAX_RECORDS_PER_COLLECTION } from '../constants/limits';
import { UserDataError } from '../services/UserDataError';
import {
  buildQueuedWrite,
  buildSettledWrite,
  readRow,
} from '../storage/recordRows';
import { GUEST_OWNER_ID } from '../storage/userDatabase';

/**
 * Local edits of one collection. A signed-in user's record and its queue entry
 * are written in one transaction; a guest's record is never queued.
 */
export const createRecordEditor = ({
  collection,
  userData,
  serverClock,
  onEdit,
}) => {
  const writeRecord = async ({ database, key, previousRow, changes }) => {
    const previousRecord = previousRow?.record;
    const deviceTime = serverClock.getDeviceTime();
    const updatedAt = serverClock.computeUpdatedAt({
      deviceTime,
      previousRecord,
    });
    const record = {
      id: key.id,
      isDeleted: false,
      createdAt: updatedAt,
      ...previousRecord,
      ...changes,
      updatedAt,
      mutationId: createUuid(),
    };
    await database.executeBatch(
      key.ownerId === GUEST_OWNER_ID
        ? buildSettledWrite(key, record)
        : buildQueuedWrite({ key, record, deviceTime, previousRow }),
    );
    return record;
  };

  const runEdit = async (id, operation) => {
    const key = { ownerId: userData.getOwnerId(), collection, id };
    const result = await userData.runWrite(async database =>
      operation({ database, key, previousRow: await readRow(database, key) }),
    );
    onEdit();
    return result;
  };

  const isLive = row => Boolean(row) && !row.record.isDeleted;

  return {
    createRecord: fields =>
      runEdit(createUuid(), context => {
        const recordCount = userData.store.getState()[collection].length;
        if (recordCount >= MAX_RECORDS_PER_COLLECTION) {
          throw new UserDataError(
            'recordLimit',
            `${collection} already holds ${recordCount} records`,
          );
        }
        return writeRecord({ ...context, changes: fields });
      }),

    /**
     * Applies `buildChanges(record)` to the stored record, with no other write
     * in between. A null result writes nothing.
     */
    updateRecord: (id, buildChanges) =>
      runEdit(id, context => {
        if (!isLive(context.previousRow)) {
          throw new UserDataError(
            'recordMissing',
            `${collection} has no record with id ${id}`,
          );
        }
        const { record } = context.previousRow;
        const changes = buildChanges(record);
        return changes ? writeRecord({ ...context, changes }) : record;
      }),

    deleteRecord: id =>
      runEdit(id, async context => {
        if (isLive(context.previousRow)) {
          await writeRecord({ ...context, changes: { isDeleted: true } });
        }
      }),
  };
};
