import { createDeletionTimestamp } from '../deletionTimestamp';
import { getDrawingByOwnerId } from '../drawings';
import { deleteRecord, getRecord, saveRecord } from '../records';
import { RECORD_TYPES } from '../recordTypes';
import { serializeRecord } from '../serializer';
import { buildIsStagedCondition, forEachId, getStagedItem } from './staging';
import { trashRecord } from '../trash/trashRecord';

// What a restore does to local data that differs from the staged backup.

const TRASH_TYPES = ['folder', 'note', 'entry', 'photo'];
const CONTENT_FIELDS = { entry: ['text'], note: ['title', 'bodyHtml'] };
const IS_STAGED = buildIsStagedCondition();
const IS_UNSENT = 'id IN (SELECT recordId FROM outbox)';
const IS_LIVE_AND_LOCAL_ONLY = `deletedAt IS NULL AND NOT ${IS_STAGED}`;
const IS_TRASHED_ONLY_IN_BACKUP = `deletedAt IS NULL AND ${selectStagedField('deletedAt')} IS NOT NULL`;

// An unsent version can be older than the backup's and still hold text that exists nowhere else.
const IS_NEWER_OR_UNSENT = `${IS_STAGED} AND (
  updatedAt > ${selectStagedField('updatedAt')} OR ${IS_UNSENT}
  OR EXISTS (SELECT 1 FROM drawings WHERE ownerId = local.id AND ${IS_UNSENT}))`;

/** The local records that the backup lacks and the trash cannot hold, by type. */
const DELETION_CONDITIONS = {
  drawing: `NOT ${IS_STAGED} AND ${buildIsStagedCondition('local.ownerId')}`,
  reminder: `NOT ${IS_STAGED}`,
  childProfile: `NOT ${IS_STAGED}`,
};

function selectStagedField(field) {
  return `(SELECT record ->> '${field}' FROM stagedRecords WHERE stagedRecords.id = local.id)`;
}

function buildLocalIdsSql(type, condition) {
  return `SELECT id FROM ${RECORD_TYPES[type].table} AS local WHERE ${condition}`;
}

function forEachLocalId(database, type, condition, visitId) {
  return forEachId(database, buildLocalIdsSql(type, condition), visitId);
}

/** Calls `visitVersion(type, record, drawing)` for each entry or note that would lose content. */
async function forEachNewerVersion(database, visitVersion) {
  for (const [type, fields] of Object.entries(CONTENT_FIELDS)) {
    await forEachLocalId(database, type, IS_NEWER_OR_UNSENT, async (id) => {
      const record = await getRecord(database, type, id);
      const { record: stagedRecord } = await getStagedItem(database, id);
      const drawing = await getDrawingByOwnerId(database, id);
      const stagedDrawing = drawing && (await getStagedItem(database, drawing.id))?.record;
      if (
        fields.some((field) => record[field] !== stagedRecord[field]) ||
        JSON.stringify(drawing?.strokes) !== JSON.stringify(stagedDrawing?.strokes)
      ) {
        await visitVersion(type, record, drawing);
      }
    });
  }
}

async function countLocalRecords(database, types, condition, isCounted = () => true) {
  let recordCount = 0;
  for (const type of types) {
    await forEachLocalId(database, type, condition, async (id) => {
      if (await isCounted(database, type, id)) recordCount += 1;
    });
  }
  return recordCount;
}

async function differsFromBackup(database, type, id) {
  const encodeRecord = (record) => JSON.stringify(serializeRecord(type, record));
  const { record: stagedRecord } = await getStagedItem(database, id);
  return encodeRecord(await getRecord(database, type, id)) !== encodeRecord(stagedRecord);
}

/**
 * Counts what the swap will do to local records: `trashedCount` go to the trash, `overwrittenCount`
 * have an unsent edit that is overwritten, `replacedCount` others take the backup's version, and
 * `copiedCount` leave a copy of their local version in the trash.
 */
export async function countRestoreEffects(database) {
  const types = Object.keys(RECORD_TYPES).filter((type) => type !== 'settings');
  const countDifferences = (condition) =>
    countLocalRecords(database, types, `${IS_STAGED} AND ${condition}`, differsFromBackup);
  const effects = {
    trashedCount:
      (await countLocalRecords(database, TRASH_TYPES, IS_LIVE_AND_LOCAL_ONLY)) +
      (await countLocalRecords(database, TRASH_TYPES, IS_TRASHED_ONLY_IN_BACKUP)),
    overwrittenCount: await countDifferences(IS_UNSENT),
    replacedCount: await countDifferences(`NOT ${IS_UNSENT}`),
    copiedCount: 0,
  };
  for (const [type, condition] of Object.entries(DELETION_CONDITIONS)) {
    effects.overwrittenCount += await countLocalRecords(database, [type], condition);
  }
  await forEachNewerVersion(database, () => {
    effects.copiedCount += 1;
  });
  return effects;
}

/** Moves to the trash all that it can hold of what the backup lacks, and deletes the rest. */
export async function discardLocalChanges(transaction) {
  await forEachNewerVersion(transaction, async (type, record, drawing) => {
    const id = transaction.createId();
    const deletedAt = await createDeletionTimestamp(transaction);
    await saveRecord(transaction, type, { ...record, id, deletedAt });
    if (!drawing) return;
    await saveRecord(transaction, 'drawing', {
      ...drawing,
      id: transaction.createId(),
      ownerId: id,
    });
  });
  for (const type of TRASH_TYPES) {
    await forEachLocalId(transaction, type, IS_LIVE_AND_LOCAL_ONLY, (id) =>
      trashRecord(transaction, type, id),
    );
  }
  for (const [type, condition] of Object.entries(DELETION_CONDITIONS)) {
    await forEachLocalId(transaction, type, condition, (id) => deleteRecord(transaction, type, id));
  }
}

/** Returns the distinct `deletedAt` values that the backup has for records that are live locally. */
export async function listIncomingDeletions(transaction) {
  const timestamps = new Set();
  for (const type of TRASH_TYPES) {
    await forEachLocalId(transaction, type, IS_TRASHED_ONLY_IN_BACKUP, async (id) => {
      timestamps.add((await getStagedItem(transaction, id)).record.deletedAt);
    });
  }
  return timestamps;
}

/** Restarts the retention of each deletion in `timestamps`, and keeps its records together. */
export async function renewDeletions(transaction, timestamps) {
  for (const timestamp of timestamps) {
    const deletedAt = await createDeletionTimestamp(transaction);
    for (const type of TRASH_TYPES) {
      const rows = await transaction.getAll(buildLocalIdsSql(type, 'deletedAt = ?'), [timestamp]);
      for (const { id } of rows) {
        const record = await getRecord(transaction, type, id);
        await saveRecord(transaction, type, { ...record, deletedAt });
      }
    }
  }
}
