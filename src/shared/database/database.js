import { migrateDatabase } from './migrations';
import { createSerialQueue } from '../lib/serialQueue';

function createTransaction(connection, createId) {
  const transaction = {
    createId,
    changedTypes: new Set(),
    getAll: (sql, parameters = []) => connection.getAllAsync(sql, parameters),
    getFirst: (sql, parameters = []) => connection.getFirstAsync(sql, parameters),
    runStatement: (sql, parameters = []) => connection.runAsync(sql, parameters),
    runScript: (sql) => connection.execAsync(sql),
    runTransaction: (operation) => operation(transaction),
  };
  return transaction;
}

/**
 * Migrates an expo-sqlite `connection` and wraps it for the repositories.
 *
 * Reads and transactions share one queue, so a read never sees uncommitted rows. Inside
 * `runTransaction`, use its `transaction` argument: a call on `database` there would wait forever.
 * A repository function accepts either one, and joins the transaction that it is given.
 */
export async function openDatabase(connection, createId) {
  const enqueueTask = createSerialQueue();
  const listeners = new Set();

  async function commitOperation(operation) {
    const transaction = createTransaction(connection, createId);
    await connection.execAsync('BEGIN IMMEDIATE');
    let result;
    try {
      result = await operation(transaction);
      await connection.execAsync('COMMIT');
    } catch (error) {
      // SQLite rolls back by itself on SQLITE_FULL and SQLITE_IOERR, and ROLLBACK then fails.
      await connection.execAsync('ROLLBACK').catch(() => {});
      throw error;
    }
    if (transaction.changedTypes.size > 0) {
      listeners.forEach((listener) => listener(transaction.changedTypes));
    }
    return result;
  }

  const database = {
    createId,
    getAll: (sql, parameters = []) => enqueueTask(() => connection.getAllAsync(sql, parameters)),
    getFirst: (sql, parameters = []) =>
      enqueueTask(() => connection.getFirstAsync(sql, parameters)),
    runTransaction: (operation) => enqueueTask(() => commitOperation(operation)),
    /** Calls `listener` after each commit with the Set of changed record types. */
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };

  // synchronous=FULL keeps a commit that the server already has from being lost on power failure.
  await connection.execAsync('PRAGMA journal_mode = WAL; PRAGMA synchronous = FULL;');
  await migrateDatabase(database);
  return database;
}
