import { getBackupState, resetBackupState } from './backupState';
import {
  clearUploadedPhotoFiles,
  countPendingChanges,
  rebuildOutbox,
} from '../../../shared/database/outbox';
import { UserFacingError } from '../../../shared/lib/errors';

function linkEmptyBackup({ database, accountId }, { backupId, cursor }) {
  return database.runTransaction(async (transaction) => {
    const state = await getBackupState(transaction);
    // Photo files belong to the account, so a replacement backup shares those of the previous one.
    if (!state.link || state.accountId !== accountId) await clearUploadedPhotoFiles(transaction);
    await rebuildOutbox(transaction);
    await resetBackupState(transaction, { backupId, cursor }, { accountId });
  });
}

async function createBackup(context) {
  const pendingChangeCount = await countPendingChanges(context.database);
  const position = await context.api.uploadItems(null, { items: [], pendingChangeCount });
  await linkEmptyBackup(context, position);
}

function isLinkCurrent(link, snapshot, deviceName) {
  if (link.isDiverged || link.backupId !== snapshot.backupId) return false;
  // A cursor past maxCursor counts records that this database never sent: it was rolled back.
  if (snapshot.isWriter) return snapshot.cursor >= link.cursor && snapshot.cursor <= link.maxCursor;
  // The writer is this device's previous session only if nothing else has changed.
  return snapshot.cursor === link.cursor && snapshot.deviceName === deviceName;
}

/**
 * Makes this session the writer of a backup that this device created or restored, creating the
 * account's first one if needed. Throws if the user has to decide. Returns the snapshot, or null.
 */
export async function establishBackupLink(context) {
  const { api, accountId, database, deviceName } = context;
  const snapshot = await api.getSnapshot();
  const { accountId: approvedAccountId, link } = await getBackupState(database);

  if (approvedAccountId !== null && approvedAccountId !== accountId) {
    throw new UserFacingError(
      snapshot ? 'backup_exists' : 'account_changed',
      `accountId=${accountId} is not the approved account ${approvedAccountId}`,
    );
  }
  if (!snapshot) {
    if (link) throw new UserFacingError('backup_missing', `backupId=${link.backupId} was deleted`);
    await createBackup(context);
  } else if (snapshot.isWriter && snapshot.cursor === 0 && snapshot.backupId !== link?.backupId) {
    // This session created the backup, but the response was lost.
    await linkEmptyBackup(context, snapshot);
  } else if (!link) {
    throw new UserFacingError('backup_exists', `backupId=${snapshot.backupId} is not linked`);
  } else if (!isLinkCurrent(link, snapshot, deviceName)) {
    throw new UserFacingError(
      'backup_diverged',
      `backupId=${snapshot.backupId} at cursor=${snapshot.cursor} does not match the link`,
    );
  } else if (!snapshot.isWriter) {
    await api.claimBackup({ mode: 'continue', backupId: link.backupId, cursor: link.cursor });
  }
  return snapshot;
}

/** Displaces the account's backup with an empty one, and queues the whole library for it. */
export async function replaceBackup(context) {
  await linkEmptyBackup(context, await context.api.claimBackup({ mode: 'replace' }));
}
