import { getDrawingByOwnerId } from './drawings';
import { listOwnedPhotos } from './owners';
import { findRecords, getRecord } from './records';
import { parseNoteHtml } from '../lib/noteHtml';

/**
 * A record with the records that it cannot be read without. The group of a photo that was trashed
 * by itself has that photo as both its `record` and its `photos`.
 *
 * @typedef {{type: string, record: object, photos: object[], drawing?: object, folder?: object}} RecordGroup
 */

const PAGE_SIZE = 50;

const UNOWNED_PHOTO_CONDITION = `
  NOT EXISTS (SELECT 1 FROM entries WHERE id = photos.ownerId AND deletedAt IS photos.deletedAt)
  AND NOT EXISTS (SELECT 1 FROM notes WHERE id = photos.ownerId AND deletedAt IS photos.deletedAt)`;

const SELECTIONS = [
  { type: 'settings' },
  { type: 'childProfile' },
  { type: 'reminder' },
  { type: 'folder' },
  { type: 'entry', condition: 'deletedAt IS NULL', sortColumn: 'date' },
  { type: 'note' },
  { type: 'entry', condition: 'deletedAt IS NOT NULL' },
  { type: 'photo', condition: UNOWNED_PHOTO_CONDITION },
];

async function* iterateRecords(database, { type, condition = 'TRUE', sortColumn = 'id' }) {
  const pageCondition = `${condition} AND ${sortColumn} > ? ORDER BY ${sortColumn} LIMIT ?`;
  let records = [];
  do {
    const lastKey = records.at(-1)?.[sortColumn] ?? '';
    records = await findRecords(database, type, pageCondition, [lastKey, PAGE_SIZE]);
    yield* records;
  } while (records.length === PAGE_SIZE);
}

async function loadGroup(database, type, record) {
  if (type === 'photo') return { type, record, photos: [record] };
  if (type !== 'entry' && type !== 'note') return { type, record, photos: [] };

  const photos = await listOwnedPhotos(database, record.id, record.deletedAt);
  const drawing = await getDrawingByOwnerId(database, record.id);
  if (type === 'entry') return { type, record, photos, drawing };

  for (const photoId of parseNoteHtml(record.bodyHtml).photoIds) {
    if (photos.some(({ id }) => id === photoId)) continue;
    const sharedPhoto = await getRecord(database, 'photo', photoId);
    if (sharedPhoto) photos.push(sharedPhoto);
  }
  const folder = await getRecord(database, 'folder', record.folderId);
  return { type, record, photos, drawing, folder };
}

/** Yields every record, live or trashed, as RecordGroups, and holds one page of them at a time. */
export async function* iterateRecordGroups(database) {
  for (const selection of SELECTIONS) {
    for await (const record of iterateRecords(database, selection)) {
      yield await loadGroup(database, selection.type, record);
    }
  }
}

/**
 * Measures the library, trash included. `ownerCount` counts entries and notes, and `recordCount`
 * everything but drawings and settings.
 */
export function measureLibrary(database) {
  return database.getFirst(
    `SELECT ownerCount,
       ownerCount + (SELECT count(*) FROM photos) + (SELECT count(*) FROM folders)
         + (SELECT count(*) FROM reminders) + (SELECT count(*) FROM childProfiles) AS recordCount,
       (SELECT total(byteCount) FROM photos) AS photoByteCount
     FROM (SELECT (SELECT count(*) FROM entries) + (SELECT count(*) FROM notes) AS ownerCount)`,
  );
}
