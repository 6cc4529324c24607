import { deserializeRecord, SCHEMA_VERSION } from '../serializer';

// stagedRecords is the temporary store of a restore. A row whose record is NULL is a tombstone.

const ID_PAGE_SIZE = 200;

/** An SQL condition: the backup has a record with the id in `column`. */
export function buildIsStagedCondition(column = 'local.id') {
  return `EXISTS (SELECT 1 FROM stagedRecords AS staged
    WHERE staged.id = ${column} AND staged.record IS NOT NULL)`;
}

/**
 * Calls `visitIds` with each page of the ids that `selectSql` returns, so that memory does not grow
 * with the library. `selectSql` ends in a WHERE clause.
 */
export async function forEachIdPage(database, selectSql, visitIds) {
  let lastId = '';
  for (;;) {
    const rows = await database.getAll(`${selectSql} AND id > ? ORDER BY id LIMIT ?`, [
      lastId,
      ID_PAGE_SIZE,
    ]);
    if (rows.length === 0) return;
    await visitIds(rows.map((row) => row.id));
    lastId = rows.at(-1).id;
  }
}

export function forEachId(database, selectSql, visitId) {
  return forEachIdPage(database, selectSql, async (ids) => {
    for (const id of ids) await visitId(id);
  });
}

export function buildStagedIdsSql(type) {
  return `SELECT id FROM stagedRecords WHERE type = '${type}' AND record IS NOT NULL`;
}

export const PHOTOS_WITHOUT_FILES_SQL = `${buildStagedIdsSql('photo')} AND NOT hasFiles`;

function runStagingStatement(database, sql, parameters) {
  return database.runTransaction((transaction) => transaction.runStatement(sql, parameters));
}

export function clearStagedRecords(database) {
  return runStagingStatement(database, 'DELETE FROM stagedRecords');
}

/** Validates and stores a downloaded page. A later item replaces an earlier one with its id. */
export function stageItems(database, items) {
  return database.runTransaction(async (transaction) => {
    for (const item of items) {
      const isTombstone = item.data === null && item.schemaVersion <= SCHEMA_VERSION;
      const record = isTombstone ? null : JSON.stringify(deserializeRecord(item));
      await transaction.runStatement(
        'INSERT OR REPLACE INTO stagedRecords (id, type, revision, record) VALUES (?, ?, ?, ?)',
        [item.id, item.type, item.revision, record],
      );
    }
  });
}

/** Returns `{type, revision, record}`, or null if the backup never had `id`. */
export async function getStagedItem(database, id) {
  const row = await database.getFirst(
    'SELECT type, revision, record FROM stagedRecords WHERE id = ?',
    [id],
  );
  return row && { ...row, record: JSON.parse(row.record) };
}

export function markStagedPhotoFiles(database, photoIds) {
  return runStagingStatement(
    database,
    'UPDATE stagedRecords SET hasFiles = TRUE WHERE id IN (SELECT value FROM json_each(?))',
    [JSON.stringify(photoIds)],
  );
}

export function discardStagedPhotosWithoutFiles(database) {
  return runStagingStatement(
    database,
    `UPDATE stagedRecords SET record = NULL WHERE id IN (${PHOTOS_WITHOUT_FILES_SQL})`,
  );
}

export function summarizeStagedRecords(database) {
  return database.getFirst(
    `SELECT
       count(record) AS recordCount,
       total(octet_length(record)) AS recordByteCount,
       coalesce(max(revision), 0) AS maxRevision,
       count(record) FILTER (WHERE type = 'photo') AS photoCount,
       count(record) FILTER (WHERE type = 'photo' AND NOT hasFiles) AS missingPhotoCount,
       total(record ->> 'byteCount') FILTER (WHERE type = 'photo' AND NOT hasFiles)
         AS missingPhotoByteCount
     FROM stagedRecords`,
  );
}
