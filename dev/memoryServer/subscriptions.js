import { HttpError } from './errors';
import { MILLISECONDS_PER_DAY } from '../../src/shared/lib/dates';

const RESTORE_WINDOW_MILLISECONDS = 30 * MILLISECONDS_PER_DAY;

function getEndTime({ expiresAt, graceEndsAt }) {
  return Math.max(Date.parse(expiresAt), Date.parse(graceEndsAt ?? expiresAt));
}

export function getSubscriptionState({ purchase }) {
  if (!purchase) return { status: 'none', expiresAt: null, graceEndsAt: null, restoreEndsAt: null };
  const { expiresAt, graceEndsAt = null } = purchase;
  const lapsedStatus = Date.now() < getEndTime(purchase) ? 'grace' : 'expired';
  return {
    status: Date.now() < Date.parse(expiresAt) ? 'active' : lapsedStatus,
    expiresAt,
    graceEndsAt,
    restoreEndsAt: new Date(getEndTime(purchase) + RESTORE_WINDOW_MILLISECONDS).toISOString(),
  };
}

export function requireUploadAccess(user) {
  if (!['active', 'grace'].includes(getSubscriptionState(user).status)) {
    throw new HttpError('subscription_required');
  }
}

export function requireReadAccess(user) {
  if (Date.parse(getSubscriptionState(user).restoreEndsAt) <= Date.now()) {
    throw new HttpError('subscription_required');
  }
}

export function submitReceipt({ user, body }) {
  if (body.store !== 'fake') throw new HttpError('invalid_receipt');
  const purchase = JSON.parse(body.receipt);
  const isSuperseded =
    user.purchase &&
    user.purchase.transactionId !== purchase.transactionId &&
    getEndTime(user.purchase) > getEndTime(purchase);
  if (!isSuperseded) user.purchase = purchase;
  return getSubscriptionState(user);
}
