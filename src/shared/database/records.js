import { enqueueChange } from './outbox';
import { cancelPhotoFileDeletion, schedulePhotoFileDeletion } from './photoFileCleanup';
import { decodeRow, encodeColumn, RECORD_TYPES } from './recordTypes';
import { indexRecord, removeFromIndex } from './searchIndex';

function buildUpsertSql({ table, columns }) {
  const names = columns.map((column) => `"${column}"`);
  const assignments = names.slice(1).map((name) => `${name} = excluded.${name}`);
  return `INSERT INTO ${table} (${names.join(', ')}) VALUES (${names.map(() => '?').join(', ')})
    ON CONFLICT (id) DO UPDATE SET ${assignments.join(', ')}`;
}

/** Returns the records of `type` that match `condition`, the SQL that follows WHERE. */
export async function findRecords(database, type, condition, parameters) {
  const sql = `SELECT * FROM ${RECORD_TYPES[type].table} WHERE ${condition}`;
  return (await database.getAll(sql, parameters)).map(decodeRow);
}

/** Returns the record, live or trashed, or null. */
export async function getRecord(database, type, id) {
  const [record = null] = await findRecords(database, type, 'id = ?', [id]);
  return record;
}

/** Inserts or updates a record, with its search index row and its outbox row. */
export function saveRecord(database, type, record) {
  const recordType = RECORD_TYPES[type];
  const values = recordType.columns.map((column) => encodeColumn(column, record[column]));
  return database.runTransaction(async (transaction) => {
    await transaction.runStatement(buildUpsertSql(recordType), values);
    await indexRecord(transaction, type, record);
    await enqueueChange(transaction, type, record.id);
    if (type === 'photo') await cancelPhotoFileDeletion(transaction, record.id);
    transaction.changedTypes.add(type);
    return record;
  });
}

/** Deletes a record permanently. Its outbox row becomes the backup's tombstone. */
export function deleteRecord(database, type, id) {
  return database.runTransaction(async (transaction) => {
    await transaction.runStatement(`DELETE FROM ${RECORD_TYPES[type].table} WHERE id = ?`, [id]);
    await removeFromIndex(transaction, type, id);
    await enqueueChange(transaction, type, id);
    if (type === 'photo') await schedulePhotoFileDeletion(transaction, id);
    transaction.changedTypes.add(type);
  });
}
