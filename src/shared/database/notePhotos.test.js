import { createNote, getNote, saveNote } from './notes';
import { getRecord } from './records';
import { formatPhotoTag } from '../lib/noteHtml';
import { emptyTrash, purgeItems } from './trash/purge';
import { restoreRecord } from './trash/restoreRecord';
import { listTrashItems } from './trash/trashItems';
import { trashRecord } from './trash/trashRecord';
import { addTestPhoto, createStorageServices } from '../../../dev/testing/storageServices';

let services;
let database;
let note;
let photo;

beforeEach(async () => {
  services = await createStorageServices();
  database = services.database;
  note = await createNote(database, { title: 'Kyoto' });
  photo = await addTestPhoto(services, { type: 'note', id: note.id });
});

function pastePhotoIntoNewNote() {
  return createNote(database, { title: 'Copy', bodyHtml: formatPhotoTag(photo.id) });
}

test('puts an added photo in the body of its note', async () => {
  expect((await getNote(database, note.id)).bodyHtml).toBe(formatPhotoTag(photo.id));
});

test('trashes a photo that is removed from the body', async () => {
  await saveNote(database, { id: note.id, bodyHtml: '' });

  expect(await listTrashItems(database)).toMatchObject([{ type: 'photo', id: photo.id }]);
});

test('restores a removed photo that is pasted into another note', async () => {
  await saveNote(database, { id: note.id, bodyHtml: '' });

  const otherNote = await pastePhotoIntoNewNote();

  expect(await getRecord(database, 'photo', photo.id)).toMatchObject({
    ownerId: otherNote.id,
    deletedAt: null,
  });
});

test('keeps a copied photo when its first note is purged', async () => {
  const otherNote = await pastePhotoIntoNewNote();

  await trashRecord(database, 'note', note.id);
  await emptyTrash(database, services.fileStorage);

  expect(await getRecord(database, 'photo', photo.id)).toMatchObject({
    ownerId: otherNote.id,
    deletedAt: null,
  });
});

test('restores a trashed note with a photo whose other note was purged', async () => {
  const otherNote = await pastePhotoIntoNewNote();
  await trashRecord(database, 'note', note.id);
  await trashRecord(database, 'note', otherNote.id);
  await purgeItems(database, services.fileStorage, [{ type: 'note', id: otherNote.id }]);

  await restoreRecord(database, 'note', note.id);

  expect(await getRecord(database, 'photo', photo.id)).toMatchObject({
    ownerId: note.id,
    deletedAt: null,
  });
});

test('removes a deleted photo from every note that shows it', async () => {
  await pastePhotoIntoNewNote();

  await trashRecord(database, 'photo', photo.id);

  expect(await database.getAll('SELECT bodyHtml FROM notes')).toEqual([
    { bodyHtml: '' },
    { bodyHtml: '' },
  ]);
});

test('drops the tag of a purged photo from pasted HTML', async () => {
  await trashRecord(database, 'photo', photo.id);
  await emptyTrash(database, services.fileStorage);

  expect(await pastePhotoIntoNewNote()).toMatchObject({ bodyHtml: '' });
});
