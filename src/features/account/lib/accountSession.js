import { createStore } from 'zustand/vanilla';

import { isSubscribed } from './subscription';
import { createApiClient } from '../../../shared/api/apiClient';
import { getDeviceState, setDeviceState } from '../../../shared/database/deviceState';
import { UserFacingError } from '../../../shared/lib/errors';
import { createSerialQueue } from '../../../shared/lib/serialQueue';
import { runWithSystemInterface } from '../../../shared/lib/systemInterface';

const STATE_KEY = 'account';
const NO_ACCOUNT = { account: null, endReason: null };
const NO_TOKEN = { token: null, api: null, refreshError: null };

/**
 * Owns the session token and the server's view of the account. In `store`:
 *
 * - `token` and `api` are set while signed in.
 * - `account` is the last response of GET /account. It is null until the first one, and it outlives
 *   a revoked or lost token, so that the app can ask for a new sign-in.
 * - `endReason` is the error code with which the server revoked the session.
 */
export function createAccountSession({ billing, database, deviceName, httpClient, tokenStorage }) {
  const store = createStore(() => ({ isLoaded: false, ...NO_ACCOUNT, ...NO_TOKEN }));
  const publicApi = createApiClient(httpClient);
  // A slow response must not overwrite a later one.
  const enqueueRefresh = createSerialQueue();

  function buildTokenState(token) {
    async function onSessionEnd(endReason) {
      const state = store.getState();
      if (state.token === token) await clearSession({ account: state.account, endReason });
    }
    return { token, api: createApiClient(httpClient, { token, onSessionEnd }) };
  }

  async function clearSession(accountState) {
    await tokenStorage.deleteToken();
    store.setState({ ...accountState, ...NO_TOKEN });
    await setDeviceState(database, STATE_KEY, accountState);
  }

  /** Fetches the account. A failure keeps the stored one and sets `refreshError`. */
  function refreshAccount() {
    return enqueueRefresh(async () => {
      const { api } = store.getState();
      if (!api) return;
      try {
        const account = await api.getAccount();
        if (store.getState().api !== api) return;
        store.setState({ account, refreshError: null });
        await setDeviceState(database, STATE_KEY, { account, endReason: null });
      } catch (refreshError) {
        if (store.getState().api === api) store.setState({ refreshError });
      }
    });
  }

  async function submitReceipt() {
    const receipt = await billing.getReceipt();
    if (receipt) await store.getState().api?.submitReceipt(receipt);
  }

  /** Sends the store's receipt, if any, and fetches the status that the server derives. */
  async function synchronizeSubscription() {
    if (!store.getState().token) return;
    // The receipt is sent again at each launch, and the server's status is valid without it.
    await submitReceipt().catch(() => {});
    await refreshAccount();
  }

  async function runStoreOperation(operation) {
    const storeStatus = await runWithSystemInterface(operation);
    await submitReceipt();
    await refreshAccount();
    const { account, refreshError } = store.getState();
    if (refreshError && isSubscribed(storeStatus)) throw refreshError;
    return isSubscribed(account?.subscription.status);
  }

  return {
    store,
    refreshAccount,
    synchronizeSubscription,

    async loadSession() {
      // An unreadable keychain acts as a lost token: the app asks for a new sign-in.
      const [{ value: token }, { value: accountState }] = await Promise.allSettled([
        tokenStorage.getToken(),
        getDeviceState(database, STATE_KEY),
      ]);
      store.setState({ isLoaded: true, ...accountState, ...(token && buildTokenState(token)) });
      await synchronizeSubscription();
    },

    requestCode: (email, language) =>
      publicApi.requestCode({ email, language }).catch((error) => {
        throw error.status === 422 ? new UserFacingError('invalid_email', error.message) : error;
      }),

    async signIn(email, code) {
      const { token } = await publicApi.verifyCode({ email, code, deviceName });
      // Cleared first, so that no crash can pair the new token with the previous account.
      await setDeviceState(database, STATE_KEY, NO_ACCOUNT);
      await tokenStorage.setToken(token);
      store.setState({ ...NO_ACCOUNT, ...buildTokenState(token) });
      await synchronizeSubscription();
    },

    async signOut() {
      const { api } = store.getState();
      await clearSession(NO_ACCOUNT);
      // Sign-out works offline. No copy of the token remains, and the server expires the session.
      api?.revokeSession().catch(() => {});
    },

    async deleteAccount() {
      await store.getState().api.deleteAccount();
      await clearSession(NO_ACCOUNT);
    },

    /** Resolves to true once the server reports the subscription, or false if the user cancels. */
    purchaseSubscription: () => runStoreOperation(() => billing.purchase()),

    async restorePurchase() {
      if (await runStoreOperation(() => billing.restore())) return true;
      throw new UserFacingError('purchase_not_found', 'The store has no current purchase');
    },
  };
}
