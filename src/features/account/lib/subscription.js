/** Returns whether a subscription status, the server's or the store's, includes backup. */
export function isSubscribed(status) {
  return status === 'active' || status === 'grace';
}

/** Returns the end of the paid period, the grace period or the restore window, or null if past. */
export function getSubscriptionDeadline({ status, expiresAt, graceEndsAt, restoreEndsAt }) {
  if (status === 'active') return expiresAt;
  if (status === 'grace') return graceEndsAt;
  return Date.parse(restoreEndsAt) > Date.now() ? restoreEndsAt : null;
}
