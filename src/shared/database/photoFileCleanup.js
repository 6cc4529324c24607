import { getTimestamp, MILLISECONDS_PER_DAY } from '../lib/dates';
import { getPhotoPath, getThumbnailPath } from '../lib/photoPaths';

// A photo's files are written before its row and deleted after it. While they have no row, they
// are listed in unreferencedPhotoFiles, so a crash at any step leaves no orphan file.

const RESERVATION_MILLISECONDS = 7 * MILLISECONDS_PER_DAY;
const IMMEDIATE_DELETION = '';

export function schedulePhotoFileDeletion(transaction, photoId, deleteAfter = IMMEDIATE_DELETION) {
  return transaction.runStatement(
    `INSERT OR REPLACE INTO unreferencedPhotoFiles (photoId, deleteAfter)
     SELECT ?, ? WHERE NOT EXISTS (SELECT 1 FROM photos WHERE id = ?)`,
    [photoId, deleteAfter, photoId],
  );
}

export function cancelPhotoFileDeletion(transaction, photoId) {
  return transaction.runStatement('DELETE FROM unreferencedPhotoFiles WHERE photoId = ?', [
    photoId,
  ]);
}

/** Call before writing the files of `photoIds`. Files that get no row are deleted after 7 days. */
export function reservePhotoFiles(database, photoIds) {
  const deleteAfter = new Date(Date.now() + RESERVATION_MILLISECONDS).toISOString();
  return database.runTransaction(async (transaction) => {
    for (const photoId of photoIds) {
      await schedulePhotoFileDeletion(transaction, photoId, deleteAfter);
    }
  });
}

async function deleteNextPhotoFiles(transaction, fileStorage) {
  // A running restore may already have counted the file of a staged photo as present.
  const rows = await transaction.getAll(
    `SELECT photoId FROM unreferencedPhotoFiles
     WHERE deleteAfter <= ? AND photoId NOT IN (SELECT id FROM stagedRecords) LIMIT 20`,
    [getTimestamp()],
  );
  for (const { photoId } of rows) {
    await fileStorage.deleteFile(getPhotoPath(photoId));
    await fileStorage.deleteFile(getThumbnailPath(photoId));
    await cancelPhotoFileDeletion(transaction, photoId);
  }
  return rows.length;
}

export async function deleteUnreferencedPhotoFiles(database, fileStorage) {
  let deletedCount;
  do {
    // The transaction keeps a restore from reserving a file between its selection and deletion.
    deletedCount = await database.runTransaction((transaction) =>
      deleteNextPhotoFiles(transaction, fileStorage),
    );
  } while (deletedCount > 0);
}
