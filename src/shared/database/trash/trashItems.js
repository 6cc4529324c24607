import { MILLISECONDS_PER_DAY } from '../../lib/dates';

export const TRASH_RETENTION_DAYS = 30;

// A record that was trashed together with its owner is not an item of its own.
const TRASH_ITEMS_SQL = `
  SELECT 'entry' AS type, id, deletedAt FROM entries WHERE deletedAt IS NOT NULL
  UNION ALL
  SELECT 'folder', id, deletedAt FROM folders WHERE deletedAt IS NOT NULL
  UNION ALL
  SELECT 'note', id, deletedAt FROM notes WHERE deletedAt IS NOT NULL
    AND NOT EXISTS (SELECT 1 FROM folders WHERE id = notes.folderId AND deletedAt = notes.deletedAt)
  UNION ALL
  SELECT 'photo', id, deletedAt FROM photos WHERE deletedAt IS NOT NULL
    AND NOT EXISTS (SELECT 1 FROM entries WHERE id = photos.ownerId AND deletedAt = photos.deletedAt)
    AND NOT EXISTS (SELECT 1 FROM notes WHERE id = photos.ownerId AND deletedAt = photos.deletedAt)`;

/** Returns `{type, id, deletedAt}` for each item in the trash, latest deletion first. */
export function listTrashItems(database, { offset = 0, limit = -1 } = {}) {
  return database.getAll(`${TRASH_ITEMS_SQL} ORDER BY deletedAt DESC, id LIMIT ? OFFSET ?`, [
    limit,
    offset,
  ]);
}

export async function countTrashItems(database) {
  const row = await database.getFirst(`SELECT count(*) AS itemCount FROM (${TRASH_ITEMS_SQL})`);
  return row.itemCount;
}

/** Returns the days until the purge, rounded up. At 0 the item is due. */
export function countDaysLeft(deletedAt) {
  const elapsedDays = (Date.now() - Date.parse(deletedAt)) / MILLISECONDS_PER_DAY;
  const daysLeft = Math.ceil(TRASH_RETENTION_DAYS - elapsedDays);
  return Math.min(TRASH_RETENTION_DAYS, Math.max(0, daysLeft));
}
