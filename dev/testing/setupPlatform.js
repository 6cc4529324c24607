// Jest setup for the iOS and Android presets.
import 'react-native-gesture-handler/jestSetup';

import { AppState } from 'react-native';

import { useDialogStore } from '../../src/shared/stores/dialogStore';
import { DEFAULT_SETTINGS } from '../../src/shared/stores/settingsSchema';
import { updateSettings } from '../../src/shared/stores/settingsStore';
import { hideToast } from '../../src/shared/stores/toastStore';
import { createEmitter } from '../lib/emitter';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('expo-localization', () => ({
  getLocales: jest.fn(() => [{ languageCode: 'en' }]),
  getCalendars: jest.fn(() => [{ timeZone: 'Asia/Tokyo' }]),
}));
jest.mock('@gorhom/bottom-sheet', () => require('./bottomSheetMock'));
// FlashList renders nothing without native layout measurements.
jest.mock('@shopify/flash-list', () => ({ FlashList: require('react-native').FlatList }));

// Each test starts on 2026-11-17 at 09:00 local time, on fake timers.
beforeEach(async () => {
  jest.useFakeTimers({ now: new Date(2026, 10, 17, 9), doNotFake: ['nextTick', 'queueMicrotask'] });

  const emitter = createEmitter();
  AppState.currentState = 'active';
  AppState.addEventListener = (type, listener) => ({
    remove: type === 'change' ? emitter.addListener(listener) : () => {},
  });
  AppState.emitChange = (state) => {
    AppState.currentState = state;
    emitter.emitEvent(state);
  };

  hideToast();
  useDialogStore.setState({ dialogs: [] });
  await updateSettings(DEFAULT_SETTINGS);
  await require('@react-native-async-storage/async-storage').clear();
});
