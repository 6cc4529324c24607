import { createDeletionTimestamp } from './deletionTimestamp';
import { listOwnedPhotos, saveUnlessEmpty } from './owners';
import { findRecords, getRecord, saveRecord } from './records';
import { formatPhotoTag, parseNoteHtml } from '../lib/noteHtml';

// Pasting lets several notes show one photo. While any live note shows it, the photo is live and
// one of those notes owns it, so a purge never removes a photo that a live note shows.

export function listNotesShowingPhoto(database, photoId) {
  return findRecords(database, 'note', 'deletedAt IS NULL AND instr(bodyHtml, ?) > 0', [
    formatPhotoTag(photoId),
  ]);
}

/** Transfers a note's photo to another live note that shows it, or trashes it at `deletedAt`. */
export async function releaseNotePhoto(transaction, photo, deletedAt) {
  const notes = await listNotesShowingPhoto(transaction, photo.id);
  const nextOwner = notes.find((note) => note.id !== photo.ownerId);
  const changes = nextOwner ? { ownerId: nextOwner.id } : { deletedAt };
  await saveRecord(transaction, 'photo', { ...photo, ...changes });
}

/**
 * Saves a live note and makes its photos agree with its body: a photo that left the body is
 * released, a trashed one in the body is restored, and the tag of a purged one is removed.
 */
export async function saveNoteWithPhotos(transaction, note) {
  const { html, photoIds } = parseNoteHtml(note.bodyHtml);
  let bodyHtml = html;
  for (const photoId of photoIds) {
    const photo = await getRecord(transaction, 'photo', photoId);
    if (photo?.ownerType !== 'note') {
      bodyHtml = bodyHtml.replaceAll(formatPhotoTag(photoId), '');
    } else if (photo.deletedAt) {
      await saveRecord(transaction, 'photo', { ...photo, ownerId: note.id, deletedAt: null });
    }
  }
  for (const photo of await listOwnedPhotos(transaction, note.id)) {
    if (!photoIds.includes(photo.id)) {
      await releaseNotePhoto(transaction, photo, await createDeletionTimestamp(transaction));
    }
  }
  return saveUnlessEmpty(transaction, 'note', { ...note, bodyHtml });
}
