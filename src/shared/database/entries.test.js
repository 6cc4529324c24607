import { getDrawing, saveDrawing } from './drawings';
import { getEntry, moveEntry, saveEntryText } from './entries';
import { listPhotos } from './photos';
import { listTrashItems } from './trash/trashItems';
import { trashRecord } from './trash/trashRecord';
import { createTestDatabase } from '../../../dev/testing/database';
import { createTestDrawing } from '../../../dev/testing/records';
import { addTestPhoto, createStorageServices } from '../../../dev/testing/storageServices';

const DATE = '2026-11-03';
const OWNER = { type: 'entry', date: DATE };

test.each(['', ' \n\u3000'])('saves no entry for the blank text %j', async (text) => {
  const database = await createTestDatabase();

  await saveEntryText(database, DATE, text);

  expect(await getEntry(database, DATE)).toBeNull();
});

test('hard-deletes an entry whose text is cleared', async () => {
  const database = await createTestDatabase();
  await saveEntryText(database, DATE, 'Park walk');

  await saveEntryText(database, DATE, '');

  expect(await database.getAll('SELECT * FROM entries')).toEqual([]);
});

test('keeps an entry that has only a drawing', async () => {
  const database = await createTestDatabase();
  await saveDrawing(database, OWNER, createTestDrawing());

  await saveEntryText(database, DATE, '');

  const drawing = await getDrawing(database, OWNER);
  expect(await getEntry(database, DATE)).toMatchObject({ drawingId: drawing.id });
});

test('hard-deletes an entry when its last stroke is erased', async () => {
  const database = await createTestDatabase();
  await saveDrawing(database, OWNER, createTestDrawing());

  await saveDrawing(database, OWNER, { ...createTestDrawing(), strokes: [] });

  expect(await database.getAll('SELECT id FROM entries UNION SELECT id FROM drawings')).toEqual([]);
});

test('hard-deletes an entry when its only photo goes to the trash', async () => {
  const services = await createStorageServices();
  const photo = await addTestPhoto(services, OWNER);

  await trashRecord(services.database, 'photo', photo.id);

  expect(await getEntry(services.database, DATE)).toBeNull();
  expect(await listTrashItems(services.database)).toMatchObject([{ type: 'photo' }]);
});

test('counts an emoji as one character of the text limit', async () => {
  const database = await createTestDatabase();
  const text = '🌸'.repeat(100_000);

  expect(await saveEntryText(database, DATE, text)).toMatchObject({ text });
});

test('refuses text past the limit and keeps the stored text', async () => {
  const database = await createTestDatabase();
  await saveEntryText(database, DATE, 'Park walk');

  await expect(saveEntryText(database, DATE, 'あ'.repeat(100_001))).rejects.toMatchObject({
    code: 'text_too_long',
  });

  expect(await getEntry(database, DATE)).toMatchObject({ text: 'Park walk' });
});

test('keeps the text that follows a NUL character', async () => {
  const database = await createTestDatabase();

  await saveEntryText(database, DATE, 'Park\0 walk');

  expect(await getEntry(database, DATE)).toMatchObject({ text: 'Park walk' });
});

test('refuses a 31st photo', async () => {
  const services = await createStorageServices();
  for (let index = 0; index < 30; index += 1) await addTestPhoto(services, OWNER);

  await expect(addTestPhoto(services, OWNER)).rejects.toMatchObject({ code: 'too_many_photos' });
});

test('moves an entry with its photos to a date that has none', async () => {
  const services = await createStorageServices();
  const photo = await addTestPhoto(services, OWNER);

  await moveEntry(services.database, DATE, '2026-11-04');

  expect(await listPhotos(services.database, { type: 'entry', date: '2026-11-04' })).toEqual([
    { ...photo, takenDate: '2026-11-04' },
  ]);
});

test('refuses to move an entry onto another', async () => {
  const database = await createTestDatabase();
  await saveEntryText(database, DATE, 'Park walk');
  await saveEntryText(database, '2026-11-04', 'Zoo');

  await expect(moveEntry(database, DATE, '2026-11-04')).rejects.toMatchObject({
    code: 'date_has_entry',
  });
});
