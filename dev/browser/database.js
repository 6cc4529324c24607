import { openDatabase } from '../../src/shared/database/database';

/** Returns the part of expo-sqlite's connection that the app calls, backed by sqliteWorker.js. */
function createConnection() {
  const worker = new window.Worker('/sqliteWorker.js', { type: 'module' });
  const pendingCalls = [];
  worker.onmessage = ({ data }) => {
    const { resolve, reject } = pendingCalls.shift();
    if (data.errorMessage) reject(new Error(data.errorMessage));
    else resolve(data);
  };

  function callWorker(sql, parameters) {
    return new Promise((resolve, reject) => {
      pendingCalls.push({ resolve, reject });
      worker.postMessage({ sql, parameters });
    });
  }

  return {
    execAsync: (sql) => callWorker(sql, []),
    runAsync: callWorker,
    getAllAsync: async (sql, parameters) => (await callWorker(sql, parameters)).rows,
    getFirstAsync: async (sql, parameters) => (await callWorker(sql, parameters)).rows[0] ?? null,
  };
}

let databasePromise;

/** The app and the preview controls share one database, and so one write queue. */
export function openBrowserDatabase() {
  databasePromise ??= openDatabase(createConnection(), () => crypto.randomUUID());
  return databasePromise;
}
