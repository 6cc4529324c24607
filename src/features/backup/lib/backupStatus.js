const MAX_FAILURE_COUNT = 3;

/** Errors that a retry cannot resolve, with the status that each gives. */
export const BLOCKING_ERROR_STATUSES = {
  account_changed: 'accountChanged',
  backup_diverged: 'diverged',
  backup_exists: 'backupExists',
  backup_missing: 'backupMissing',
  not_backup_writer: 'diverged',
  quota_exceeded: 'quotaExceeded',
};

function getSignedOutStatus({ account, endReason }, state) {
  if (!account) return 'signedOut';
  return endReason === 'session_replaced' && state.link ? 'moved' : 'sessionEnded';
}

/** Returns the reason that backup is stopped or incomplete, or null if it works. */
function getStoppedStatus(session, state) {
  if (!session.token) return getSignedOutStatus(session, state);
  const subscriptionStatus = session.account?.subscription.status;
  if (subscriptionStatus === 'none') return 'free';
  if (subscriptionStatus === 'expired') return 'expired';
  if (!state.isEnabled) return 'off';
  if (state.lastErrorCode in BLOCKING_ERROR_STATUSES) {
    return BLOCKING_ERROR_STATUSES[state.lastErrorCode];
  }
  if (state.failureCount >= MAX_FAILURE_COUNT) return 'failed';
  return state.rejectedCount > 0 ? 'rejected' : null;
}

/** Returns the status that the banner reports, or null if the user expects no backup or it works. */
export function getBannerStatus(session, state) {
  const hasSubscribed = session.account && session.account.subscription.status !== 'none';
  return hasSubscribed && state.isEnabled ? getStoppedStatus(session, state) : null;
}

/** Returns the status that Account & Backup shows. */
export function getBackupStatus({ session, overview, progress, network }) {
  const { state, pendingCount, hasPendingPhotoFiles } = overview;
  if (!session.isLoaded || (session.token && !session.account)) return 'checking';
  if (session.token && progress) return 'running';
  const stoppedStatus = getStoppedStatus(session, state);
  if (stoppedStatus) return stoppedStatus;
  const isLinked = state.link && !state.link.isDiverged && state.accountId === session.account?.id;
  if (isLinked && pendingCount === 0) return 'backedUp';
  if (!network.isOnline) return 'offline';
  return hasPendingPhotoFiles && state.isWifiOnly && !network.isWifi ? 'waitingForWifi' : 'pending';
}
