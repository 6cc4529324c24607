import { getRecord, saveRecord } from './records';
import { decodeRow } from './recordTypes';
import { UserFacingError } from '../lib/errors';
import { assertWithinLimit, countCharacters, MAX_FOLDER_NAME_LENGTH } from '../lib/limits';

function parseFolderName(input) {
  const name = input.trim();
  if (name === '') throw new UserFacingError('folder_name_empty', 'name must not be blank');
  assertWithinLimit('folder_name_too_long', countCharacters(name), MAX_FOLDER_NAME_LENGTH);
  return name;
}

/** Returns the live folders with their `noteCount`, pinned ones first. */
export async function listFolders(database) {
  const rows = await database.getAll(
    `SELECT *,
       (SELECT count(*) FROM notes WHERE folderId = folders.id AND deletedAt IS NULL) AS noteCount
     FROM folders WHERE deletedAt IS NULL ORDER BY pinned DESC, sortIndex, id`,
  );
  return rows.map(decodeRow);
}

async function getNextSortIndex(transaction) {
  const row = await transaction.getFirst(
    'SELECT coalesce(max(sortIndex) + 1, 0) AS sortIndex FROM folders',
  );
  return row.sortIndex;
}

export function createFolder(database, { name, color = 'blue' }) {
  return database.runTransaction(async (transaction) =>
    saveRecord(transaction, 'folder', {
      id: transaction.createId(),
      name: parseFolderName(name),
      color,
      pinned: false,
      sortIndex: await getNextSortIndex(transaction),
      deletedAt: null,
    }),
  );
}

/** Changes `name`, `color` or `pinned`. A folder that changes group goes to the end of it. */
export function updateFolder(database, id, changes) {
  return database.runTransaction(async (transaction) => {
    const storedFolder = await getRecord(transaction, 'folder', id);
    const folder = { ...storedFolder, ...changes };
    if (folder.pinned !== storedFolder.pinned) {
      folder.sortIndex = await getNextSortIndex(transaction);
    }
    return saveRecord(transaction, 'folder', { ...folder, name: parseFolderName(folder.name) });
  });
}

/** Stores the order of one group, pinned or unpinned. */
export function reorderFolders(database, orderedIds) {
  return database.runTransaction(async (transaction) => {
    for (const [sortIndex, id] of orderedIds.entries()) {
      const folder = await getRecord(transaction, 'folder', id);
      if (folder && folder.sortIndex !== sortIndex) {
        await saveRecord(transaction, 'folder', { ...folder, sortIndex });
      }
    }
  });
}
