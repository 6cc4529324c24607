import { MILLISECONDS_PER_DAY } from '../../src/shared/lib/dates';
import { UserFacingError } from '../../src/shared/lib/errors';
import { createEmitter } from '../lib/emitter';

const PURCHASE_MILLISECONDS = 500;

// Days from now to the end of the paid period and of the grace period.
const PERIOD_END_DAYS = { active: [30, 30], grace: [-1, 15], expired: [-1, -1] };

function getTimestampAfter(dayCount) {
  return new Date(Date.now() + dayCount * MILLISECONDS_PER_DAY).toISOString();
}

/** A BillingService whose receipts the verifier in server/dev accepts. */
export function createFakeBilling() {
  const emitter = createEmitter();
  const transactionId = Math.random().toString(36).slice(2);
  let status = 'none';
  let receipt = null;
  let errorCode = null;

  function storeStatus(nextStatus) {
    status = nextStatus;
    receipt = null;
    if (status === 'none') return;
    const [expiresAt, graceEndsAt] = PERIOD_END_DAYS[status].map(getTimestampAfter);
    receipt = { store: 'fake', receipt: JSON.stringify({ transactionId, expiresAt, graceEndsAt }) };
  }

  function throwConfiguredError() {
    if (errorCode) throw new UserFacingError(errorCode, `Injected errorCode=${errorCode}`);
  }

  return {
    getStatus: async () => status,
    getReceipt: async () => receipt,
    onChange: emitter.addListener,

    async purchase() {
      await new Promise((resolve) => setTimeout(resolve, PURCHASE_MILLISECONDS));
      throwConfiguredError();
      storeStatus('active');
      return status;
    },

    async restore() {
      throwConfiguredError();
      return status;
    },

    /** With `shouldNotify: false`, acts as a change that happened while the app was closed. */
    async setStatus(nextStatus, { shouldNotify = true } = {}) {
      storeStatus(nextStatus);
      if (shouldNotify) await emitter.emitEvent(status);
    },

    /** Makes `purchase` and `restore` fail with store_unreachable or purchase_refused. */
    setErrorCode(nextErrorCode) {
      errorCode = nextErrorCode;
    },
  };
}
