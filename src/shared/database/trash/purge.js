import { formatPhotoTag } from '../../lib/noteHtml';
import { listFolderNotes } from '../notes';
import { getDrawingId, listOwnedPhotos } from '../owners';
import { deleteUnreferencedPhotoFiles } from '../photoFileCleanup';
import { deleteRecord, findRecords, getRecord, saveRecord } from '../records';
import { countDaysLeft, listTrashItems } from './trashItems';

/** Deletes the photo of a purged owner, unless another trashed note still shows it. */
async function purgeOwnedPhoto(transaction, photo) {
  const [note] = await findRecords(
    transaction,
    'note',
    'deletedAt IS NOT NULL AND instr(bodyHtml, ?) > 0 LIMIT 1',
    [formatPhotoTag(photo.id)],
  );
  if (note) {
    const transferredPhoto = { ...photo, ownerId: note.id, deletedAt: note.deletedAt };
    await saveRecord(transaction, 'photo', transferredPhoto);
  } else {
    await deleteRecord(transaction, 'photo', photo.id);
  }
}

async function purgeRecord(transaction, type, id) {
  const record = await getRecord(transaction, type, id);
  if (!record?.deletedAt) return;
  await deleteRecord(transaction, type, id);
  if (type === 'folder') {
    const notes = await listFolderNotes(transaction, id, record.deletedAt);
    for (const note of notes) await purgeRecord(transaction, 'note', note.id);
  } else if (type !== 'photo') {
    const drawingId = await getDrawingId(transaction, id);
    if (drawingId) await deleteRecord(transaction, 'drawing', drawingId);
    for (const photo of await listOwnedPhotos(transaction, id, record.deletedAt)) {
      await purgeOwnedPhoto(transaction, photo);
    }
  }
}

/** Deletes trashed `items` (`{type, id}`) permanently, with what they own and their files. */
export async function purgeItems(database, fileStorage, items) {
  await database.runTransaction(async (transaction) => {
    for (const { type, id } of items) await purgeRecord(transaction, type, id);
  });
  await deleteUnreferencedPhotoFiles(database, fileStorage);
}

export async function purgeExpiredItems(database, fileStorage) {
  const items = await listTrashItems(database);
  const expiredItems = items.filter((item) => countDaysLeft(item.deletedAt) === 0);
  await purgeItems(database, fileStorage, expiredItems);
}

export async function emptyTrash(database, fileStorage) {
  await purgeItems(database, fileStorage, await listTrashItems(database));
}
