import { establishBackupLink } from './backupLink';
import {
  getBackupState,
  markLinkDiverged,
  updateBackupLink,
  updateBackupState,
} from './backupState';
import { transferInParallel } from './transferInParallel';
import { isContentRejection, sendBatch, uploadRecords } from './uploadRecords';
import {
  countPendingChanges,
  countRejectedChanges,
  listChanges,
  rejectChange,
  setPhotoFileUploaded,
} from '../../../shared/database/outbox';
import { getRecord } from '../../../shared/database/records';
import { getTimestamp } from '../../../shared/lib/dates';
import { getPhotoPath } from '../../../shared/lib/photoPaths';

const MAX_BATCH_RECORD_COUNT = 500;
// Small enough that an edit made during a long photo upload goes out within minutes.
const PHOTO_GROUP_SIZE = 24;

function reportProgress(run, addedCount) {
  run.completedCount += addedCount;
  run.totalCount = Math.max(run.totalCount, run.completedCount);
  run.onProgress?.({ completedCount: run.completedCount, totalCount: run.totalCount });
}

/** Uploads the changes after `afterRevision` that match `filter`. Returns the last revision. */
async function uploadChanges(run, filter, afterRevision = 0) {
  let lastRevision = afterRevision;
  for (;;) {
    const changes = await listChanges(run.database, {
      filter,
      afterRevision: lastRevision,
      limit: MAX_BATCH_RECORD_COUNT,
    });
    if (changes.length === 0) return lastRevision;
    await uploadRecords(run, changes);
    reportProgress(run, changes.length);
    lastRevision = changes.at(-1).revision;
  }
}

async function canUploadPhotos({ database, network }) {
  return !(await getBackupState(database)).isWifiOnly || (await network.getState()).isWifi;
}

/** Returns whether the server now has the file of the photo that `change` names. */
async function uploadPhotoFile({ api, database, fileStorage }, change) {
  const photo = await getRecord(database, 'photo', change.id);
  if (!photo) return false;
  const path = getPhotoPath(photo.id);
  const bytes = await fileStorage.readBytes(path).catch(() => null);
  if (!bytes) {
    await rejectChange(database, change, 'photo_unreadable');
    return false;
  }
  try {
    await api.uploadPhoto((await getBackupState(database)).link, photo.remoteKey, bytes);
  } catch (error) {
    if (!isContentRejection(error)) throw error;
    await rejectChange(database, change, error.code);
    return false;
  }
  await setPhotoFileUploaded(database, photo.id, true);
  return true;
}

/** Uploads the next photo files, then their records. Returns false if there is none to upload. */
async function uploadPhotoGroup(run) {
  if (!(await canUploadPhotos(run))) return false;
  const changes = await listChanges(run.database, {
    filter: 'needsFileUpload',
    limit: PHOTO_GROUP_SIZE,
  });
  const readyChanges = [];
  await transferInParallel(changes, async (change) => {
    if (!(await canUploadPhotos(run))) return;
    if (await uploadPhotoFile(run, change)) readyChanges.push(change);
    reportProgress(run, 1);
  });
  await uploadRecords(run, readyChanges);
  return changes.length > 0;
}

async function drainOutbox(run) {
  let lastRevision = 0;
  try {
    do {
      lastRevision = await uploadChanges(run, 'ready', lastRevision);
    } while (await uploadPhotoGroup(run));
  } catch (error) {
    // Photo deletions free the quota, so they must not wait behind a record that needs it. Other
    // tombstones do wait: a merged entry's text may be in a record that was refused.
    if (error.code === 'quota_exceeded') await uploadChanges(run, 'photoTombstone');
    throw error;
  }
  if ((await countPendingChanges(run.database)) !== run.reportedPendingCount) {
    await sendBatch(run, []);
  }
}

function recordSuccess(database) {
  return database.runTransaction(async (transaction) => {
    const pendingCount = await countPendingChanges(transaction);
    const rejectedCount = await countRejectedChanges(transaction);
    await updateBackupState(transaction, {
      failureCount: 0,
      lastErrorCode: null,
      rejectedCount,
      ...(pendingCount === rejectedCount && { lastBackupAt: getTimestamp() }),
    });
    // With nothing pending, no delayed request can advance the server's cursor.
    if (pendingCount === 0) {
      await updateBackupLink(transaction, ({ cursor }) => ({ maxCursor: cursor }));
    }
  });
}

/**
 * Uploads the outbox. `context` is the services with the session's `api` and `accountId`.
 * `onProgress` receives `{completedCount, totalCount}`. It is safe to interrupt at any step.
 */
export async function uploadBackup(context, onProgress) {
  const { database } = context;
  try {
    const snapshot = await establishBackupLink(context);
    const run = {
      ...context,
      onProgress,
      completedCount: 0,
      totalCount: await countPendingChanges(database),
      reportedPendingCount: snapshot?.pendingChangeCount,
      retriedPhotoIds: new Set(),
    };
    if (run.totalCount > 0) reportProgress(run, 0);
    await drainOutbox(run);
  } catch (error) {
    if (error.code === 'backup_diverged') await markLinkDiverged(database);
    throw error;
  }
  await recordSuccess(database);
}
