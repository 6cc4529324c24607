import { getDrawingByOwnerId } from '../drawings';
import { getEntry } from '../entries';
import { appendToEntry } from '../entryMerge';
import { saveNoteWithPhotos } from '../notePhotos';
import { listFolderNotes } from '../notes';
import { getLiveFolderId, listOwnedPhotos } from '../owners';
import { attachPhoto } from '../photos';
import { deleteRecord, getRecord, saveRecord } from '../records';

async function restoreEntry(transaction, entry) {
  const photos = await listOwnedPhotos(transaction, entry.id, entry.deletedAt);
  if (await getEntry(transaction, entry.date)) {
    const drawing = await getDrawingByOwnerId(transaction, entry.id);
    const mergedIds = [entry.id, ...entry.mergedIds];
    await appendToEntry(transaction, entry.date, { text: entry.text, photos, drawing, mergedIds });
    if (drawing) await deleteRecord(transaction, 'drawing', drawing.id);
    await deleteRecord(transaction, 'entry', entry.id);
    return;
  }
  await saveRecord(transaction, 'entry', { ...entry, deletedAt: null });
  for (const photo of photos) await saveRecord(transaction, 'photo', { ...photo, deletedAt: null });
}

async function restoreNote(transaction, note) {
  const folderId = await getLiveFolderId(transaction, note.folderId);
  await saveNoteWithPhotos(transaction, { ...note, folderId, deletedAt: null });
}

async function restoreFolder(transaction, folder) {
  await saveRecord(transaction, 'folder', { ...folder, deletedAt: null });
  const notes = await listFolderNotes(transaction, folder.id, folder.deletedAt);
  for (const note of notes) await restoreNote(transaction, note);
}

/** Makes `photo` live in its date's entry or in its note, creating one if there is no live one. */
export async function restorePhoto(transaction, photo) {
  if (photo.ownerType === 'entry') {
    await attachPhoto(transaction, { type: 'entry', date: photo.takenDate }, photo);
    return;
  }
  const note = await getRecord(transaction, 'note', photo.ownerId);
  // A note that became empty has no record, but its editor may still be open under that id.
  const id = note?.deletedAt ? transaction.createId() : photo.ownerId;
  await attachPhoto(transaction, { type: 'note', id }, photo);
}

const RESTORE_OPERATIONS = {
  entry: restoreEntry,
  note: restoreNote,
  folder: restoreFolder,
  photo: restorePhoto,
};

/** Restores a trashed record, with the records that were trashed together with it. */
export function restoreRecord(database, type, id) {
  return database.runTransaction(async (transaction) => {
    const record = await getRecord(transaction, type, id);
    if (record?.deletedAt) await RESTORE_OPERATIONS[type](transaction, record);
  });
}
