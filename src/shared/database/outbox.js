import { RECORD_TYPES } from './recordTypes';

/**
 * A row of the outbox. Its record is read at upload time; a change with no record is a tombstone.
 *
 * @typedef {{id: string, type: string, revision: number}} Change
 */

const CHANGE_COLUMNS = 'recordId AS id, recordType AS type, revision';
const NEEDS_FILE_UPLOAD = `recordType = 'photo'
  AND EXISTS (SELECT 1 FROM photos WHERE photos.id = recordId)
  AND NOT EXISTS (SELECT 1 FROM uploadedPhotoFiles WHERE photoId = recordId)`;

const CHANGE_FILTERS = {
  ready: `NOT (${NEEDS_FILE_UPLOAD})`,
  needsFileUpload: NEEDS_FILE_UPLOAD,
  photoTombstone: "recordType = 'photo' AND recordId NOT IN (SELECT id FROM photos)",
};

function runOutboxStatement(database, sql, parameters) {
  return database.runTransaction(async (transaction) => {
    const { changes } = await transaction.runStatement(sql, parameters);
    if (changes > 0) transaction.changedTypes.add('outbox');
  });
}

/**
 * Marks a record as changed since its last upload. Replacing the row assigns the next value of
 * the table's AUTOINCREMENT counter, which is the database-wide revision.
 */
export function enqueueChange(transaction, recordType, recordId) {
  return transaction.runStatement(
    'INSERT OR REPLACE INTO outbox (recordId, recordType) VALUES (?, ?)',
    [recordId, recordType],
  );
}

/** Replaces the outbox with one change for each record that matches the SQL `condition`. */
export async function rebuildOutbox(transaction, condition = 'TRUE') {
  await runOutboxStatement(transaction, 'DELETE FROM outbox');
  for (const [type, { table }] of Object.entries(RECORD_TYPES)) {
    await runOutboxStatement(
      transaction,
      `INSERT INTO outbox (recordId, recordType)
       SELECT id, ? FROM ${table} AS local WHERE ${condition}`,
      [type],
    );
  }
}

/** Makes every later change take a revision above `revision`. */
export async function raiseRevisionCounter(transaction, revision) {
  const row = await transaction.getFirst("SELECT seq FROM sqlite_sequence WHERE name = 'outbox'");
  await transaction.runStatement("DELETE FROM sqlite_sequence WHERE name = 'outbox'");
  await transaction.runStatement(
    "INSERT INTO sqlite_sequence (name, seq) VALUES ('outbox', CAST(? AS INTEGER))",
    [Math.max(row?.seq ?? 0, revision)],
  );
}

/** Returns the oldest changes that are not rejected. `filter` is a key of CHANGE_FILTERS. */
export function listChanges(database, { filter, afterRevision = 0, limit }) {
  return database.getAll(
    `SELECT ${CHANGE_COLUMNS} FROM outbox
     WHERE revision > ? AND rejectionCode IS NULL AND ${CHANGE_FILTERS[filter]}
     ORDER BY revision LIMIT ?`,
    [afterRevision, limit],
  );
}

/** Counts the changes that the server has not stored, rejected ones included. */
export async function countPendingChanges(database) {
  const row = await database.getFirst('SELECT count(*) AS changeCount FROM outbox');
  return row.changeCount;
}

export async function countRejectedChanges(database) {
  const row = await database.getFirst('SELECT count(rejectionCode) AS changeCount FROM outbox');
  return row.changeCount;
}

/** Returns rejected changes with their `rejectionCode`, and the record's `date` or `title`. */
export function listRejectedChanges(database, limit) {
  return database.getAll(
    `SELECT ${CHANGE_COLUMNS}, rejectionCode, notes.title,
       coalesce(entries.date, photos.takenDate) AS date
     FROM outbox
     LEFT JOIN drawings ON drawings.id = recordId
     LEFT JOIN photos ON photos.id = recordId
     LEFT JOIN entries ON entries.id = coalesce(drawings.ownerId, recordId)
     LEFT JOIN notes ON notes.id = coalesce(drawings.ownerId, recordId)
     WHERE rejectionCode IS NOT NULL ORDER BY revision LIMIT ?`,
    [limit],
  );
}

/** Removes uploaded changes. A record that was edited since has a new revision, which stays. */
export function acknowledgeChanges(database, changes) {
  return runOutboxStatement(
    database,
    'DELETE FROM outbox WHERE revision IN (SELECT value FROM json_each(?))',
    [JSON.stringify(changes.map((change) => change.revision))],
  );
}

export function rejectChange(database, change, rejectionCode) {
  return runOutboxStatement(database, 'UPDATE outbox SET rejectionCode = ? WHERE revision = ?', [
    rejectionCode,
    change.revision,
  ]);
}

export function clearRejections(database) {
  return runOutboxStatement(
    database,
    'UPDATE outbox SET rejectionCode = NULL WHERE rejectionCode IS NOT NULL',
  );
}

/** Records whether the server has the file of `photoId`. */
export function setPhotoFileUploaded(database, photoId, isUploaded) {
  const sql = isUploaded
    ? 'INSERT OR IGNORE INTO uploadedPhotoFiles (photoId) VALUES (?)'
    : 'DELETE FROM uploadedPhotoFiles WHERE photoId = ?';
  return database.runTransaction((transaction) => transaction.runStatement(sql, [photoId]));
}

export function clearUploadedPhotoFiles(transaction) {
  return transaction.runStatement('DELETE FROM uploadedPhotoFiles');
}
