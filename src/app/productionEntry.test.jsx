import { fireEvent, render, screen } from '@testing-library/react-native';
import axios from 'axios';
import { AppRegistry } from 'react-native';

import { advanceTime } from '../../dev/testing/renderApp';

// index.js builds its own services. Only what needs native code is replaced, below the adapters.
jest.mock('../../global.css', () => ({}));
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('expo-constants', () => ({
  expoConfig: { extra: { apiUrl: 'https://api.example.com' } },
}));
jest.mock('expo-crypto', () => ({ randomUUID: () => require('node:crypto').randomUUID() }));
jest.mock('expo-sqlite', () => ({
  openDatabaseAsync: async () => require('../../dev/testing/database').createTestConnection(),
}));
jest.mock('@react-native-community/datetimepicker', () => require('react-native').View);
jest.mock('react-native-webview', () => ({ WebView: require('react-native').View }));
jest.mock('expo-notifications', () => ({
  setNotificationHandler: jest.fn(),
  getPermissionsAsync: async () => ({ status: 'undetermined', canAskAgain: true }),
  getAllScheduledNotificationsAsync: async () => [],
  getLastNotificationResponse: () => null,
  addNotificationResponseReceivedListener: () => ({ remove: jest.fn() }),
}));

// Each factory runs, and fails the test, only if its module is evaluated at launch.
jest.mock('../features/notes/generated/editorPage.json', () => mockDeferredModule('editorPage'));
jest.mock('fflate', () => mockDeferredModule('fflate'));
jest.mock('socket.io-client', () => mockDeferredModule('socket.io-client'));
jest.mock('zod', () => mockDeferredModule('zod'));

function mockDeferredModule(name) {
  throw new Error(`module=${name} is on the launch path`);
}

const sendRequest = jest.fn(async () => ({
  status: 200,
  data: [{ date: '2026-11-03', name: 'Culture Day' }],
}));
let RootComponent;

beforeAll(() => {
  axios.defaults.adapter = sendRequest;
  jest.spyOn(AppRegistry, 'registerComponent').mockImplementation((_, getComponent) => {
    RootComponent = getComponent();
  });
  require('../../index');
});

beforeEach(async () => {
  sendRequest.mockClear();
  render(<RootComponent />);
  await advanceTime(100);
});

test('reaches the calendar, with rokuyō and holidays', async () => {
  expect(
    await screen.findByRole('button', { name: /^Tue, November 3, 2026, Tomobiki, Culture Day/ }),
  ).toBeOnTheScreen();
});

test('requests only holidays, from the configured server, with no account', async () => {
  await screen.findByRole('button', { name: /Culture Day/ });

  const urls = sendRequest.mock.calls.map(([{ baseURL, url }]) => baseURL + url);
  expect(new Set(urls)).toEqual(new Set(['https://api.example.com/holidays']));
});

test('saves an entry and marks its date', async () => {
  fireEvent.press(await screen.findByRole('button', { name: 'Write today’s entry' }));
  fireEvent.changeText(await screen.findByLabelText('Diary text'), 'Park walk');

  fireEvent.press(screen.getByRole('button', { name: 'Back' }));

  expect(
    await screen.findByRole('button', { name: /^Tue, November 17, 2026.*entry/ }),
  ).toBeOnTheScreen();
});
