import { getMonth } from '../lib/dates';

// This is the order of the livePhotosByDate index, so no query below sorts.
const ALBUM_ORDER = 'ORDER BY takenDate DESC, ownerId, "order", rowid';
const FIRST_CURSOR = { takenDate: '9999-12-31', ownerId: '', order: 0, rowNumber: 0 };

async function countPhotosByMonth(database, firstMonth, lastMonth) {
  const rows = await database.getAll(
    `SELECT substr(takenDate, 1, 7) AS month, count(*) AS photoCount FROM photos
     WHERE deletedAt IS NULL AND takenDate BETWEEN ? AND ? GROUP BY month`,
    [`${firstMonth}-01`, `${lastMonth}-31`],
  );
  return Object.fromEntries(rows.map(({ month, photoCount }) => [month, photoCount]));
}

/**
 * Returns the `limit` live photos that follow `cursor`, newest date first. `monthCounts` has the
 * total of each month in the page. `nextCursor` is null on the last page.
 */
export async function getAlbumPage(database, { cursor, limit }) {
  const { takenDate, ownerId, order, rowNumber } = cursor ?? FIRST_CURSOR;
  const photos = await database.getAll(
    `SELECT id, takenDate, ownerId, "order", rowid AS rowNumber FROM photos
     WHERE deletedAt IS NULL AND takenDate <= ?
       AND (takenDate < ? OR (ownerId, "order", rowid) > (?, ?, ?))
     ${ALBUM_ORDER} LIMIT ?`,
    [takenDate, takenDate, ownerId, order, rowNumber, limit],
  );
  if (photos.length === 0) return { photos, monthCounts: {}, nextCursor: null };
  const lastPhoto = photos.at(-1);
  const monthCounts = await countPhotosByMonth(
    database,
    getMonth(lastPhoto.takenDate),
    getMonth(photos[0].takenDate),
  );
  return { photos, monthCounts, nextCursor: photos.length === limit ? lastPhoto : null };
}

function selectSequenceRows(database, { photoId, photoIds, scope }) {
  if (photoIds) {
    return database.getAll(
      `SELECT photos.id FROM json_each(?) AS selection JOIN photos ON photos.id = selection.value
       WHERE deletedAt IS NULL ORDER BY selection.key`,
      [JSON.stringify([...new Set(photoIds)])],
    );
  }
  if (scope === 'media') {
    return database.getAll(`SELECT id FROM photos WHERE deletedAt IS NULL ${ALBUM_ORDER}`);
  }
  return database.getAll(
    `SELECT id FROM photos WHERE ownerId = (SELECT ownerId FROM photos WHERE id = ?)
       AND deletedAt IS NULL ORDER BY "order"`,
    [photoId],
  );
}

/**
 * Returns the ids of the live photos in `sequence`: its `photoIds` if it has them, the whole album
 * if its `scope` is 'media', or else the photos that share an owner with its `photoId`.
 */
export async function listSequencePhotoIds(database, sequence) {
  return (await selectSequenceRows(database, sequence)).map(({ id }) => id);
}

/** Returns the distinct keywords of the album's first `photoCount` photos, in album order. */
export async function listRecentKeywords(database, photoCount) {
  const rows = await database.getAll(
    `SELECT keywords FROM photos WHERE deletedAt IS NULL ${ALBUM_ORDER} LIMIT ?`,
    [photoCount],
  );
  return [...new Set(rows.flatMap((row) => JSON.parse(row.keywords)))];
}
