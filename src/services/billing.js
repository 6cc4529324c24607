import { UserFacingError } from '../shared/lib/errors';

/**
 * @typedef {'none' | 'active' | 'grace' | 'expired'} BillingStatus
 *
 * @typedef {object} BillingService
 * @property {() => Promise<BillingStatus>} getStatus The store's status. The server's one decides.
 * @property {() => Promise<BillingStatus>} purchase Rejects with `store_unreachable` or
 *   `purchase_refused`. Resolves to the unchanged status if the user cancels.
 * @property {() => Promise<BillingStatus>} restore Looks up the store account's purchases.
 * @property {(listener: (status: BillingStatus) => void) => () => void} onChange
 * @property {() => Promise<{store: string, receipt: string} | null>} getReceipt The proof of the
 *   latest purchase, for the server's ReceiptVerifier.
 */

async function rejectStoreCall() {
  throw new UserFacingError('store_unreachable', 'This build has no store adapter');
}

/** @type {BillingService} */
export const billing = {
  getStatus: async () => 'none',
  getReceipt: async () => null,
  purchase: rejectStoreCall,
  restore: rejectStoreCall,
  onChange: () => () => {},
};
