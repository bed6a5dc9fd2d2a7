/**
 * Reads and statements for synced records and their write queue.
 *
 * @typedef {{ownerId: string, collection: 'portfolios'|'filters', id: string}} RecordKey
 *
 * @typedef {object} RecordRow
 * @property {RecordKey} key
 * @property {object} record The local copy. It has `isDeleted` while a deletion is queued.
 * @property {QueueEntry|null} entry The write that the server has not accepted yet.
 *
 * @typedef {{deviceTime: number, serverRecord: object|null, failureCode: string|null}} QueueEntry
 */

export const COLLECTIONS = ['portfolios', 'filters'];

const KEY_CONDITION = 'owner_id = ? AND collection = ? AND id = ?';

const listKeyParams = ({ ownerId, collection, id }) => [
  ownerId,
  collection,
  id,
];

const serializeRecord = record => record && JSON.stringify(record);

const parseRow = row => ({
  key: { ownerId: row.owner_id, collection: row.collection, id: row.id },
  record: JSON.parse(row.record),
  entry: row.sequence
    ? {
        deviceTime: row.device_time,
        serverRecord: JSON.parse(row.server_record ?? 'null'),
        failureCode: row.failure_code ?? null,
      }
    : null,
});

const selectRows = async (database, clauses, params) => {
  const rows = await database.execute(
    `SELECT * FROM records LEFT JOIN write_queue USING (owner_id, collection, id)
     ${clauses}`,
    params,
  );
  return rows.map(parseRow);
};

/** @returns {Promise<RecordRow[]>} */
export const listRows = (database, ownerId) =>
  selectRows(database, 'WHERE owner_id = ? ORDER BY sequence', [ownerId]);

/** @returns {Promise<RecordRow|undefined>} */
export const readRow = async (database, key) =>
  (await selectRows(database, `WHERE ${KEY_CONDITION}`, listKeyParams(key)))[0];

/** @returns {Promise<RecordRow|undefined>} The oldest queued write that has not failed. */
export const readNextQueuedRow = async (database, ownerId) => {
  const [row] = await selectRows(
    database,
    `WHERE owner_id = ? AND sequence IS NOT NULL AND failure_code IS NULL
     ORDER BY sequence LIMIT 1`,
    [ownerId],
  );
  return row;
};

export const buildRecordWrite = (key, record) => ({
  sql: 'INSERT OR REPLACE INTO records (owner_id, collection, id, record) VALUES (?, ?, ?, ?)',
  params: [...listKeyParams(key), serializeRecord(record)],
});

/** Stores `record` with no queue entry; a tombstone or null removes the row. */
export const buildSettledWrite = (key, record) => [
  record && !record.isDeleted
    ? buildRecordWrite(key, record)
    : {
        sql: `DELETE FROM records WHERE ${KEY_CONDITION}`,
        params: listKeyParams(key),
      },
  {
    sql: `DELETE FROM write_queue WHERE ${KEY_CONDITION}`,
    params: listKeyParams(key),
  },
];

/** Stores `record` and puts it at the end of the queue, replacing its earlier entry. */
export const buildQueuedWrite = ({ key, record, deviceTime, previousRow }) => {
  const serverRecord = previousRow?.entry
    ? previousRow.entry.serverRecord
    : (previousRow?.record ?? null);
  return [
    buildRecordWrite(key, record),
    {
      sql: `INSERT OR REPLACE INTO write_queue
            (owner_id, collection, id, device_time, server_record)
            VALUES (?, ?, ?, ?, ?)`,
      params: [
        ...listKeyParams(key),
        deviceTime,
        serializeRecord(serverRecord),
      ],
    },
  ];
};

export const buildServerRecordUpdate = (key, serverRecord) => ({
  sql: `UPDATE write_queue SET server_record = ? WHERE ${KEY_CONDITION}`,
  params: [serializeRecord(serverRecord), ...listKeyParams(key)],
});

export const buildFailureUpdate = (key, failureCode) => ({
  sql: `UPDATE write_queue SET failure_code = ? WHERE ${KEY_CONDITION}`,
  params: [failureCode, ...listKeyParams(key)],
});
