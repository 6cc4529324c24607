import { openBrowserDatabase } from './database';
import { documentPicker } from './documentPicker';
import { fileStorage } from './fileStorage';
import { imageProcessor } from './imageProcessor';
import { network } from './network';
import { createBrowserNotifier } from './notifier';
import { photoPicker } from './photoPicker';
import { printer } from './printer';
import { sharing } from './sharing';
import { TimePicker } from './TimePicker';
import { tokenStorage } from './tokenStorage';
import { WebView } from './WebView';
import { computeSha256 } from '../../src/services/crypto';
import { createLiveUpdates } from '../../src/services/liveUpdates';
import { createHttpClient } from '../../src/shared/api/httpClient';
import { showToast } from '../../src/shared/stores/toastStore';
import { createFakeBilling } from '../fakes/billing';
import { createFakeDeviceAuthentication } from '../fakes/deviceAuthentication';
import { createFakeScreenPrivacy } from '../fakes/screenPrivacy';
import { getDevApiUrl } from '../lib/devServer';

export function createBrowserServices() {
  const apiUrl = window.koyomiOptions?.apiUrl ?? getDevApiUrl(window.location.hostname);
  return {
    billing: createFakeBilling(),
    computeSha256,
    deviceAuthentication: createFakeDeviceAuthentication(),
    deviceName: 'Browser preview',
    documentPicker,
    fileStorage,
    httpClient: createHttpClient(apiUrl),
    imageProcessor,
    liveUpdates: createLiveUpdates(apiUrl),
    network,
    notifier: createBrowserNotifier(),
    openAppSettings: async () => showToast('A phone opens the system settings here.'),
    openDatabase: openBrowserDatabase,
    photoPicker,
    printer,
    screenPrivacy: createFakeScreenPrivacy(),
    sharing,
    tokenStorage,
    TimePicker,
    WebView,
  };
}
