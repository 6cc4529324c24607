/**
 * Returns what an open editor compares to detect a change to the live entry of `date`: its `text`,
 * and a `drawingVersion` that changes with its drawing. Reads no strokes.
 */
export async function getEntryVersion(database, date) {
  const row = await database.getFirst(
    `SELECT text, drawings.id || drawings.updatedAt || drawings.height AS drawingVersion
     FROM entries LEFT JOIN drawings ON drawings.ownerId = entries.id
     WHERE date = ? AND deletedAt IS NULL`,
    [date],
  );
  return { hasEntry: row !== null, text: '', drawingVersion: null, ...row };
}
