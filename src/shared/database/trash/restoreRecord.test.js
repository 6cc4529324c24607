import { createTestDrawing } from '../../../../dev/testing/records';
import { addTestPhoto, createStorageServices } from '../../../../dev/testing/storageServices';
import { formatPhotoTag } from '../../lib/noteHtml';
import { getDrawing, saveDrawing } from '../drawings';
import { getEntry, saveEntryText } from '../entries';
import { createFolder } from '../folders';
import { createNote, getNote } from '../notes';
import { listPhotos } from '../photos';
import { getRecord } from '../records';
import { purgeItems } from './purge';
import { restoreRecord } from './restoreRecord';
import { listTrashItems } from './trashItems';
import { trashRecord } from './trashRecord';

const DATE = '2026-11-03';
const OWNER = { type: 'entry', date: DATE };

let services;
let database;

// The clock stands still, so every deletion in a test happens in the same millisecond.
beforeEach(async () => {
  jest.useFakeTimers({ now: Date.UTC(2026, 10, 17) });
  services = await createStorageServices();
  database = services.database;
});

async function trashEntry() {
  const { id } = await getEntry(database, DATE);
  await trashRecord(database, 'entry', id);
  return id;
}

describe('an entry', () => {
  test('is listed without the photos that were trashed with it', async () => {
    await addTestPhoto(services, OWNER);

    const id = await trashEntry();

    expect(await listTrashItems(database)).toMatchObject([{ type: 'entry', id }]);
  });

  test('returns with its photos, except one that was deleted earlier', async () => {
    const deletedPhoto = await addTestPhoto(services, OWNER);
    const keptPhoto = await addTestPhoto(services, OWNER);
    await trashRecord(database, 'photo', deletedPhoto.id);

    await restoreRecord(database, 'entry', await trashEntry());

    expect(await listPhotos(database, OWNER)).toEqual([keptPhoto]);
  });

  test('appends its text to the live entry of its date', async () => {
    await saveEntryText(database, DATE, 'Morning');
    const id = await trashEntry();
    await saveEntryText(database, DATE, 'Evening');

    await restoreRecord(database, 'entry', id);

    expect(await database.getAll('SELECT text FROM entries')).toEqual([
      { text: 'Evening\n\nMorning' },
    ]);
  });

  test('appends its photos even past 30', async () => {
    const restoredPhoto = await addTestPhoto(services, OWNER);
    const id = await trashEntry();
    for (let index = 0; index < 30; index += 1) await addTestPhoto(services, OWNER);

    await restoreRecord(database, 'entry', id);

    expect((await listPhotos(database, OWNER))[30].id).toBe(restoredPhoto.id);
  });

  test('places its drawing below the existing one', async () => {
    await saveDrawing(database, OWNER, createTestDrawing({ points: [[1, 2, 0]] }));
    const id = await trashEntry();
    await saveDrawing(database, OWNER, createTestDrawing({ points: [[5, 6, 0]] }));

    await restoreRecord(database, 'entry', id);

    expect(await getDrawing(database, OWNER)).toMatchObject({
      height: 400,
      strokes: [{ points: [[5, 6, 0]] }, { points: [[1, 202, 0]] }],
    });
  });

  test('stays in the trash if the merged text would pass the limit', async () => {
    await saveEntryText(database, DATE, 'あ'.repeat(60_000));
    const id = await trashEntry();
    const liveEntry = await saveEntryText(database, DATE, 'い'.repeat(60_000));

    await expect(restoreRecord(database, 'entry', id)).rejects.toMatchObject({
      code: 'merged_text_too_long',
    });

    expect(await listTrashItems(database)).toMatchObject([{ id }]);
    expect(await getEntry(database, DATE)).toMatchObject(liveEntry);
  });

  test('stays in the trash if the merged drawing would pass the limit', async () => {
    const drawing = createTestDrawing({ points: Array(60_000).fill([1, 1, 0]) });
    await saveDrawing(database, OWNER, drawing);
    const id = await trashEntry();
    await saveDrawing(database, OWNER, drawing);

    await expect(restoreRecord(database, 'entry', id)).rejects.toMatchObject({
      code: 'drawing_too_large',
    });

    expect(await listTrashItems(database)).toMatchObject([{ id }]);
  });
});

describe('a note in a folder', () => {
  let folder;
  let note;

  beforeEach(async () => {
    folder = await createFolder(database, { name: 'Recipes' });
    note = await createNote(database, { folderId: folder.id, title: 'Soup' });
    await trashRecord(database, 'note', note.id);
  });

  test('returns to its folder', async () => {
    await restoreRecord(database, 'note', note.id);

    expect(await getNote(database, note.id)).toEqual(note);
  });

  test('goes to Notes when its folder is trashed', async () => {
    await trashRecord(database, 'folder', folder.id);

    await restoreRecord(database, 'note', note.id);

    expect(await getNote(database, note.id)).toEqual({ ...note, folderId: null });
  });

  test('goes to Notes when its folder was purged', async () => {
    await trashRecord(database, 'folder', folder.id);
    await purgeItems(database, services.fileStorage, [{ type: 'folder', id: folder.id }]);

    await restoreRecord(database, 'note', note.id);

    expect(await getNote(database, note.id)).toEqual({ ...note, folderId: null });
  });

  test('stays in the trash when its folder, deleted later, returns with another note', async () => {
    const otherNote = await createNote(database, { folderId: folder.id, title: 'Curry' });
    await trashRecord(database, 'folder', folder.id);

    await restoreRecord(database, 'folder', folder.id);

    expect(await getNote(database, otherNote.id)).toEqual(otherNote);
    expect(await listTrashItems(database)).toMatchObject([{ id: note.id }]);
  });
});

describe('a photo', () => {
  test('returns to its position in its entry', async () => {
    const photos = [await addTestPhoto(services, OWNER), await addTestPhoto(services, OWNER)];
    await trashRecord(database, 'photo', photos[0].id);

    await restoreRecord(database, 'photo', photos[0].id);

    expect(await listPhotos(database, OWNER)).toEqual(photos);
  });

  test('gets a new entry when its own is trashed', async () => {
    await saveEntryText(database, DATE, 'Zoo');
    const photo = await addTestPhoto(services, OWNER);
    await trashRecord(database, 'photo', photo.id);
    const entryId = await trashEntry();

    await restoreRecord(database, 'photo', photo.id);

    expect(await listPhotos(database, OWNER)).toMatchObject([{ id: photo.id }]);
    expect(await listTrashItems(database)).toMatchObject([{ id: entryId }]);
  });

  test('goes into a new note when its own is trashed', async () => {
    const note = await createNote(database, { title: 'Kyoto' });
    const photo = await addTestPhoto(services, { type: 'note', id: note.id });
    await trashRecord(database, 'photo', photo.id);
    await trashRecord(database, 'note', note.id);

    await restoreRecord(database, 'photo', photo.id);

    const { ownerId } = await getRecord(database, 'photo', photo.id);
    expect(await getNote(database, ownerId)).toMatchObject({
      title: '',
      bodyHtml: formatPhotoTag(photo.id),
      deletedAt: null,
    });
  });
});
