import { randomUUID } from 'expo-crypto';
import { openDatabaseAsync } from 'expo-sqlite';

import { openDatabase } from '../shared/database/database';

let databasePromise;

/** Every caller gets the same database, and so the same write queue. A failed open is retried. */
export function openDeviceDatabase() {
  databasePromise ??= openDatabaseAsync('koyomi.db')
    .then((connection) => openDatabase(connection, randomUUID))
    .catch((error) => {
      databasePromise = undefined;
      throw error;
    });
  return databasePromise;
}
