import { fireEvent, screen } from '@testing-library/react-native';

import { injectDatabaseFault } from '../../../../dev/lib/databaseFaults';
import { addTestReminder } from '../../../../dev/testing/reminders';
import { advanceTime, renderApp, setAppState } from '../../../../dev/testing/renderApp';
import { createTestServices } from '../../../../dev/testing/testServices';

let services;

beforeEach(async () => {
  services = await createTestServices();
});

const listPending = () => services.notifier.store.getState().pending;

async function pressButton(name) {
  fireEvent.press(screen.getByRole('button', { name }));
  await advanceTime(50);
}

async function openSheet(date = '2026-11-17') {
  await renderApp(services, 'DayEntry', { date });
  await pressButton('Reminder');
}

async function submitReminder({ time = '20:30', title = 'Bath' } = {}) {
  await pressButton(/^Time, /);
  fireEvent.changeText(screen.getByLabelText('Time'), time);
  fireEvent.changeText(screen.getByLabelText('Title'), title);
  await pressButton('Add reminder');
  await advanceTime(50);
}

test('schedules a reminder with the chosen time, title and snooze length', async () => {
  await openSheet();

  fireEvent.press(screen.getByRole('radio', { name: '30 min' }));
  await submitReminder();

  expect(listPending()).toMatchObject([
    { title: 'Bath', when: new Date(2026, 10, 17, 20, 30).getTime(), snoozeMinutes: 30 },
  ]);
});

test('lists the added reminder and clears the title field', async () => {
  await openSheet();

  await submitReminder();

  expect(screen.getByText('Bath')).toBeOnTheScreen();
  expect(screen.getByLabelText('Title')).toHaveDisplayValue('');
});

test('refuses a past time and keeps the title', async () => {
  await openSheet();

  await submitReminder({ time: '08:00' });

  expect(screen.getByText(/That time has already passed/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Bath');
});

test('shows a failed save and keeps the title', async () => {
  await openSheet();
  injectDatabaseFault(services.database, 'failWrites');

  await submitReminder();

  expect(screen.getByText(/That didn’t work/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Bath');
});

test('explains that a past date takes no reminder', async () => {
  await openSheet('2026-11-16');

  expect(screen.getByText(/This day has passed/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Add reminder' })).toBeNull();
});

test('explains the limit on a date with 10 reminders', async () => {
  await Promise.all(Array.from({ length: 10 }, () => addTestReminder(services.database)));

  await openSheet();

  expect(screen.getByText(/up to 10 reminders/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Add reminder' })).toBeNull();
});

test('reschedules a deleted reminder on Undo', async () => {
  await addTestReminder(services.database);
  await openSheet();
  await pressButton('Delete the reminder at 6:00 PM, Bath');
  expect(listPending()).toEqual([]);

  await pressButton('Undo');

  expect(listPending()).toMatchObject([{ title: 'Bath' }]);
});

test('removes the delivered notification of a deleted reminder', async () => {
  const { id } = await addTestReminder(services.database);
  await openSheet();
  services.notifier.fireNotification(id);

  await pressButton('Delete the reminder at 6:00 PM, Bath');

  expect(services.notifier.store.getState().delivered).toEqual([]);
});

test('requests permission at the first reminder and not before', async () => {
  services.notifier.store.setState({ permission: 'undetermined' });
  await openSheet();
  expect(await services.notifier.permission()).toBe('undetermined');

  await submitReminder();

  expect(listPending()).toMatchObject([{ title: 'Bath' }]);
});

test('saves a reminder as notifications off, with a link to the settings, when permission is denied', async () => {
  services.notifier.store.setState({ permission: 'undetermined', promptAnswer: 'denied' });
  await openSheet();

  await submitReminder();
  await pressButton('Turn on');

  expect(screen.getByText('Notifications off')).toBeOnTheScreen();
  expect(services.openAppSettings).toHaveBeenCalledTimes(1);
});

test('removes the notifications off mark once permission is granted', async () => {
  services.notifier.store.setState({ permission: 'denied' });
  await addTestReminder(services.database);
  await openSheet();
  expect(screen.getByText('Notifications off')).toBeOnTheScreen();

  await setAppState('background');
  services.notifier.store.setState({ permission: 'granted' });
  await setAppState('active');
  await advanceTime(50);

  expect(screen.queryByText('Notifications off')).toBeNull();
});

test('links to the system setting when exact alarms are denied', async () => {
  services.notifier.store.setState({ isExact: false });
  jest.spyOn(services.notifier, 'openExactAlarmSettings');
  await addTestReminder(services.database);
  await openSheet();

  await pressButton('Allow');

  expect(services.notifier.openExactAlarmSettings).toHaveBeenCalledTimes(1);
});
