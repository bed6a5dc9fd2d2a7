import { parseISO } from 'date-fns';

import { buildQueuedWrite, listRows } from './recordRows';
import { listReports, readPreparedBy } from './reportRows';
import { GUEST_OWNER_ID } from './userDatabase';

const OWNED_TABLES = ['records', 'write_queue', 'reports', 'prepared_by'];

export const readOwnerRows = async (database, ownerId) => ({
  rows: await listRows(database, ownerId),
  reports: await listReports(database, ownerId),
  preparedBy: await readPreparedBy(database, ownerId),
});

export const deleteOwnerRows = (database, ownerId) =>
  database.executeBatch(
    OWNED_TABLES.map(table => ({
      sql: `DELETE FROM ${table} WHERE owner_id = ?`,
      params: [ownerId],
    })),
  );

/**
 * Moves the guest's rows to `ownerId` in one transaction and queues the records.
 * Records match by id, and the later one wins. An account that has "Prepared by"
 * details keeps them, and the guest's then stay with the guest.
 */
export const mergeGuestRows = async (database, ownerId) => {
  const accountRows = await listRows(database, ownerId);
  const guestRows = await listRows(database, GUEST_OWNER_ID);

  const recordWrites = guestRows.flatMap(({ key, record }) => {
    const previousRow = accountRows.find(
      row => row.key.collection === key.collection && row.key.id === key.id,
    );
    if (previousRow && previousRow.record.updatedAt >= record.updatedAt) {
      return [];
    }
    return buildQueuedWrite({
      key: { ...key, ownerId },
      record,
      deviceTime: parseISO(record.updatedAt).getTime(),
      previousRow,
    });
  });

  await database.executeBatch([
    ...recordWrites,
    { sql: 'DELETE FROM records WHERE owner_id = ?', params: [GUEST_OWNER_ID] },
    ...['reports', 'prepared_by'].map(table => ({
      sql: `UPDATE OR IGNORE ${table} SET owner_id = ? WHERE owner_id = ?`,
      params: [ownerId, GUEST_OWNER_ID],
    })),
  ]);
};
