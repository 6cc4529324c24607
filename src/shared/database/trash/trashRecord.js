import { getTimestamp } from '../../lib/dates';
import { formatPhotoTag } from '../../lib/noteHtml';
import { createDeletionTimestamp } from '../deletionTimestamp';
import { listNotesShowingPhoto, releaseNotePhoto } from '../notePhotos';
import { listFolderNotes } from '../notes';
import { listOwnedPhotos, saveUnlessEmpty } from '../owners';
import { getRecord, saveRecord } from '../records';

async function trashEntry(transaction, entry, deletedAt) {
  await saveRecord(transaction, 'entry', { ...entry, deletedAt });
  for (const photo of await listOwnedPhotos(transaction, entry.id)) {
    await saveRecord(transaction, 'photo', { ...photo, deletedAt });
  }
}

async function trashNote(transaction, note, deletedAt) {
  await saveRecord(transaction, 'note', { ...note, deletedAt });
  for (const photo of await listOwnedPhotos(transaction, note.id)) {
    await releaseNotePhoto(transaction, photo, deletedAt);
  }
}

async function trashFolder(transaction, folder, deletedAt) {
  await saveRecord(transaction, 'folder', { ...folder, deletedAt });
  const notes = await listFolderNotes(transaction, folder.id);
  for (const note of notes) await trashNote(transaction, note, deletedAt);
}

async function trashPhoto(transaction, photo, deletedAt) {
  await saveRecord(transaction, 'photo', { ...photo, deletedAt });
  const updatedAt = getTimestamp();
  if (photo.ownerType === 'entry') {
    const entry = await getRecord(transaction, 'entry', photo.ownerId);
    if (entry) await saveUnlessEmpty(transaction, 'entry', { ...entry, updatedAt });
    return;
  }
  for (const note of await listNotesShowingPhoto(transaction, photo.id)) {
    const bodyHtml = note.bodyHtml.replaceAll(formatPhotoTag(photo.id), '');
    await saveUnlessEmpty(transaction, 'note', { ...note, bodyHtml, updatedAt });
  }
}

const TRASH_OPERATIONS = {
  entry: trashEntry,
  note: trashNote,
  folder: trashFolder,
  photo: trashPhoto,
};

/** Moves a live entry, note, folder or photo to the trash, with the live records that it owns. */
export function trashRecord(database, type, id) {
  return database.runTransaction(async (transaction) => {
    const record = await getRecord(transaction, type, id);
    if (!record || record.deletedAt) return;
    await TRASH_OPERATIONS[type](transaction, record, await createDeletionTimestamp(transaction));
  });
}
