import { act } from '@testing-library/react-native';
import { reloadAppAsync } from 'expo';
import { getCalendars } from 'expo-localization';

import { advanceTime, renderApp, setAppState } from '../../dev/testing/renderApp';
import { createTestServices } from '../../dev/testing/testServices';

jest.mock('expo', () => ({ ...jest.requireActual('expo'), reloadAppAsync: jest.fn() }));

let services;

async function resumeInTimeZone(timeZone) {
  getCalendars.mockReturnValue([{ timeZone }]);
  await setAppState('active');
  await advanceTime(1000);
}

beforeEach(async () => {
  reloadAppAsync.mockClear();
  getCalendars.mockReturnValue([{ timeZone: 'Asia/Tokyo' }]);
  services = await createTestServices();
});

test('does not reload in the same time zone', async () => {
  await renderApp(services);

  await resumeInTimeZone('Asia/Tokyo');

  expect(reloadAppAsync).not.toHaveBeenCalled();
});

test('reloads in another time zone once a running write has committed', async () => {
  await renderApp(services);
  services.database.runTransaction(() => new Promise((resolve) => setTimeout(resolve, 1050)));

  await resumeInTimeZone('Pacific/Honolulu');
  expect(reloadAppAsync).not.toHaveBeenCalled();
  await advanceTime(100);

  expect(reloadAppAsync).toHaveBeenCalledTimes(1);
});

test('defers the reload until the user returns to the home tabs', async () => {
  const { navigation } = await renderApp(services, 'Search');
  await resumeInTimeZone('Pacific/Honolulu');
  expect(reloadAppAsync).not.toHaveBeenCalled();

  await act(async () => navigation.goBack());
  await advanceTime(1000);

  expect(reloadAppAsync).toHaveBeenCalledTimes(1);
});
