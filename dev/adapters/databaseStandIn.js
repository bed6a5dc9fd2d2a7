import initSqlJs from 'sql.js';
import {
  assertDeviceSupport,
  disableDoubleQuotedStrings,
} from './sqliteLimits';

const isReadOnly = ({ sql }) => /^\s*select\b/i.test(sql);

const runStatement = (database, { sql, params = [] }) => {
  assertDeviceSupport({ sql, params });
  const statement = database.prepare(disableDoubleQuotedStrings(sql));
  try {
    statement.bind(params);
    const rows = [];
    while (statement.step()) {
      rows.push(statement.getAsObject());
    }
    return rows;
  } finally {
    statement.free();
  }
};

const runBatch = (database, statements) => {
  database.run('BEGIN EXCLUSIVE TRANSACTION');
  try {
    statements.forEach(statement => runStatement(database, statement));
    database.run('COMMIT');
  } catch (error) {
    database.run('ROLLBACK');
    throw error;
  }
};

const replayEntry = (database, entry) =>
  Array.isArray(entry)
    ? runBatch(database, entry)
    : runStatement(database, entry);

/**
 * The database adapter on sql.js. A database is stored as a snapshot followed by
 * a journal of writes, so a write costs its own size and not the database's.
 * Opening a database compacts its journal.
 */
export const createDatabaseStandIn = ({
  journals,
  sqlJsOptions,
  assertWritable,
}) => {
  const openNames = new Set();

  const loadDatabase = async name => {
    const { Database } = await initSqlJs(sqlJsOptions);
    const [snapshot, ...entries] = await journals.readEntries(name);
    const database = new Database(snapshot?.slice());
    entries.forEach(entry => replayEntry(database, entry));
    await journals.replaceEntries(name, [database.export()]);
    return database;
  };

  const open = async name => {
    if (openNames.has(name)) {
      throw new Error(`Database ${name} is already open`);
    }
    openNames.add(name);
    let database = await loadDatabase(name);

    const getDatabase = () => {
      if (database === null) {
        throw new Error(`Database ${name} is not open`);
      }
      return database;
    };

    return {
      execute: async (sql, params) => {
        const statement = { sql, params };
        if (isReadOnly(statement)) {
          return runStatement(getDatabase(), statement);
        }
        assertWritable(sql);
        const rows = runStatement(getDatabase(), statement);
        await journals.appendEntry(name, statement);
        return rows;
      },
      executeBatch: async statements => {
        statements.forEach(({ sql }) => assertWritable(sql));
        runBatch(getDatabase(), statements);
        await journals.appendEntry(name, statements);
      },
      close: async () => {
        getDatabase().close();
        database = null;
        openNames.delete(name);
      },
    };
  };

  const remove = async name => {
    if (openNames.has(name)) {
      throw new Error(`Database ${name} must be closed before it is removed`);
    }
    await journals.replaceEntries(name, []);
  };

  return { open, remove };
};
