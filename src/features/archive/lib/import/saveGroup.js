import { getDrawing, saveDrawing } from '../../../../shared/database/drawings';
import { appendToEntry } from '../../../../shared/database/entryMerge';
import { saveNoteWithPhotos } from '../../../../shared/database/notePhotos';
import { findOwnerRecord, getLiveFolderId } from '../../../../shared/database/owners';
import { attachPhoto, setPhotoKeywords } from '../../../../shared/database/photos';
import { getRecord, saveRecord } from '../../../../shared/database/records';
import { replaceSettings } from '../../../../shared/database/settingsRecord';
import { restorePhoto, restoreRecord } from '../../../../shared/database/trash/restoreRecord';

/**
 * A photo that several notes show travels with each of them. The first note to arrive owns it,
 * since the others may be in a part that is never imported, until its owner in the archive arrives.
 */
async function addNote(transaction, { record: note, photos: shownPhotos }, newPhotos) {
  const ownership = { ownerType: 'note', ownerId: note.id, deletedAt: note.deletedAt };
  for (const photo of shownPhotos) {
    if (newPhotos.includes(photo)) {
      await saveRecord(transaction, 'photo', photo.deletedAt ? photo : { ...photo, ...ownership });
    } else if (photo.ownerId === note.id && !note.deletedAt) {
      const storedPhoto = await getRecord(transaction, 'photo', photo.id);
      if (storedPhoto?.ownerType !== 'note') continue;
      await saveRecord(transaction, 'photo', { ...storedPhoto, ...ownership });
    }
  }
  if (note.deletedAt) return saveRecord(transaction, 'note', note);
  const folderId = await getLiveFolderId(transaction, note.folderId);
  return saveNoteWithPhotos(transaction, { ...note, folderId });
}

async function addGroup(transaction, group, { photos }) {
  const { type, record, drawing } = group;
  if (drawing) {
    const isIdTaken = await getRecord(transaction, 'drawing', drawing.id);
    const id = isIdTaken ? transaction.createId() : drawing.id;
    await saveRecord(transaction, 'drawing', { ...drawing, id });
  }
  if (type === 'settings') {
    await replaceSettings(transaction, record.preferences);
  } else if (type === 'note') {
    await addNote(transaction, group, photos);
  } else if (type === 'photo' && !record.deletedAt) {
    await restorePhoto(transaction, photos[0]);
  } else {
    if (type !== 'photo') await saveRecord(transaction, type, record);
    for (const photo of photos) await saveRecord(transaction, 'photo', photo);
  }
}

async function mergeGroup(
  transaction,
  { record },
  { content, photos, storedRecord },
  mergeTargetIds,
) {
  await appendToEntry(transaction, record.date, { ...content, photos });
  content.mergedIds.forEach((id) => mergeTargetIds.set(id, storedRecord.id));
}

async function addMissingContent(transaction, { type }, { photos, missingDrawing, storedRecord }) {
  const owner = { type, id: storedRecord?.id, date: storedRecord?.date };
  for (const photo of photos) {
    await attachPhoto(transaction, owner, { ...photo, takenDate: owner.date ?? photo.takenDate });
  }
  if (missingDrawing && !(await getDrawing(transaction, owner))) {
    await saveDrawing(transaction, owner, missingDrawing);
  }
}

async function restoreGroup(transaction, group, plan, mergeTargetIds) {
  const { id, date } = plan.storedRecord;
  await restoreRecord(transaction, group.type, id);
  if (group.type === 'entry') {
    const entry = await findOwnerRecord(transaction, { type: 'entry', date });
    entry.mergedIds.forEach((mergedId) => mergeTargetIds.set(mergedId, entry.id));
  }
  await addMissingContent(transaction, group, plan);
}

const OPERATIONS = {
  add: addGroup,
  merge: mergeGroup,
  keep: addMissingContent,
  restore: restoreGroup,
};

/** Carries out a plan from `planGroup`. The files of its photos are already written. */
export async function saveGroup(transaction, group, plan, mergeTargetIds) {
  await OPERATIONS[plan.action]?.(transaction, group, plan, mergeTargetIds);
  for (const id of plan.trashedPhotoIds) await restoreRecord(transaction, 'photo', id);
  for (const { id, keywords } of plan.keywordUpdates) {
    await setPhotoKeywords(transaction, id, keywords);
  }
}
