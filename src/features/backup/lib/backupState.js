import { getDeviceState, setDeviceState } from '../../../shared/database/deviceState';

const STATE_KEY = 'backup';

/**
 * The backup that this device created or restored, and that the outbox is relative to.
 *
 * @typedef {object} BackupLink
 * @property {string} backupId
 * @property {number} cursor The last cursor that the server acknowledged.
 * @property {number} maxCursor The server's cursor if it stored every record that was sent.
 * @property {boolean} isDiverged Set until the user chooses between restoring and replacing.
 */

const INITIAL_STATE = {
  /** The account that this library may be uploaded to. */
  accountId: null,
  /** @type {BackupLink | null} */
  link: null,
  isEnabled: true,
  isWifiOnly: false,
  lastBackupAt: null,
  failureCount: 0,
  rejectedCount: 0,
  lastErrorCode: null,
};

export async function getBackupState(database) {
  return { ...INITIAL_STATE, ...(await getDeviceState(database, STATE_KEY)) };
}

export function updateBackupState(database, changes) {
  return database.runTransaction(async (transaction) => {
    const state = await getBackupState(transaction);
    await setDeviceState(transaction, STATE_KEY, { ...state, ...changes });
  });
}

/** Applies `getChanges(link)` to the link, if there is one, and returns the result. */
export function updateBackupLink(database, getChanges) {
  return database.runTransaction(async (transaction) => {
    const { link } = await getBackupState(transaction);
    if (!link) return null;
    const updatedLink = { ...link, ...getChanges(link) };
    await updateBackupState(transaction, { link: updatedLink });
    return updatedLink;
  });
}

export function markLinkDiverged(database) {
  return updateBackupLink(database, () => ({ isDiverged: true }));
}

/** Links the device to the backup at `position`, or to none if it is null, and clears all errors. */
export function resetBackupState(database, position, changes) {
  return updateBackupState(database, {
    link: position && { ...position, maxCursor: position.cursor, isDiverged: false },
    isEnabled: true,
    lastBackupAt: null,
    failureCount: 0,
    rejectedCount: 0,
    lastErrorCode: null,
    ...changes,
  });
}
