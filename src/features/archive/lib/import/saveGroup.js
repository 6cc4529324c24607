import { appendToEntry } from '../../../../shared/database/entryMerge';
import { saveNoteWithPhotos } from '../../../../shared/database/notePhotos';
import { getLiveFolderId } from '../../../../shared/database/owners';
import { attachPhoto } from '../../../../shared/database/photos';
import { getRecord, saveRecord } from '../../../../shared/database/records';
import { replaceSettings } from '../../../../shared/database/settingsRecord';
import { restorePhoto } from '../../../../shared/database/trash/restoreRecord';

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

async function addMissingPhotos(transaction, { type }, { photos, storedRecord }) {
  for (const photo of photos) {
    const { id, date = photo.takenDate } = storedRecord;
    await attachPhoto(transaction, { type, id, date }, { ...photo, takenDate: date });
  }
}

const OPERATIONS = { add: addGroup, merge: mergeGroup, keep: addMissingPhotos };

/** Carries out a plan from `planGroup`. The files of its photos are already written. */
export async function saveGroup(transaction, group, plan, mergeTargetIds) {
  await OPERATIONS[plan.action]?.(transaction, group, plan, mergeTargetIds);
}
