import Constants from 'expo-constants';
import * as Device from 'expo-device';
import { Linking } from 'react-native';
import { WebView } from 'react-native-webview';

import { billing } from './billing';
import { computeSha256 } from './crypto';
import { openDeviceDatabase } from './database';
import { deviceAuthentication } from './deviceAuthentication';
import { documentPicker } from './documentPicker';
import { fileStorage } from './fileStorage';
import { imageProcessor } from './imageProcessor';
import { createLiveUpdates } from './liveUpdates';
import { network } from './network';
import { createNotifier } from './notifier';
import { photoPicker } from './photoPicker';
import { printer } from './printer';
import { screenPrivacy } from './screenPrivacy';
import { sharing } from './sharing';
import { TimePicker } from './TimePicker';
import { tokenStorage } from './tokenStorage';
import { createHttpClient } from '../shared/api/httpClient';

/** Returns the address that app.config.js validated at build time. */
export function getProductionApiUrl() {
  return Constants.expoConfig.extra.apiUrl;
}

export function createDeviceServices(apiUrl) {
  return {
    billing,
    computeSha256,
    deviceAuthentication,
    deviceName: Device.modelName,
    documentPicker,
    fileStorage,
    httpClient: createHttpClient(apiUrl),
    imageProcessor,
    liveUpdates: createLiveUpdates(apiUrl),
    network,
    notifier: createNotifier(),
    openAppSettings: () => Linking.openSettings(),
    openDatabase: openDeviceDatabase,
    photoPicker,
    printer,
    screenPrivacy,
    sharing,
    tokenStorage,
    TimePicker,
    WebView,
  };
}
