import { applyMigrations } from './migrations';

export const USER_DATABASE_NAME = 'user.sqlite';
export const GUEST_OWNER_ID = 'guest';

// Append a migration for every schema change; never edit a released one.
const MIGRATIONS = [
  [
    // `record` is the API's JSON form of a portfolio or a saved filter.
    `CREATE TABLE records (
      owner_id TEXT NOT NULL,
      collection TEXT NOT NULL,
      id TEXT NOT NULL,
      record TEXT NOT NULL,
      PRIMARY KEY (owner_id, collection, id)
    )`,
    // `device_time` is the uncorrected clock at the edit. `server_record` is the
    // last copy that the server confirmed, or NULL for a new record.
    `CREATE TABLE write_queue (
      sequence INTEGER PRIMARY KEY AUTOINCREMENT,
      owner_id TEXT NOT NULL,
      collection TEXT NOT NULL,
      id TEXT NOT NULL,
      device_time INTEGER NOT NULL,
      server_record TEXT,
      failure_code TEXT,
      UNIQUE (owner_id, collection, id)
    )`,
    `CREATE TABLE reports (
      id TEXT PRIMARY KEY,
      owner_id TEXT NOT NULL,
      kind TEXT NOT NULL,
      title TEXT NOT NULL,
      file_name TEXT NOT NULL,
      created_at TEXT NOT NULL,
      size_bytes INTEGER NOT NULL
    )`,
    'CREATE TABLE prepared_by (owner_id TEXT PRIMARY KEY, details TEXT NOT NULL)',
  ],
];

/** Opens and migrates the user database. Unlike the cache, it is never rebuilt. */
export const openUserDatabase = async databaseAdapter => {
  const database = await databaseAdapter.open(USER_DATABASE_NAME);
  try {
    const initialVersion = await applyMigrations(database, MIGRATIONS);
    return { database, isNew: initialVersion === 0 };
  } catch (error) {
    await database.close();
    throw error;
  }
};
