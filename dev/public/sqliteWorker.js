// Runs SQLite with FTS5 on the origin private file system. Replies are sent in request order.

import initializeSqlite from './vendor/sqlite3.mjs';

/** Resolves once no other worker, such as that of the page before a reload, holds the database. */
function acquireDatabaseLock() {
  return new Promise((resolve) => {
    navigator.locks.request('koyomi-database', () => {
      resolve();
      return new Promise(() => {});
    });
  });
}

async function openDatabase() {
  const [sqlite] = await Promise.all([initializeSqlite(), acquireDatabaseLock()]);
  const pool = await sqlite.installOpfsSAHPoolVfs({});
  return { sqlite, database: new pool.OpfsSAHPoolDb('/koyomi.db') };
}

const connectionPromise = openDatabase();

self.onmessage = async ({ data: { sql, parameters } }) => {
  try {
    const { sqlite, database } = await connectionPromise;
    const bind = parameters.length > 0 ? parameters : undefined;
    const rows = database.exec({ sql, bind, rowMode: 'object', returnValue: 'resultRows' });
    const lastInsertRowId = Number(sqlite.capi.sqlite3_last_insert_rowid(database));
    self.postMessage({ rows, lastInsertRowId, changes: database.changes() });
  } catch (error) {
    self.postMessage({ errorMessage: error.message });
  }
};
