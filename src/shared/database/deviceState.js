// JSON values that change in one transaction with records but are never backed up or exported.

export async function getDeviceState(database, key) {
  const row = await database.getFirst('SELECT value FROM deviceState WHERE key = ?', [key]);
  return row ? JSON.parse(row.value) : null;
}

export function setDeviceState(database, key, value) {
  return database.runTransaction(async (transaction) => {
    await transaction.runStatement(
      'INSERT OR REPLACE INTO deviceState (key, value) VALUES (?, ?)',
      [key, JSON.stringify(value)],
    );
    transaction.changedTypes.add('deviceState');
  });
}
