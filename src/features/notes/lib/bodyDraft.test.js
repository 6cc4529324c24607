import { createBodyDraft } from './bodyDraft';
import { addTestPhoto, createStorageServices } from '../../../../dev/testing/storageServices';
import { createNote, getNote } from '../../../shared/database/notes';
import { getRecord } from '../../../shared/database/records';
import { restoreRecord } from '../../../shared/database/trash/restoreRecord';
import { trashRecord } from '../../../shared/database/trash/trashRecord';
import { formatPhotoTag } from '../../../shared/lib/noteHtml';

/** Opens a draft of a note whose body is "<p>Text</p>" and one photo. */
async function openDraft() {
  const services = await createStorageServices();
  const { database } = services;
  const { id: noteId } = await createNote(database, { bodyHtml: '<p>Text</p>' });
  const addPhoto = () => addTestPhoto(services, { type: 'note', id: noteId });
  const getStoredHtml = async () => (await getNote(database, noteId)).bodyHtml;
  const photo = await addPhoto();
  const onPhotoChange = jest.fn();
  const initialHtml = await getStoredHtml();
  const draft = createBodyDraft({ database, noteId, initialHtml, onPhotoChange });
  const photoTag = formatPhotoTag(photo.id);
  return { database, draft, photo, photoTag, onPhotoChange, addPhoto, getStoredHtml };
}

test('keeps a photo that was imported after the page’s last report', async () => {
  const { draft, photoTag, addPhoto, getStoredHtml } = await openDraft();
  draft.setPageBody({ html: `<p>Edited</p>${photoTag}`, revision: 0 });
  const newPhoto = await addPhoto();

  await draft.saveBody();

  expect(await getStoredHtml()).toBe(`<p>Edited</p>${photoTag}${formatPhotoTag(newPhoto.id)}`);
});

test('does not restore a trashed photo from a report that was in flight', async () => {
  const { database, draft, photo, photoTag, getStoredHtml } = await openDraft();
  await trashRecord(database, 'photo', photo.id);
  await draft.syncPhotos();

  draft.setPageBody({ html: `<p>Edited</p>${photoTag}`, revision: 0 });
  await draft.saveBody();

  expect(await getStoredHtml()).toBe('<p>Edited</p>');
});

test('restores a trashed photo that the page adds after it has applied the removal', async () => {
  const { database, draft, photo, photoTag } = await openDraft();
  await trashRecord(database, 'photo', photo.id);
  await draft.syncPhotos();

  draft.setPageBody({ html: photoTag, revision: 1 });
  await draft.saveBody();

  expect(await getRecord(database, 'photo', photo.id)).toMatchObject({ deletedAt: null });
});

test('reports a deletion and its undo as consecutive revisions', async () => {
  const { database, draft, photo, onPhotoChange } = await openDraft();

  await trashRecord(database, 'photo', photo.id);
  await draft.syncPhotos();
  await restoreRecord(database, 'photo', photo.id);
  await draft.syncPhotos();

  expect(onPhotoChange.mock.calls).toEqual([
    [{ revision: 1, addedIds: [], removedIds: [photo.id] }],
    [{ revision: 2, addedIds: [photo.id], removedIds: [] }],
  ]);
});

test('does not report the draft’s own removal of a photo', async () => {
  const { draft, onPhotoChange } = await openDraft();
  draft.setPageBody({ html: '<p>Text</p>', revision: 0 });

  await Promise.all([draft.saveBody(), draft.syncPhotos()]);

  expect(onPhotoChange).not.toHaveBeenCalled();
});

test('reports a pasted photo that has no record as removed', async () => {
  const { database, draft, photoTag, onPhotoChange } = await openDraft();
  const purgedId = database.createId();
  draft.setPageBody({ html: photoTag + formatPhotoTag(purgedId), revision: 0 });

  await draft.saveBody();

  expect(onPhotoChange).toHaveBeenCalledWith({ revision: 1, addedIds: [], removedIds: [purgedId] });
});

test('reduces the stored HTML to the schema before a page loads it', () => {
  const initialHtml = '<p onclick="run()">Text</p><img src="https://example.invalid/a.png">';

  expect(createBodyDraft({ initialHtml }).getBody()).toEqual({ html: '<p>Text</p>', revision: 0 });
});
