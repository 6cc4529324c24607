import { getEntry, saveEntryText } from './entries';
import { migrateDatabase } from './migrations';
import { createTestConnection, createTestDatabase } from '../../../dev/testing/database';

const DATE = '2026-11-03';

function saveThenFail(database) {
  return database.runTransaction(async (transaction) => {
    await saveEntryText(transaction, DATE, 'Park walk');
    throw new Error('disk I/O error');
  });
}

async function getVersion(database) {
  return (await database.getFirst('PRAGMA user_version')).user_version;
}

test('rolls back the record, its index row and its outbox row together', async () => {
  const database = await createTestDatabase();

  await expect(saveThenFail(database)).rejects.toThrow('disk I/O error');

  for (const table of ['entries', 'searchDocuments', 'outbox']) {
    expect(await database.getAll(`SELECT * FROM ${table}`)).toEqual([]);
  }
});

test('hides uncommitted rows from a concurrent read', async () => {
  const database = await createTestDatabase();
  let concurrentRead;

  await database
    .runTransaction(async (transaction) => {
      await saveEntryText(transaction, DATE, 'Park walk');
      concurrentRead = getEntry(database, DATE);
      throw new Error('disk I/O error');
    })
    .catch(() => {});

  expect(await concurrentRead).toBeNull();
});

test('commits a write that was queued behind a failed transaction', async () => {
  const database = await createTestDatabase();

  await Promise.allSettled([saveThenFail(database), saveEntryText(database, DATE, 'Zoo')]);

  expect(await getEntry(database, DATE)).toMatchObject({ text: 'Zoo' });
});

test('creates one entry when two first saves of a date run concurrently', async () => {
  const database = await createTestDatabase();

  await Promise.all([saveEntryText(database, DATE, 'P'), saveEntryText(database, DATE, 'Park')]);

  expect(await database.getAll('SELECT text FROM entries')).toEqual([{ text: 'Park' }]);
});

test('notifies subscribers of committed record types only', async () => {
  const database = await createTestDatabase();
  const listener = jest.fn();
  database.subscribe(listener);

  await saveThenFail(database).catch(() => {});
  await saveEntryText(database, DATE, 'Zoo');

  expect(listener.mock.calls).toEqual([[new Set(['entry'])]]);
});

test('gives each write of a record a higher revision in its single outbox row', async () => {
  const database = await createTestDatabase();
  await saveEntryText(database, DATE, 'P');
  const { revision } = await database.getFirst('SELECT revision FROM outbox');

  await saveEntryText(database, DATE, 'Park');

  expect(await database.getAll('SELECT revision FROM outbox')).toEqual([
    { revision: revision + 1 },
  ]);
});

test('keeps its data when it is opened again', async () => {
  const connection = createTestConnection();
  await saveEntryText(await createTestDatabase(connection), DATE, 'Park walk');

  const database = await createTestDatabase(connection);

  expect(await getEntry(database, DATE)).toMatchObject({ text: 'Park walk' });
});

test('refuses a newer database and leaves it unchanged', async () => {
  const connection = createTestConnection();
  await saveEntryText(await createTestDatabase(connection), DATE, 'Park walk');
  await connection.execAsync('PRAGMA user_version = 999');

  await expect(createTestDatabase(connection)).rejects.toMatchObject({ code: 'database_too_new' });

  expect(await connection.getAllAsync('SELECT text FROM entries')).toEqual([{ text: 'Park walk' }]);
});

test('rolls back a migration that fails midway', async () => {
  const database = await createTestDatabase();
  await saveEntryText(database, DATE, 'Park walk');
  const version = await getVersion(database);
  const migrations = [...Array(version), 'DELETE FROM entries; SELECT * FROM missingTable'];

  await expect(migrateDatabase(database, migrations)).rejects.toThrow('missingTable');

  expect(await getVersion(database)).toBe(version);
  expect(await getEntry(database, DATE)).not.toBeNull();
});
