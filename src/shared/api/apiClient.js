import { isAxiosError, isCancel } from 'axios';

import { convertRequestError } from './apiError';

/**
 * @typedef {import('./schema').components['schemas']} Schemas
 * @typedef {Schemas['BackupPosition']} BackupPosition
 */

// On Android the timeout covers the whole transfer, so it grows with the body. This rate lets four
// parallel transfers finish on a data plan that is throttled to 128 kbit/s.
const MIN_BYTES_PER_MILLISECOND = 2;
const PAGE_TIMEOUT_MILLISECONDS = 10 * 60 * 1000;

function buildPositionHeaders(position) {
  return position ? { 'X-Backup-Id': position.backupId, 'X-Backup-Cursor': position.cursor } : {};
}

/**
 * Returns the server's account and backup calls for one session. Each rejects with an ApiError.
 * `onSessionEnd` receives the error code when the server answers 401 to `token`.
 */
export function createApiClient(httpClient, { token, onSessionEnd, signal } = {}) {
  async function sendRequest(method, url, config) {
    const headers = { ...(token && { Authorization: `Bearer ${token}` }), ...config?.headers };
    try {
      return (await httpClient.request({ method, url, signal, ...config, headers })).data;
    } catch (error) {
      if (isCancel(error) || !isAxiosError(error)) throw error;
      const apiError = convertRequestError(error);
      if (apiError.status === 401) await onSessionEnd?.(apiError.code);
      throw apiError;
    }
  }

  function getTransferTimeout(byteCount) {
    return httpClient.defaults.timeout + Math.ceil(byteCount / MIN_BYTES_PER_MILLISECOND);
  }

  return {
    /** Returns a client whose requests are cancelled when `abortSignal` aborts. */
    bindSignal: (abortSignal) =>
      createApiClient(httpClient, { token, onSessionEnd, signal: abortSignal }),

    /** @param {Schemas['CodeRequest']} data */
    requestCode: (data) => sendRequest('post', '/auth/request-code', { data }),

    /** @type {(data: Schemas['CodeVerification']) => Promise<Schemas['SessionToken']>} */
    verifyCode: (data) => sendRequest('post', '/auth/verify', { data }),

    revokeSession: () => sendRequest('post', '/auth/logout'),

    /** @returns {Promise<Schemas['Account']>} */
    getAccount: () => sendRequest('get', '/account'),

    deleteAccount: () => sendRequest('delete', '/account'),

    /** @type {(data: Schemas['ReceiptSubmission']) => Promise<Schemas['SubscriptionState']>} */
    submitReceipt: (data) => sendRequest('post', '/subscription/receipts', { data }),

    /** @returns {Promise<Schemas['Snapshot'] | null>} Null if the account has no backup. */
    getSnapshot: () =>
      sendRequest('get', '/backup/snapshot').catch((error) => {
        if (error.code === 'backup_not_found') return null;
        throw error;
      }),

    /**
     * @param {BackupPosition | null} position Null creates the account's first backup.
     * @param {Schemas['ItemBatch']} batch
     * @param {number} byteCount The size of the items, which extends the timeout.
     * @returns {Promise<Schemas['BatchResult']>}
     */
    uploadItems: (position, batch, byteCount = 0) =>
      sendRequest('post', '/backup/items', {
        data: batch,
        headers: buildPositionHeaders(position),
        timeout: getTransferTimeout(byteCount),
      }),

    /** @type {(position: BackupPosition, remoteKey: string, bytes: Uint8Array) => Promise<void>} */
    uploadPhoto: (position, remoteKey, bytes) =>
      sendRequest('put', `/backup/photos/${remoteKey}`, {
        // Given a typed array, axios sends its whole underlying buffer, which can be larger.
        data: bytes.buffer.slice(bytes.byteOffset, bytes.byteOffset + bytes.length),
        headers: { ...buildPositionHeaders(position), 'Content-Type': 'image/jpeg' },
        timeout: getTransferTimeout(bytes.length),
      }),

    /** @type {(photo: {remoteKey: string, byteCount: number}) => Promise<Uint8Array>} */
    downloadPhoto: async ({ remoteKey, byteCount }) =>
      new Uint8Array(
        await sendRequest('get', `/backup/photos/${remoteKey}`, {
          responseType: 'arraybuffer',
          timeout: getTransferTimeout(byteCount),
        }),
      ),

    /** @type {(position: BackupPosition) => Promise<Schemas['ItemPage']>} */
    downloadItems: ({ backupId, cursor }) =>
      sendRequest('get', '/backup/items', {
        params: { backupId, since: cursor },
        timeout: PAGE_TIMEOUT_MILLISECONDS,
      }),

    /** @type {(data: Schemas['Claim']) => Promise<BackupPosition>} */
    claimBackup: (data) => sendRequest('post', '/backup/claim', { data }),

    deleteBackup: () => sendRequest('delete', '/backup'),
  };
}
