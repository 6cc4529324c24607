import { replaceBackup } from './backupLink';
import { createBackupScheduler } from './backupScheduler';
import { getBackupState, resetBackupState, updateBackupState } from './backupState';
import { clearRejections } from '../../../shared/database/outbox';

/** Resets the backup state after a deletion, unless that state belongs to another account. */
async function unlinkDeletedBackup({ database, accountId }, changes) {
  const state = await getBackupState(database);
  if (state.accountId === accountId) await resetBackupState(database, null, changes);
  else await updateBackupState(database, { lastErrorCode: null });
}

/** Returns the scheduler with the commands that the screens offer. */
export function createBackupController(services, session) {
  const { database } = services;
  const { requestUpload, runExclusiveTask, ...scheduler } = createBackupScheduler(
    services,
    session,
  );

  return {
    ...scheduler,

    /** Turns automatic backup on and uploads now, rejected records included. */
    async backUpNow() {
      await clearRejections(database);
      await updateBackupState(database, { isEnabled: true });
      const error = await requestUpload();
      if (error) throw error;
    },

    /** Changes `isEnabled` or `isWifiOnly`. */
    updateOptions: (changes) => runExclusiveTask(() => updateBackupState(database, changes)),

    /** Approves a first backup to the signed-in account. It never displaces an existing one. */
    startNewBackup: () =>
      runExclusiveTask(({ accountId }) => resetBackupState(database, null, { accountId })),

    replaceBackup: () => runExclusiveTask(replaceBackup),

    restoreBackup: (options) =>
      runExclusiveTask((context) => require('./restoreBackup').restoreBackup(context, options)),

    deleteCloudCopy: () =>
      runExclusiveTask(async (context) => {
        await context.api.deleteBackup();
        await unlinkDeletedBackup(context, { isEnabled: false });
      }),

    deleteAccount: () =>
      runExclusiveTask(async (context) => {
        await session.deleteAccount();
        await unlinkDeletedBackup(context);
      }),
  };
}
