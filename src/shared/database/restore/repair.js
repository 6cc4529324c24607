import { getLocalDate } from '../../lib/dates';
import { UserFacingError } from '../../lib/errors';
import { formatPhotoTag, parseNoteHtml } from '../../lib/noteHtml';
import { createDeletionTimestamp } from '../deletionTimestamp';
import { listNotesShowingPhoto, saveNoteWithPhotos } from '../notePhotos';
import { moveNote } from '../notes';
import { listOwnedPhotos, prepareOwnerRecord } from '../owners';
import { deleteRecord, getRecord, saveRecord } from '../records';
import { buildStagedIdsSql, forEachId, getStagedItem } from './staging';
import { restorePhoto, restoreRecord } from '../trash/restoreRecord';

// A backup that was cut short holds only part of some transactions. These repairs re-establish the
// library's invariants, and change nothing in a complete backup.

/** Adds `entry` by the trash's restore rule. It stays in the trash if a merge would pass a limit. */
async function placeEntry(transaction, entry) {
  const deletedAt = await createDeletionTimestamp(transaction);
  await saveRecord(transaction, 'entry', { ...entry, deletedAt });
  for (const photo of await listOwnedPhotos(transaction, entry.id)) {
    await saveRecord(transaction, 'photo', { ...photo, deletedAt });
  }
  await transaction.runScript('SAVEPOINT entryMerge');
  try {
    await restoreRecord(transaction, 'entry', entry.id);
  } catch (error) {
    if (!(error instanceof UserFacingError)) throw error;
    await transaction.runScript('ROLLBACK TO entryMerge');
  }
  await transaction.runScript('RELEASE entryMerge');
}

async function placeDuplicateEntry(transaction, id) {
  await placeEntry(transaction, (await getStagedItem(transaction, id)).record);
}

async function placeOrphanDrawing(transaction, id) {
  const { ownerType, ownerId, updatedAt } = await getRecord(transaction, 'drawing', id);
  const isOwnerPurged = (await getStagedItem(transaction, ownerId)) !== null;
  if (isOwnerPurged) {
    await deleteRecord(transaction, 'drawing', id);
  } else if (ownerType === 'note') {
    const note = await prepareOwnerRecord(transaction, { type: 'note', id: ownerId });
    await saveRecord(transaction, 'note', note);
  } else {
    // A drawing has no date of its own.
    const [photo] = await listOwnedPhotos(transaction, ownerId);
    const date = photo?.takenDate ?? getLocalDate(updatedAt);
    await placeEntry(transaction, { id: ownerId, date, text: '', createdAt: updatedAt, updatedAt });
  }
}

async function repairEntryPhoto(transaction, id) {
  const photo = await getRecord(transaction, 'photo', id);
  const owner = await getRecord(transaction, 'entry', photo.ownerId);
  if (!owner || owner.deletedAt) await restorePhoto(transaction, photo);
  else await saveRecord(transaction, 'photo', { ...photo, takenDate: owner.date });
}

async function repairNotePhoto(transaction, id) {
  const photo = await getRecord(transaction, 'photo', id);
  const owner = await getRecord(transaction, 'note', photo.ownerId);
  if (owner && !owner.deletedAt && owner.bodyHtml.includes(formatPhotoTag(id))) return;
  const [note] = await listNotesShowingPhoto(transaction, id);
  if (note) await saveRecord(transaction, 'photo', { ...photo, ownerId: note.id });
  else await restorePhoto(transaction, photo);
}

async function repairNoteBody(transaction, id) {
  const note = await getRecord(transaction, 'note', id);
  for (const photoId of parseNoteHtml(note.bodyHtml).photoIds) {
    const photo = await getRecord(transaction, 'photo', photoId);
    if (!photo || photo.deletedAt) {
      await saveNoteWithPhotos(transaction, note);
      return;
    }
  }
}

const REPAIRS = [
  {
    // An owner gets a second drawing only after its first was erased.
    selectSql: `${buildStagedIdsSql('drawing')} AND id NOT IN (SELECT id FROM drawings)`,
    repairRecord: (transaction, id) => deleteRecord(transaction, 'drawing', id),
  },
  {
    selectSql: `${buildStagedIdsSql('entry')} AND id NOT IN (SELECT id FROM entries)`,
    repairRecord: placeDuplicateEntry,
  },
  {
    selectSql: `SELECT id FROM drawings
      WHERE ownerId NOT IN (SELECT id FROM entries) AND ownerId NOT IN (SELECT id FROM notes)`,
    repairRecord: placeOrphanDrawing,
  },
  {
    selectSql: `SELECT id FROM photos WHERE deletedAt IS NULL AND ownerType = 'entry'
      AND NOT EXISTS (SELECT 1 FROM entries
        WHERE id = photos.ownerId AND deletedAt IS NULL AND date = photos.takenDate)`,
    repairRecord: repairEntryPhoto,
  },
  {
    selectSql: "SELECT id FROM photos WHERE deletedAt IS NULL AND ownerType = 'note'",
    repairRecord: repairNotePhoto,
  },
  {
    selectSql: "SELECT id FROM notes WHERE deletedAt IS NULL AND instr(bodyHtml, '<img') > 0",
    repairRecord: repairNoteBody,
  },
  {
    selectSql: `SELECT id FROM notes WHERE deletedAt IS NULL AND folderId IS NOT NULL
      AND NOT EXISTS (SELECT 1 FROM folders WHERE id = notes.folderId AND deletedAt IS NULL)`,
    repairRecord: (transaction, id) => moveNote(transaction, id, null),
  },
  {
    selectSql: `SELECT id FROM entries WHERE deletedAt IS NULL AND text = ''
      AND NOT EXISTS (SELECT 1 FROM drawings WHERE ownerId = entries.id)
      AND NOT EXISTS (SELECT 1 FROM photos WHERE ownerId = entries.id AND deletedAt IS NULL)`,
    repairRecord: (transaction, id) => deleteRecord(transaction, 'entry', id),
  },
];

export async function repairLibrary(transaction) {
  for (const { selectSql, repairRecord } of REPAIRS) {
    await forEachId(transaction, selectSql, (id) => repairRecord(transaction, id));
  }
}
