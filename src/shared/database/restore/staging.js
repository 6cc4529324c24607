import { getRecord } from '../records';
import { RECORD_TYPES } from '../recordTypes';
import { deserializeRecord, SCHEMA_VERSION, serializeRecord } from '../serializer';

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

/** Selects the live local records of a type with a trash that the backup lacks. */
export function buildTrashedIdsSql(type) {
  return `SELECT id FROM ${RECORD_TYPES[type].table} AS local
    WHERE deletedAt IS NULL AND NOT ${buildIsStagedCondition()}`;
}

/** Selects, by type, the local records that the backup lacks and the trash cannot hold. */
export const DELETED_IDS_SQL = {
  drawing: `SELECT id FROM drawings AS local
    WHERE NOT ${buildIsStagedCondition()} AND ${buildIsStagedCondition('local.ownerId')}`,
  reminder: `SELECT id FROM reminders AS local WHERE NOT ${buildIsStagedCondition()}`,
  childProfile: `SELECT id FROM childProfiles AS local WHERE NOT ${buildIsStagedCondition()}`,
};

async function countRows(database, selectStatements) {
  const row = await database.getFirst(
    `SELECT count(*) AS rowCount FROM (${selectStatements.join(' UNION ALL ')})`,
  );
  return row.rowCount;
}

async function differsFromStagedRecord(database, id) {
  const { type, record } = await getStagedItem(database, id);
  const localRecord = await getRecord(database, type, id);
  const encodeRecord = (value) => JSON.stringify(serializeRecord(type, value));
  return localRecord !== null && encodeRecord(localRecord) !== encodeRecord(record);
}

/**
 * Returns what the swap will do to local data: `trashedCount` entries and notes go to the trash,
 * and `overwrittenCount` unsent edits are lost.
 */
export async function countRestoreEffects(database) {
  let overwrittenCount = await countRows(database, Object.values(DELETED_IDS_SQL));
  await forEachId(
    database,
    `SELECT id FROM stagedRecords WHERE record IS NOT NULL AND type != 'settings'
       AND EXISTS (SELECT 1 FROM outbox WHERE recordId = stagedRecords.id)`,
    async (id) => {
      if (await differsFromStagedRecord(database, id)) overwrittenCount += 1;
    },
  );
  const trashedCount = await countRows(database, ['entry', 'note'].map(buildTrashedIdsSql));
  return { trashedCount, overwrittenCount };
}
