const RANGE_CONDITION = 'entries.date BETWEEN ? AND ? AND entries.deletedAt IS NULL';
const RANGE_PHOTOS = `entries JOIN photos ON photos.ownerId = entries.id
  WHERE ${RANGE_CONDITION} AND photos.deletedAt IS NULL`;

/** Returns, in ascending order, the dates in the inclusive range that have a live entry. */
export async function listEntryDates(database, { startDate, endDate }) {
  const rows = await database.getAll(
    `SELECT date FROM entries WHERE ${RANGE_CONDITION} ORDER BY date`,
    [startDate, endDate],
  );
  return rows.map((row) => row.date);
}

/** Returns `{entryCount, photoCount, firstPhotoId}` for the inclusive range. */
export function summarizeEntryRange(database, { startDate, endDate }) {
  return database.getFirst(
    `SELECT (SELECT count(*) FROM entries WHERE ${RANGE_CONDITION}) AS entryCount,
      (SELECT count(*) FROM ${RANGE_PHOTOS}) AS photoCount,
      (SELECT photos.id FROM ${RANGE_PHOTOS} ORDER BY date, "order" LIMIT 1) AS firstPhotoId`,
    [startDate, endDate, startDate, endDate, startDate, endDate],
  );
}

/** Returns the years that have a live entry. */
export async function listEntryYears(database) {
  const rows = await database.getAll(
    'SELECT DISTINCT substr(date, 1, 4) AS year FROM entries WHERE deletedAt IS NULL',
  );
  return rows.map((row) => Number(row.year));
}
