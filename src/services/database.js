import { randomUUID } from 'expo-crypto';
import { openDatabaseAsync } from 'expo-sqlite';

import { openDatabase } from '../shared/database/database';

// Finalizing on close also frees FTS5's own statements, which SQLite then frees again:
// https://github.com/expo/expo/issues/38168
const OPEN_OPTIONS = { finalizeUnusedStatementsBeforeClosing: false };

let databasePromise;

/** Every caller gets the same database, and so the same write queue. A failed open is retried. */
export function openDeviceDatabase() {
  databasePromise ??= openDatabaseAsync('koyomi.db', OPEN_OPTIONS)
    .then((connection) => openDatabase(connection, randomUUID))
    .catch((error) => {
      databasePromise = undefined;
      throw error;
    });
  return databasePromise;
}
