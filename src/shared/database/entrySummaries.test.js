import { saveEntryText } from './entries';
import { getMonthSummary, getOnThisDaySummary, listEntriesOnMonthDay } from './entrySummaries';
import { saveRecord } from './records';
import { trashRecord } from './trash/trashRecord';
import { addTestPhoto, createStorageServices } from '../../../dev/testing/storageServices';

const OWNER = { type: 'entry', date: '2026-11-17' };

let services;
let database;

async function saveEntries(dates) {
  for (const date of dates) await saveEntryText(database, date, `Entry of ${date}`);
}

async function getOwnerSummary() {
  return (await getMonthSummary(database, '2026-11')).entriesByDate[OWNER.date];
}

beforeEach(async () => {
  services = await createStorageServices();
  database = services.database;
});

test('summarizes only the dates of the month', async () => {
  await saveEntries(['2026-11-30', '2026-12-01', '2026-12-31', '2027-01-01']);

  const { entriesByDate } = await getMonthSummary(database, '2026-12');

  expect(Object.keys(entriesByDate)).toEqual(['2026-12-01', '2026-12-31']);
});

test('takes the first line that has text', async () => {
  await saveEntryText(database, OWNER.date, '\n\u3000\n公園を散歩した。\r\n夕方は雨。');

  expect(await getOwnerSummary()).toMatchObject({ firstLine: '公園を散歩した。' });
});

test('omits a trashed entry', async () => {
  const entry = await saveEntryText(database, OWNER.date, 'Park walk');
  await trashRecord(database, 'entry', entry.id);

  expect(await getOwnerSummary()).toBeUndefined();
  expect(await listEntriesOnMonthDay(database, '11-17')).toEqual([]);
});

test('omits a trashed photo', async () => {
  const trashedPhoto = await addTestPhoto(services, OWNER);
  const secondPhoto = await addTestPhoto(services, OWNER);
  const thirdPhoto = await addTestPhoto(services, OWNER);
  await trashRecord(database, 'photo', trashedPhoto.id);

  expect(await getOwnerSummary()).toMatchObject({ photoId: secondPhoto.id });
  expect(await listEntriesOnMonthDay(database, '11-17')).toMatchObject([
    { photoIds: [secondPhoto.id, thirdPhoto.id] },
  ]);
});

test('lists the dates of reminders that are not cancelled', async () => {
  const reminder = { time: '18:00', title: 'Bath', snoozeMinutes: 5 };
  await saveRecord(database, 'reminder', {
    ...reminder,
    id: '1',
    date: '2026-11-10',
    state: 'fired',
  });
  await saveRecord(database, 'reminder', {
    ...reminder,
    id: '2',
    date: '2026-11-20',
    state: 'cancelled',
  });

  expect((await getMonthSummary(database, '2026-11')).reminderDates).toEqual(['2026-11-10']);
});

test('prefers the latest earlier year for On this day', async () => {
  await saveEntries(['2020-11-17', '2024-11-17', '2025-11-18', '2026-11-17', '2027-11-17']);

  expect(await getOnThisDaySummary(database, '2026-11-17')).toMatchObject({ date: '2024-11-17' });
});

test('lists a month and day across all years, newest first', async () => {
  await saveEntries(['2020-11-17', '2027-11-17', '2025-11-18']);

  expect(await listEntriesOnMonthDay(database, '11-17')).toMatchObject([
    { date: '2027-11-17' },
    { date: '2020-11-17' },
  ]);
});

test.each([
  ['getMonthSummary', getMonthSummary, '2026-11', 'liveEntriesByDate'],
  ['getOnThisDaySummary', getOnThisDaySummary, '2026-11-17', 'liveEntriesByMonthDay'],
  ['listEntriesOnMonthDay', listEntriesOnMonthDay, '11-17', 'liveEntriesByMonthDay'],
])('%s searches indexes and scans no table', async (_, runQuery, argument, expectedIndex) => {
  const planRows = [];
  async function explainQuery(sql, parameters) {
    planRows.push(...(await database.getAll(`EXPLAIN QUERY PLAN ${sql}`, parameters)));
    return [];
  }

  await runQuery({ getAll: explainQuery }, argument);

  const plan = planRows.map(({ detail }) => detail).join('\n');
  expect(plan).toContain(expectedIndex);
  expect(plan).not.toContain('SCAN');
});
