import { renderHook } from '@testing-library/react-native';
import { reloadAppAsync } from 'expo';
import { getCalendars } from 'expo-localization';

import { useTimeZoneReload } from './useTimeZoneReload';
import { createTestDatabase } from '../../dev/testing/database';
import { advanceTime, setAppState } from '../../dev/testing/renderApp';
import { ServicesContext } from '../shared/hooks/useServices';
import { runWithSystemInterface } from '../shared/lib/systemInterface';

jest.mock('expo', () => ({ ...jest.requireActual('expo'), reloadAppAsync: jest.fn() }));

let database;

function setTimeZone(timeZone) {
  getCalendars.mockReturnValue([{ timeZone }]);
}

beforeEach(async () => {
  reloadAppAsync.mockClear();
  setTimeZone('Asia/Tokyo');
  database = await createTestDatabase();
  renderHook(useTimeZoneReload, {
    wrapper: ({ children }) => <ServicesContext value={{ database }}>{children}</ServicesContext>,
  });
});

test('does not reload in the same time zone', async () => {
  await setAppState('active');

  expect(reloadAppAsync).not.toHaveBeenCalled();
});

test('reloads in another time zone once a running write has committed', async () => {
  database.runTransaction(() => new Promise((resolve) => setTimeout(resolve, 100)));
  setTimeZone('Pacific/Honolulu');

  await setAppState('active');
  expect(reloadAppAsync).not.toHaveBeenCalled();
  await advanceTime(100);

  expect(reloadAppAsync).toHaveBeenCalledTimes(1);
});

test('does not reload on the return from a picker', async () => {
  setTimeZone('Pacific/Honolulu');

  await runWithSystemInterface(() => setAppState('active'));

  expect(reloadAppAsync).not.toHaveBeenCalled();
});
