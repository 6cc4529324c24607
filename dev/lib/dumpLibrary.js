import { findRecords } from '../../src/shared/database/records';
import { RECORD_TYPES } from '../../src/shared/database/recordTypes';
import { getPhotoPath } from '../../src/shared/lib/photoPaths';

/** Returns every record by type, and the SHA-256 of each photo's file, for comparing libraries. */
export async function dumpLibrary({ database, fileStorage, computeSha256 }) {
  const records = {};
  for (const type of Object.keys(RECORD_TYPES)) {
    records[type] = await findRecords(database, type, 'TRUE ORDER BY id');
  }
  for (const reminder of records.reminder) delete reminder.osNotificationId;

  const photoHashes = {};
  for (const { id } of records.photo) {
    photoHashes[id] = await computeSha256(await fileStorage.readBytes(getPhotoPath(id)));
  }
  return { records, photoHashes };
}
