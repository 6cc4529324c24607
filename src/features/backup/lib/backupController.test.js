import { createBackupController } from './backupController';
import { getBackupState } from './backupState';
import { getBannerStatus } from './backupStatus';
import { createFakeNetwork } from '../../../../dev/fakes/network';
import { createAccountServices } from '../../../../dev/testing/accountServices';
import {
  createNetworkError,
  readBackupData,
  readDeviceData,
  TEST_EMAIL,
} from '../../../../dev/testing/backupDevices';
import { addTestPhoto, createStorageServices } from '../../../../dev/testing/storageServices';
import { saveEntryText } from '../../../shared/database/entries';
import { countPendingChanges } from '../../../shared/database/outbox';
import { createAccountSession } from '../../account/lib/accountSession';

const DATE = '2026-11-03';
const FIVE_MINUTES = 5 * 60_000;

let services;
let session;
let controller;
let stopScheduling;

const advanceTime = (milliseconds = 0) => jest.advanceTimersByTimeAsync(milliseconds);
const editEntry = (text = 'Park walk') => saveEntryText(services.database, DATE, text);
const getPendingCount = () => countPendingChanges(services.database);

async function readBannerStatus() {
  return getBannerStatus(session.store.getState(), await getBackupState(services.database));
}

async function launchApp() {
  stopScheduling?.();
  session = createAccountSession(services);
  controller = createBackupController(services, session);
  stopScheduling = controller.startScheduling();
  await session.loadSession();
  await advanceTime();
}

async function signIn(email) {
  await session.requestCode(email);
  await session.signIn(email, services.server.readSignInCode(email));
  await advanceTime();
}

function dropAllRequests() {
  services.transport.interceptRequest = () => Promise.reject(createNetworkError());
}

beforeEach(async () => {
  jest.useFakeTimers({ now: Date.UTC(2026, 10, 17) });
  services = {
    ...(await createStorageServices()),
    ...(await createAccountServices({ billingStatus: 'active' })),
    network: createFakeNetwork(),
  };
  await launchApp();
});

describe('uploads', () => {
  test('within 5 minutes of an edit, even if editing continues', async () => {
    for (let index = 0; index < 30; index += 1) {
      await editEntry(`Draft ${index}`);
      await advanceTime(FIVE_MINUTES / 30);
    }

    expect(Object.keys(await readBackupData(services))).toHaveLength(1);
  });

  test('on going to the background', async () => {
    await editEntry();

    controller.handleAppStateChange('background');
    await advanceTime();

    expect(await getPendingCount()).toBe(0);
  });

  test('an autosave that commits in the background, with no timer', async () => {
    controller.handleAppStateChange('background');
    await advanceTime();

    await editEntry();
    await advanceTime();

    expect(await getPendingCount()).toBe(0);
  });

  test('on reconnect', async () => {
    await services.network.setState({ isOnline: false });
    await editEntry();
    await advanceTime(FIVE_MINUTES);
    expect(await getPendingCount()).toBe(1);

    await services.network.setState({ isOnline: true });
    await advanceTime();

    expect(await getPendingCount()).toBe(0);
  });

  test('at launch', async () => {
    await editEntry();

    await launchApp();

    expect(await getPendingCount()).toBe(0);
  });

  test('deferred photos on joining Wi-Fi', async () => {
    await services.network.setState({ isWifi: false });
    await controller.updateOptions({ isWifiOnly: true });
    await addTestPhoto(services, { type: 'entry', date: DATE });
    await advanceTime(FIVE_MINUTES);
    expect(await getPendingCount()).toBe(1);

    await services.network.setState({ isWifi: true });
    await advanceTime();

    expect(await getPendingCount()).toBe(0);
  });

  test('after a renewal that happened in the background', async () => {
    controller.handleAppStateChange('background');
    await advanceTime();
    jest.setSystemTime(Date.UTC(2026, 11, 20));
    await services.billing.setStatus('active', { shouldNotify: false });
    controller.handleAppStateChange('active');
    await advanceTime();

    await editEntry();
    await advanceTime(FIVE_MINUTES);

    expect(await getPendingCount()).toBe(0);
  });

  test('after a 402, once the renewed receipt is sent', async () => {
    jest.setSystemTime(Date.UTC(2026, 11, 20));
    await services.billing.setStatus('active', { shouldNotify: false });

    await editEntry();
    await advanceTime(FIVE_MINUTES);

    expect(await getPendingCount()).toBe(0);
  });
});

