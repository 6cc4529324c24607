import { findOwnerRecord, listOwnedPhotos, prepareOwnerRecord } from './owners';
import { getRecord, saveRecord } from './records';
import { getToday } from '../lib/dates';
import {
  assertWithinLimit,
  countCharacters,
  MAX_ENTRY_PHOTO_COUNT,
  MAX_KEYWORD_COUNT,
  MAX_KEYWORD_LENGTH,
} from '../lib/limits';
import { formatPhotoTag } from '../lib/noteHtml';

/** Returns the owner's live photos in display order. */
export async function listPhotos(database, owner) {
  const ownerRecord = await findOwnerRecord(database, owner);
  return ownerRecord ? listOwnedPhotos(database, ownerRecord.id) : [];
}

/**
 * Saves `photo` as the owner's last photo, and creates the owner's record if it has none. A note's
 * body gets the photo's tag, so the note shows the photo even if its editor has closed.
 */
export async function attachPhoto(transaction, owner, photo) {
  const ownerRecord = await prepareOwnerRecord(transaction, owner);
  const photoTag = formatPhotoTag(photo.id);
  if (owner.type === 'note' && !ownerRecord.bodyHtml.includes(photoTag)) {
    ownerRecord.bodyHtml += photoTag;
  }
  await saveRecord(transaction, owner.type, ownerRecord);
  const { nextOrder } = await transaction.getFirst(
    'SELECT coalesce(max("order") + 1, 0) AS nextOrder FROM photos WHERE ownerId = ?',
    [ownerRecord.id],
  );
  return saveRecord(transaction, 'photo', {
    ...photo,
    ownerType: owner.type,
    ownerId: ownerRecord.id,
    order: photo.ownerId === ownerRecord.id ? photo.order : nextOrder,
    deletedAt: ownerRecord.deletedAt,
  });
}

/** Adds a photo whose files are already written. */
export function addPhoto(database, owner, { id, width, height, byteCount, remoteKey }) {
  return database.runTransaction(async (transaction) => {
    if (owner.type === 'entry') {
      const photos = await listPhotos(transaction, owner);
      assertWithinLimit('too_many_photos', photos.length + 1, MAX_ENTRY_PHOTO_COUNT);
    }
    const takenDate = owner.type === 'entry' ? owner.date : getToday();
    const photo = { id, width, height, byteCount, remoteKey, takenDate, keywords: [] };
    return attachPhoto(transaction, owner, photo);
  });
}

export function setPhotoKeywords(database, photoId, keywords) {
  return database.runTransaction(async (transaction) => {
    assertWithinLimit('too_many_keywords', keywords.length, MAX_KEYWORD_COUNT);
    for (const keyword of keywords) {
      assertWithinLimit('keyword_too_long', countCharacters(keyword), MAX_KEYWORD_LENGTH);
    }
    const photo = await getRecord(transaction, 'photo', photoId);
    return saveRecord(transaction, 'photo', { ...photo, keywords });
  });
}
