import { updateBackupLink } from './backupState';
import {
  acknowledgeChanges,
  countPendingChanges,
  rejectChange,
  setPhotoFileUploaded,
} from '../../../shared/database/outbox';
import { getRecord } from '../../../shared/database/records';
import {
  deserializeRecord,
  SCHEMA_VERSION,
  serializeRecord,
} from '../../../shared/database/serializer';

// A batch ends with the record that passes this size. With records of at most 4 MiB, it stays
// below the server's limit of 8 MiB.
const BATCH_BYTE_THRESHOLD = 2 * 1024 * 1024;

/** Returns whether the server refused the request's content, so that a retry cannot succeed. */
export function isContentRejection(error) {
  return [413, 422].includes(error.status) && error.code !== 'quota_exceeded';
}

async function buildItem(database, { id, type, revision }) {
  const record = await getRecord(database, type, id);
  if (record) return { ...serializeRecord(type, record), revision };
  return { id, type, revision, schemaVersion: SCHEMA_VERSION, data: null };
}

/** One item that a restore refuses would make the whole backup unusable. */
function isRestorable(item) {
  try {
    if (item.data !== null) deserializeRecord(item);
    return true;
  } catch {
    return false;
  }
}

function applyBatchResult({ database, retriedPhotoIds }, items, { cursor, rejectedItems }) {
  const rejectionCodes = new Map(rejectedItems.map(({ id, code }) => [id, code]));
  return database.runTransaction(async (transaction) => {
    for (const item of items) {
      const code = rejectionCodes.get(item.id);
      if (code === 'photo_missing' || (item.type === 'photo' && item.data === null)) {
        await setPhotoFileUploaded(transaction, item.id, false);
      }
      if (code === 'photo_missing' && !retriedPhotoIds.has(item.id)) retriedPhotoIds.add(item.id);
      else if (code) await rejectChange(transaction, item, code);
    }
    const storedItems = items.filter((item) => !rejectionCodes.has(item.id));
    await acknowledgeChanges(transaction, storedItems);
    await updateBackupLink(transaction, () => ({ cursor }));
  });
}

/** Sends one request. With no `items`, it only updates the server's `pendingChangeCount`. */
export async function sendBatch(run, items, byteCount) {
  const { api, database } = run;
  const link = await updateBackupLink(database, ({ maxCursor }) => ({
    maxCursor: maxCursor + items.length,
  }));
  const pendingChangeCount = (await countPendingChanges(database)) - items.length;
  const result = await api.uploadItems(link, { items, pendingChangeCount }, byteCount);
  run.reportedPendingCount = pendingChangeCount;
  await applyBatchResult(run, items, result);
}

/** Bisects a batch that is refused as a whole, so that only the offending record is rejected. */
async function uploadBatch(run, items, byteCount) {
  try {
    await sendBatch(run, items, byteCount);
  } catch (error) {
    if (!isContentRejection(error)) throw error;
    if (items.length === 1) {
      await rejectChange(run.database, items[0], error.code);
      return;
    }
    const middleIndex = Math.ceil(items.length / 2);
    await uploadBatch(run, items.slice(0, middleIndex), byteCount);
    await uploadBatch(run, items.slice(middleIndex), byteCount);
  }
}

/** Uploads the records of `changes`, at most 500, and removes the stored ones from the outbox. */
export async function uploadRecords(run, changes) {
  const encoder = new TextEncoder();
  let items = [];
  let byteCount = 0;
  for (const change of changes) {
    const item = await buildItem(run.database, change);
    if (!isRestorable(item)) {
      await rejectChange(run.database, change, 'invalid_record');
      continue;
    }
    items.push(item);
    byteCount += encoder.encode(JSON.stringify(item)).length;
    if (byteCount >= BATCH_BYTE_THRESHOLD) {
      await uploadBatch(run, items, byteCount);
      items = [];
      byteCount = 0;
    }
  }
  if (items.length > 0) await uploadBatch(run, items, byteCount);
}
