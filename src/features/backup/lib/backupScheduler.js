import { createStore } from 'zustand/vanilla';

import { getBackupState, markLinkDiverged, updateBackupState } from './backupState';
import { BLOCKING_ERROR_STATUSES } from './backupStatus';
import { countPendingChanges } from '../../../shared/database/outbox';
import { RECORD_TYPES } from '../../../shared/database/recordTypes';
import { UserFacingError } from '../../../shared/lib/errors';
import { createSerialQueue } from '../../../shared/lib/serialQueue';
import { isSubscribed } from '../../account/lib/subscription';

const EDIT_DELAY_MILLISECONDS = 60_000;
// Indexed by the number of consecutive failures before this one.
const RETRY_DELAYS_MILLISECONDS = [10_000, 30_000];
const MAX_RETRY_DELAY_MILLISECONDS = 240_000;

/** Decides when uploads run, one at a time, and records their failures. */
export function createBackupScheduler(services, session) {
  const { database, network } = services;
  const store = createStore(() => ({ progress: null, network: { isOnline: true, isWifi: true } }));
  const enqueueTask = createSerialQueue();
  let isStarted = false;
  let isInBackground = false;
  let exclusiveTaskCount = 0;
  let abortController = null;
  let queuedUpload = null;
  let timerId = null;

  function buildContext() {
    const { api, account } = session.store.getState();
    if (!api || !account) throw new UserFacingError('invalid_token', 'The session has ended');
    return { ...services, api, accountId: account.id };
  }

  function canUpload() {
    const { token, account } = session.store.getState();
    return isStarted && Boolean(token) && isSubscribed(account?.subscription.status);
  }

  function cancelTimer() {
    clearTimeout(timerId);
    timerId = null;
  }

  // A running timer is kept, so that continuous typing cannot postpone the upload.
  function scheduleUpload(delayMilliseconds) {
    if (canUpload()) timerId ??= setTimeout(requestUpload, delayMilliseconds);
  }

  async function uploadWithRenewal(signal) {
    // Loaded here to keep the serializer off the launch path.
    const { uploadBackup } = require('./uploadBackup');
    const context = buildContext();
    const runUpload = () =>
      uploadBackup({ ...context, api: context.api.bindSignal(signal) }, (progress) =>
        store.setState({ progress }),
      );
    try {
      await runUpload();
    } catch (error) {
      if (error.status !== 402) throw error;
      await session.synchronizeSubscription();
      if (!canUpload()) throw error;
      await runUpload();
    }
  }

  async function recordFailure(error) {
    const lastErrorCode = error instanceof UserFacingError ? error.code : 'unexpected';
    if (lastErrorCode in BLOCKING_ERROR_STATUSES) {
      await updateBackupState(database, { lastErrorCode, failureCount: 0 });
      return;
    }
    if (!canUpload() || !(await network.getState()).isOnline) return;
    const state = await getBackupState(database);
    const isUpToDate = state.link && (await countPendingChanges(database)) === 0;
    // A transient error does not resolve a blocking one, whose banner must stay.
    if (isUpToDate || state.lastErrorCode in BLOCKING_ERROR_STATUSES) {
      scheduleUpload(MAX_RETRY_DELAY_MILLISECONDS);
      return;
    }
    scheduleUpload(RETRY_DELAYS_MILLISECONDS[state.failureCount] ?? MAX_RETRY_DELAY_MILLISECONDS);
    await updateBackupState(database, { lastErrorCode, failureCount: state.failureCount + 1 });
  }

  async function attemptUpload() {
    queuedUpload = null;
    cancelTimer();
    if (!canUpload() || exclusiveTaskCount > 0) return null;
    abortController = new AbortController();
    const { signal } = abortController;
    try {
      if (!(await getBackupState(database)).isEnabled) return null;
      if (!(await network.getState()).isOnline) {
        return new UserFacingError('device_offline', 'isOnline=false');
      }
      await uploadWithRenewal(signal);
      return null;
    } catch (error) {
      if (signal.aborted) return null;
      // On a full disk the failure cannot be stored either.
      await recordFailure(error).catch(() => scheduleUpload(MAX_RETRY_DELAY_MILLISECONDS));
      return error;
    } finally {
      store.setState({ progress: null });
    }
  }

  /** Uploads after the running task. Resolves to the upload's error or null, and never rejects. */
  function requestUpload() {
    queuedUpload ??= enqueueTask(attemptUpload);
    return queuedUpload;
  }

  /** Cancels the running upload and runs `task(context)` with no upload beside it. */
  async function runExclusiveTask(task) {
    exclusiveTaskCount += 1;
    abortController?.abort();
    try {
      return await enqueueTask(() => task(buildContext()));
    } finally {
      exclusiveTaskCount -= 1;
      requestUpload();
    }
  }

  function handleCommit(changedTypes) {
    if (!Object.keys(RECORD_TYPES).some((type) => changedTypes.has(type))) return;
    // Timers do not run in the background, where an editor's last autosave commits.
    if (isInBackground) requestUpload();
    else scheduleUpload(EDIT_DELAY_MILLISECONDS);
  }

  function handleNetworkChange(state) {
    const previousState = store.getState().network;
    store.setState({ network: state });
    if (!state.isOnline) abortController?.abort();
    else if (!previousState.isOnline) session.synchronizeSubscription().then(requestUpload);
    else if (state.isWifi && !previousState.isWifi) requestUpload();
  }

  async function storeSessionChange({ account, endReason }) {
    if (!account) return;
    // A restore that was killed leaves a copy of the backup's records behind.
    await require('../../../shared/database/restore/staging').clearStagedRecords(database);
    const { accountId } = await getBackupState(database);
    if (accountId === null) {
      await updateBackupState(database, { accountId: account.id });
    } else if (accountId === account.id && endReason === 'session_replaced') {
      await markLinkDiverged(database);
    }
  }

  function handleSessionChange(state, previousState) {
    const hasTokenChanged = state.token !== previousState.token;
    const getStatus = ({ account }) => account?.subscription.status;
    if (!hasTokenChanged && getStatus(state) === getStatus(previousState)) return;
    if (hasTokenChanged) abortController?.abort();
    // If this write fails, the upload meets the same fault and reports it.
    enqueueTask(() => storeSessionChange(state)).catch(() => {});
    requestUpload();
  }

  return {
    store,
    requestUpload,
    runExclusiveTask,

    handleAppStateChange(appState) {
      const wasInBackground = isInBackground;
      if (appState !== 'inactive') isInBackground = appState === 'background';
      if (isInBackground === wasInBackground) return;
      if (!isInBackground) session.synchronizeSubscription();
      requestUpload();
    },

    /** Subscribes to every trigger. Returns the function that stops the scheduler. */
    startScheduling() {
      isStarted = true;
      const unsubscribeFunctions = [
        database.subscribe(handleCommit),
        network.onChange(handleNetworkChange),
        session.store.subscribe(handleSessionChange),
      ];
      requestUpload();
      return () => {
        isStarted = false;
        unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
        abortController?.abort();
        cancelTimer();
      };
    },
  };
}
