import { openEntrySession } from './entrySession';
import { createTestDatabase } from '../../../../dev/testing/database';
import { saveDrawing } from '../../../shared/database/drawings';
import { getEntry, saveEntryText } from '../../../shared/database/entries';
import { appendToEntry } from '../../../shared/database/entryMerge';

const DATE = '2026-11-03';
const OWNER = { type: 'entry', date: DATE };
const DRAWING = {
  strokes: [{ color: '#282422', width: 3, points: [[10, 10, 0]] }],
  width: 350,
  height: 200,
};
let database;
let session;

beforeEach(async () => {
  database = await createTestDatabase();
  session = await openEntrySession(database, DATE);
});

async function getStoredText() {
  return (await getEntry(database, DATE)).text;
}

test.each(['Park', ' \n', 'a\0b', '\ud83d'])('its own save of %j is not external', async (text) => {
  await session.saveText(text);
  expect(await session.isStale()).toBe(false);

  await session.saveText('Replaced');
  expect(await getStoredText()).toBe('Replaced');
});

test('every save keeps text that was appended after the editor loaded', async () => {
  await session.saveText('Park');
  await appendToEntry(database, DATE, { text: 'Restored', photos: [] });

  await session.saveText('Park walk');
  await session.saveText('Walk');

  expect(await getStoredText()).toBe('Walk\n\nRestored');
});

test('a save keeps text that replaced the loaded text', async () => {
  await session.saveText('Park');
  await saveEntryText(database, DATE, 'From the backup');

  await session.saveText('Park walk');

  expect(await getStoredText()).toBe('Park walk\n\nFrom the backup');
});

test('clearing the editor keeps text that it has not loaded', async () => {
  await saveEntryText(database, DATE, 'Restored');

  await session.saveText(' ');

  expect(await getStoredText()).toBe('Restored');
});

test('stays stale after a save that kept external text', async () => {
  await saveEntryText(database, DATE, 'Restored');

  await session.saveText('Park');

  expect(await session.isStale()).toBe(true);
});

test('a refused save leaves the session current', async () => {
  await session.saveText('Park');

  await expect(session.saveText('x'.repeat(100_001))).rejects.toThrow('text_too_long');

  expect(await session.isStale()).toBe(false);
});

test('its own drawing save is not external', async () => {
  await session.runDrawingSave(() => saveDrawing(database, OWNER, DRAWING));

  expect(await session.isStale()).toBe(false);
});

test('a merged drawing makes it stale', async () => {
  await session.runDrawingSave(() => saveDrawing(database, OWNER, DRAWING));

  await appendToEntry(database, DATE, { text: '', photos: [], drawing: DRAWING });

  expect(await session.isStale()).toBe(true);
});
