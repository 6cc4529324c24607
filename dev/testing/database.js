import { randomUUID } from 'node:crypto';

import Sqlite from 'better-sqlite3';

import { openDatabase } from '../../src/shared/database/database';

/** Returns the part of expo-sqlite's connection that the app calls, backed by better-sqlite3. */
export function createTestConnection(filePath = ':memory:') {
  const sqlite = new Sqlite(filePath);
  const statements = new Map();

  function prepareStatement(sql) {
    if (!statements.has(sql)) statements.set(sql, sqlite.prepare(sql));
    return statements.get(sql);
  }

  // The native addon's error class belongs to the first Jest context that loaded it.
  async function callSqlite(operation) {
    try {
      return operation();
    } catch (error) {
      throw new Error(error.message);
    }
  }

  return {
    execAsync: (sql) => callSqlite(() => void sqlite.exec(sql)),
    getAllAsync: (sql, parameters = []) =>
      callSqlite(() => prepareStatement(sql).all(...parameters)),
    getFirstAsync: (sql, parameters = []) =>
      callSqlite(() => prepareStatement(sql).get(...parameters) ?? null),
    runAsync: (sql, parameters = []) =>
      callSqlite(() => {
        const { changes, lastInsertRowid } = prepareStatement(sql).run(...parameters);
        return { changes, lastInsertRowId: lastInsertRowid };
      }),
    closeAsync: () => callSqlite(() => void sqlite.close()),
  };
}

export function createTestDatabase(connection = createTestConnection()) {
  return openDatabase(connection, () => randomUUID());
}