describe('failures', () => {
  test('the third one gives the failed status, also across launches', async () => {
    await editEntry();
    dropAllRequests();
    await launchApp();
    await launchApp();
    expect(await readBannerStatus()).toBeNull();

    await launchApp();

    expect(await readBannerStatus()).toBe('failed');
  });

  test('a later automatic retry clears the failed status', async () => {
    dropAllRequests();
    await editEntry();
    await advanceTime(FIVE_MINUTES);
    expect(await readBannerStatus()).toBe('failed');

    services.transport.interceptRequest = null;
    await advanceTime(FIVE_MINUTES);

    expect(await readBannerStatus()).toBeNull();
    expect(await getPendingCount()).toBe(0);
  });

  test('going offline during an upload is not one', async () => {
    services.transport.interceptRequest = async () => {
      await services.network.setState({ isOnline: false });
      throw createNetworkError();
    };

    await editEntry();
    await advanceTime(10 * FIVE_MINUTES);

    expect(await getBackupState(services.database)).toMatchObject({ failureCount: 0 });
  });

  test('an unreachable server is not one while nothing is queued', async () => {
    dropAllRequests();

    await launchApp();

    expect(await getBackupState(services.database)).toMatchObject({ failureCount: 0 });
  });

  test('a 402 stops uploads and keeps the queue', async () => {
    jest.setSystemTime(Date.UTC(2026, 11, 20));
    await editEntry();
    await advanceTime(FIVE_MINUTES);
    const requestCount = services.transport.requests.length;

    await editEntry('Zoo');
    await advanceTime(10 * FIVE_MINUTES);

    expect(services.transport.requests).toHaveLength(requestCount);
    expect(await readBannerStatus()).toBe('expired');
    expect(await getPendingCount()).toBe(1);
  });
});

describe('sessions', () => {
  test('a revoked one keeps the queue for the next sign-in', async () => {
    await services.api.revokeSession();
    await editEntry();
    await advanceTime(FIVE_MINUTES);
    expect(await readBannerStatus()).toBe('sessionEnded');

    await signIn(TEST_EMAIL);

    expect(await readBackupData(session.store.getState())).toEqual(await readDeviceData(services));
  });

  test('a library that arrived without its token asks for sign-in', async () => {
    await services.tokenStorage.deleteToken();

    await launchApp();

    expect(await readBannerStatus()).toBe('sessionEnded');
  });

  test('a different account gets the whole library, but only after approval', async () => {
    await editEntry();
    await controller.backUpNow();
    await session.signOut();
    await signIn('other@example.com');
    expect(await readBannerStatus()).toBe('accountChanged');
    expect(await session.store.getState().api.getSnapshot()).toBeNull();

    await controller.startNewBackup();
    await advanceTime();

    expect(await readBackupData(session.store.getState())).toEqual(await readDeviceData(services));
  });

  test('deleting the cloud copy of a different account leaves automatic backup on', async () => {
    await signIn('other@example.com');
    await controller.deleteCloudCopy();
    await signIn(TEST_EMAIL);

    await editEntry();
    await advanceTime(FIVE_MINUTES);

    expect(await getPendingCount()).toBe(0);
  });

  test('sign-out works while the server is unreachable', async () => {
    dropAllRequests();

    await session.signOut();

    expect(await services.tokenStorage.getToken()).toBeNull();
    expect(await readBannerStatus()).toBeNull();
  });
});

describe('after the cloud copy is deleted', () => {
  beforeEach(async () => {
    await addTestPhoto(services, { type: 'entry', date: DATE });
    await controller.backUpNow();
    await controller.deleteCloudCopy();
  });

  test('neither an edit nor a launch uploads', async () => {
    await editEntry();
    await advanceTime(FIVE_MINUTES);
    await launchApp();

    expect(await services.api.getSnapshot()).toBeNull();
  });

  test('Back up now sends the whole library', async () => {
    await controller.backUpNow();

    expect(await readBackupData(services)).toEqual(await readDeviceData(services));
  });
});
