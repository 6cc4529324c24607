import { getBackupState, markLinkDiverged, resetBackupState } from './backupState';
import { downloadPhotoFiles, reuseLocalPhotoFiles } from './restorePhotos';
import { countRestoreEffects } from '../../../shared/database/restore/localChanges';
import {
  clearStagedRecords,
  discardStagedPhotosWithoutFiles,
  stageItems,
  summarizeStagedRecords,
} from '../../../shared/database/restore/staging';
import { swapInStagedRecords } from '../../../shared/database/restore/swap';
import { UserFacingError } from '../../../shared/lib/errors';

const MEGABYTE = 1_000_000;
const THUMBNAIL_BYTE_COUNT = 60_000;
// The swap writes each record and its search index, both to the write-ahead log and the database.
const RECORD_SPACE_FACTOR = 4;
const SPARE_BYTE_COUNT = 50 * MEGABYTE;

async function downloadRecords(run, startCursor) {
  const { backupId, cursor: totalCount } = run.backup;
  let page = { cursor: startCursor, hasMore: true };
  while (page.hasMore) {
    const completedCount = Math.min(page.cursor, totalCount);
    run.reportProgress({ phase: 'records', completedCount, totalCount });
    page = await run.api.downloadItems({ backupId, cursor: page.cursor });
    await stageItems(run.database, page.items);
  }
  await reuseLocalPhotoFiles(run);
  await assertFreeSpace(run);
  return page.cursor;
}

async function assertFreeSpace({ database, fileStorage }) {
  const summary = await summarizeStagedRecords(database);
  const requiredByteCount =
    summary.missingPhotoByteCount +
    summary.missingPhotoCount * THUMBNAIL_BYTE_COUNT +
    summary.recordByteCount * RECORD_SPACE_FACTOR +
    SPARE_BYTE_COUNT;
  const availableByteCount = await fileStorage.getAvailableByteCount();
  if (requiredByteCount > availableByteCount) {
    throw new UserFacingError(
      'restore_needs_space',
      `requiredByteCount=${requiredByteCount} exceeds availableByteCount=${availableByteCount}`,
      { megabytes: Math.ceil((requiredByteCount - availableByteCount) / MEGABYTE) },
    );
  }
}

/** Returns false if some photos are unavailable and the user declines to go on without them. */
async function completePhotos(run) {
  await downloadPhotoFiles(run);
  const { missingPhotoCount } = await summarizeStagedRecords(run.database);
  if (missingPhotoCount === 0) return true;
  if (!(await run.confirmMissingPhotos(missingPhotoCount))) return false;
  await discardStagedPhotosWithoutFiles(run.database);
  return true;
}

/** Returns false if the backup has advanced past `position`. */
async function tryClaim({ claimBackup, database }, position) {
  // If the claim succeeds and the swap does not, this session is the writer of records that it
  // does not hold, and must not upload.
  const { link } = await getBackupState(database);
  if (link?.backupId === position.backupId && link.cursor !== position.cursor) {
    await markLinkDiverged(database);
  }
  try {
    await claimBackup({ mode: 'continue', ...position });
    return true;
  } catch (error) {
    if (error.code === 'backup_diverged') return false;
    throw error;
  }
}

async function downloadAndSwap(run) {
  const { database, accountId, backup } = run;
  const position = { backupId: backup.backupId, cursor: await downloadRecords(run, 0) };
  const { accountId: previousAccountId } = await getBackupState(database);
  const isAccountChanged = previousAccountId !== null && previousAccountId !== accountId;
  const effects = await countRestoreEffects(database);
  if (!(await run.confirmRestore({ ...effects, isAccountChanged }))) return false;
  for (;;) {
    if (!(await completePhotos(run))) return false;
    // The last step that an abort can stop: the claim changes the server, so the swap must follow.
    run.reportProgress({ phase: 'applying', completedCount: 0, totalCount: 0 });
    if (await tryClaim(run, position)) break;
    position.cursor = await downloadRecords(run, position.cursor);
  }
  await database.runTransaction(async (transaction) => {
    await swapInStagedRecords(transaction, (progress) =>
      run.onProgress?.({ phase: 'applying', ...progress }),
    );
    await resetBackupState(transaction, position, { accountId, lastBackupAt: backup.updatedAt });
  });
  return true;
}

/**
 * Replaces the library with `backup`, a snapshot or one of its `replacedBackups`, in one
 * transaction. Resolves to false if the user declines a confirmation.
 *
 * @param {object} context The services with the session's `api` and `accountId`.
 * @param {object} options
 * @param {(effects: object) => Promise<boolean>} options.confirmRestore Receives the result of
 *   countRestoreEffects, and `isAccountChanged` if the library was approved for another account.
 * @param {(photoCount: number) => Promise<boolean>} options.confirmMissingPhotos
 * @param {(progress: {phase: string, completedCount: number, totalCount: number}) => void} [options.onProgress]
 * @param {AbortSignal} [options.signal]
 */
export async function restoreBackup(context, { signal, onProgress, ...options }) {
  function reportProgress(progress) {
    if (signal?.aborted) throw new Error(`The restore was aborted in phase=${progress.phase}`);
    onProgress?.(progress);
  }
  const run = {
    ...context,
    ...options,
    api: context.api.bindSignal(signal),
    claimBackup: context.api.claimBackup,
    onProgress,
    reportProgress,
  };
  await clearStagedRecords(context.database);
  try {
    return await downloadAndSwap(run);
  } finally {
    // A failure here must not mask the outcome. The next restore clears the table first.
    await clearStagedRecords(context.database).catch(() => {});
  }
}
