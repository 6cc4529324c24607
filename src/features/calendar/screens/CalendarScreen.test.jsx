import { fireEvent, screen } from '@testing-library/react-native';

import { createFakeHolidayServer } from '../../../../dev/fakes/holidayServer';
import { injectDatabaseFault } from '../../../../dev/lib/databaseFaults';
import { pressButton } from '../../../../dev/testing/pressButton';
import { addTestReminder } from '../../../../dev/testing/reminders';
import { advanceTime, renderApp, setAppState } from '../../../../dev/testing/renderApp';
import { addTestPhoto } from '../../../../dev/testing/storageServices';
import { createTestServices } from '../../../../dev/testing/testServices';
import { saveChildProfile } from '../../../shared/database/childProfiles';
import { saveEntryText } from '../../../shared/database/entries';
import { CALENDAR_STYLES } from '../../../shared/stores/settingsSchema';
import { updateSettings } from '../../../shared/stores/settingsStore';
import { themes } from '../../../shared/styles/tokens';
import { loadHolidays } from '../../almanac/lib/holidays';

let server;
let services;

function getButton(name) {
  return screen.getByRole('button', { name });
}

async function adjustControl(label, actionName) {
  fireEvent(screen.getByLabelText(label), 'accessibilityAction', { nativeEvent: { actionName } });
  await advanceTime(50);
}

async function reopenApp() {
  await setAppState('background');
  await setAppState('active');
  await advanceTime(50);
}

function cacheHolidays() {
  return loadHolidays(server.httpClient, { country: 'JP', year: 2026, language: 'en' });
}

beforeEach(async () => {
  server = createFakeHolidayServer();
  services = await createTestServices({ httpClient: server.httpClient });
});

describe('cells', () => {
  test.each(CALENDAR_STYLES)('show and read a full day in the %s style', async (calendarStyle) => {
    const date = '2026-11-23';
    await updateSettings({ calendarStyle });
    await saveEntryText(services.database, date, 'Zoo');
    await addTestPhoto(services, { type: 'entry', date });
    await addTestReminder(services.database, { date });
    await saveChildProfile(services.database, { name: 'Hana', birthDate: '2024-11-23' });

    await renderApp(services);

    expect(
      getButton('Mon, November 23, 2026, Shakkō, 勤労感謝の日, Birthday, entry, photos, reminder'),
    ).toHaveTextContent(/^23Shakkō勤労感謝の日Birthday/);
  });

  test('colour holidays and Sundays red, and Saturdays blue', async () => {
    await renderApp(services);

    for (const text of ['文化の日', '3', '8']) {
      expect(screen.getByText(text)).toHaveStyle({ color: themes.light.holiday });
    }
    expect(screen.getByText('7')).toHaveStyle({ color: themes.light.saturday });
  });

  test('omit the rokuyō when it is switched off', async () => {
    await updateSettings({ showRokuyo: false });

    await renderApp(services);

    expect(getButton('Fri, November 6, 2026')).toHaveTextContent('6');
  });

  test('open their date when pressed', async () => {
    const { navigation } = await renderApp(services);

    await pressButton(/November 5, 2026/);

    expect(navigation.getCurrentRoute()).toMatchObject({
      name: 'DayEntry',
      params: { date: '2026-11-05' },
    });
  });

  test('get their markers on retry after a failed read', async () => {
    await saveEntryText(services.database, '2026-12-24', 'Cake');
    await renderApp(services);
    const removeFault = injectDatabaseFault(services.database, 'failReads');
    await adjustControl('Displayed month', 'increment');
    removeFault();

    await pressButton('Try again');

    expect(getButton(/December 24, 2026.*entry/)).toBeOnTheScreen();
  });
});

describe('displayed month', () => {
  test('returns to the current month with Today', async () => {
    await renderApp(services);
    await adjustControl('Displayed month', 'decrement');
    expect(getButton(/October 1, 2026/)).toBeOnTheScreen();

    await pressButton('Today');

    expect(getButton(/November 1, 2026/)).toBeOnTheScreen();
  });

  test('changes with the year and month wheels', async () => {
    await renderApp(services);
    await pressButton('November 2026, choose a month');

    await adjustControl('Year', 'increment');
    await adjustControl('Month', 'decrement');
    await pressButton('Done');

    expect(getButton(/October 1, 2027/)).toBeOnTheScreen();
  });

  test('follows today into the next month at midnight', async () => {
    jest.setSystemTime(new Date(2026, 10, 30, 23, 59, 58));
    await renderApp(services);

    await advanceTime(2000);
    await advanceTime(50);

    expect(screen.getByHintText('Today')).toHaveAccessibleName(/December 1, 2026/);
  });

  test('moves today when the app returns to the foreground', async () => {
    await renderApp(services);
    jest.setSystemTime(new Date(2026, 10, 19, 8));

    await reopenApp();

    expect(screen.getByHintText('Today')).toHaveAccessibleName(/November 19, 2026/);
  });
});

test('offers a hidden toolbar button in the overflow menu', async () => {
  await updateSettings({ homeButtons: [{ id: 'media', visible: false }] });
  const { navigation } = await renderApp(services);
  expect(screen.queryByLabelText('Media')).toBeNull();

  await pressButton('More');
  await pressButton('Media');

  expect(navigation.getCurrentRoute().name).toBe('Media');
});

describe('holidays', () => {
  test('are unavailable until a retry succeeds when the app is next opened', async () => {
    server.isReachable = false;
    await renderApp(services);
    expect(screen.getByText('Holidays unavailable')).toBeOnTheScreen();
    server.isReachable = true;

    await reopenApp();

    expect(screen.getByText('文化の日')).toBeOnTheScreen();
    expect(screen.queryByText('Holidays unavailable')).toBeNull();
  });

  test('come from the cache while offline', async () => {
    await cacheHolidays();
    server.isReachable = false;
    await services.network.setState({ isOnline: false });

    await renderApp(services);

    expect(screen.getByText('文化の日')).toBeOnTheScreen();
  });

  test('come from a stale cache while its refresh is pending', async () => {
    jest.setSystemTime(new Date(2026, 9, 1));
    await cacheHolidays();
    jest.setSystemTime(new Date(2026, 10, 17));
    server.responseBody = new Promise(() => {});

    await renderApp(services);

    expect(server.requests).toHaveLength(2);
    expect(screen.getByText('文化の日')).toBeOnTheScreen();
  });
});

describe('card under the grid', () => {
  test.each([
    [[], 'Today’s entry, How was your day?', 'DayEntry'],
    [['2026-11-17'], 'Today’s entry, Park walk', 'DayEntry'],
    [['2026-11-17', '2024-11-17'], '2 years ago today, Park walk', 'OnThisDay'],
  ])('with entries on %j reads "%s" and opens %s', async (dates, label, routeName) => {
    for (const date of dates) await saveEntryText(services.database, date, 'Park walk');
    const { navigation } = await renderApp(services);

    await pressButton(label);

    expect(navigation.getCurrentRoute()).toMatchObject({
      name: routeName,
      params: { date: '2026-11-17' },
    });
  });
});
