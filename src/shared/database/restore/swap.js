import { clearUploadedPhotoFiles, raiseRevisionCounter, rebuildOutbox } from '../outbox';
import { findOwnerRecord, getDrawingId } from '../owners';
import { deleteRecord, saveRecord } from '../records';
import { RECORD_TYPES } from '../recordTypes';
import { replaceSettings } from '../settingsRecord';
import { discardLocalChanges, listIncomingDeletions, renewDeletions } from './localChanges';
import { repairLibrary } from './repair';
import {
  buildIsStagedCondition,
  buildStagedIdsSql,
  clearStagedRecords,
  forEachId,
  forEachIdPage,
  getStagedItem,
  summarizeStagedRecords,
} from './staging';

/** Frees every date, since the backup can have an entry on another date than its local version. */
function deleteSupersededEntries(transaction) {
  return forEachId(
    transaction,
    `SELECT id FROM entries AS local WHERE ${buildIsStagedCondition()}`,
    (id) => deleteRecord(transaction, 'entry', id),
  );
}

/** Returns the id of the stored record that has the unique key of `record`: its date or owner. */
async function findKeyHolderId(transaction, type, record) {
  if (type === 'drawing') return getDrawingId(transaction, record.ownerId);
  if (type !== 'entry' || record.deletedAt) return null;
  return (await findOwnerRecord(transaction, { type, date: record.date }))?.id;
}

/** Of two records with one unique key, writes the later revision. repairLibrary takes the other. */
async function writeStagedRecord(transaction, id) {
  const { type, revision, record } = await getStagedItem(transaction, id);
  if (type === 'settings') {
    await replaceSettings(transaction, record.preferences);
    return;
  }
  const holderId = await findKeyHolderId(transaction, type, record);
  if (holderId && holderId !== id) {
    const holder = await getStagedItem(transaction, holderId);
    if (holder?.record && holder.revision > revision) return;
    await deleteRecord(transaction, type, holderId);
  }
  await saveRecord(transaction, type, record);
}

/**
 * Makes the live data equal the staged backup, and leaves in the outbox only what the backup
 * lacks. `onProgress` receives `{completedCount, totalCount}`.
 */
export async function swapInStagedRecords(transaction, onProgress) {
  const { maxRevision, recordCount } = await summarizeStagedRecords(transaction);
  await raiseRevisionCounter(transaction, maxRevision);
  const incomingDeletions = await listIncomingDeletions(transaction);
  await discardLocalChanges(transaction);
  await deleteSupersededEntries(transaction);

  let completedCount = 0;
  for (const type of Object.keys(RECORD_TYPES)) {
    await forEachIdPage(transaction, buildStagedIdsSql(type), async (ids) => {
      for (const id of ids) await writeStagedRecord(transaction, id);
      completedCount += ids.length;
      onProgress({ completedCount, totalCount: recordCount });
    });
  }

  await clearUploadedPhotoFiles(transaction);
  await transaction.runStatement(`INSERT INTO uploadedPhotoFiles ${buildStagedIdsSql('photo')}`);
  await rebuildOutbox(transaction, `NOT ${buildIsStagedCondition()}`);
  await renewDeletions(transaction, incomingDeletions);
  await repairLibrary(transaction);
  await clearStagedRecords(transaction);
}
