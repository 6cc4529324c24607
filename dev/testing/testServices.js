import { AxiosError } from 'axios';

import { createStorageServices } from './storageServices';
import { createHttpClient } from '../../src/shared/api/httpClient';
import { createFakeBilling } from '../fakes/billing';
import { createFakeDeviceAuthentication } from '../fakes/deviceAuthentication';
import { createFakeNetwork } from '../fakes/network';
import { createFakeNotifier } from '../fakes/notifier';
import { createFakePhotoPicker } from '../fakes/photoPicker';
import { createFakeScreenPrivacy } from '../fakes/screenPrivacy';
import { FakeTimePicker } from '../fakes/TimePicker';
import { createMemoryTokenStorage } from '../fakes/tokenStorage';
import { FakeWebView } from '../fakes/WebView';

async function rejectRequest(config) {
  throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
}

/** Returns every service that `<App>` takes, and the open `database`. The server is unreachable. */
export async function createTestServices(overrides) {
  const storageServices = await createStorageServices();
  return {
    ...storageServices,
    billing: createFakeBilling(),
    deviceAuthentication: createFakeDeviceAuthentication(),
    deviceName: 'Test phone',
    documentPicker: { pickArchive: jest.fn(async () => null) },
    httpClient: createHttpClient('http://127.0.0.1', { adapter: rejectRequest }),
    liveUpdates: { connect: jest.fn(() => () => {}) },
    network: createFakeNetwork(),
    notifier: createFakeNotifier(),
    openAppSettings: jest.fn(async () => {}),
    openDatabase: async () => storageServices.database,
    photoPicker: createFakePhotoPicker(),
    printer: { createPdf: jest.fn() },
    screenPrivacy: createFakeScreenPrivacy(),
    sharing: { shareFile: jest.fn(async () => {}) },
    tokenStorage: createMemoryTokenStorage(),
    TimePicker: FakeTimePicker,
    WebView: FakeWebView,
    ...overrides,
  };
}
