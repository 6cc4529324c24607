import { createReminderScheduler } from './reminderScheduler';
import { createFakeNotifier } from '../../../../dev/fakes/notifier';
import { createTestDatabase } from '../../../../dev/testing/database';
import { addTestReminder } from '../../../../dev/testing/reminders';
import { getRecord, saveRecord } from '../../../shared/database/records';
import { deleteReminder } from '../../../shared/database/reminders';
import { addDays } from '../../../shared/lib/dates';

const DUE_TIME = new Date(2026, 10, 17, 18).getTime();
const MINUTE = 60_000;
let database;
let notifier;
let scheduler;
let onError;

beforeEach(async () => {
  jest.useFakeTimers({ now: DUE_TIME - MINUTE });
  database = await createTestDatabase();
  notifier = createFakeNotifier();
  onError = jest.fn();
  scheduler = createReminderScheduler({
    database,
    notifier,
    formatBody: ({ date }) => date,
    onError,
  });
});

afterEach(() => scheduler.stopScheduling());

async function scheduleReminder(fields) {
  const reminder = await addTestReminder(database, fields);
  await jest.advanceTimersByTimeAsync(0);
  return reminder;
}

test('schedules a reminder when it is committed', async () => {
  const { id } = await scheduleReminder();

  expect(notifier.store.getState().pending).toEqual([
    { id, when: DUE_TIME, title: 'Bath', body: '2026-11-17', snoozeMinutes: 5 },
  ]);
});

test('cancels the notification of a deleted reminder', async () => {
  const { id } = await scheduleReminder();

  await deleteReminder(database, id);
  await jest.advanceTimersByTimeAsync(0);

  expect(await notifier.listPendingIds()).toEqual([]);
});

test('replaces a notification when a restore changes its reminder', async () => {
  const reminder = await scheduleReminder();

  await saveRecord(database, 'reminder', { ...reminder, time: '18:30' });
  await jest.advanceTimersByTimeAsync(0);

  expect(notifier.store.getState().pending).toMatchObject([{ when: DUE_TIME + 30 * MINUTE }]);
});

test('schedules a notification that the OS has lost', async () => {
  const { id } = await scheduleReminder();
  notifier.store.setState({ pending: [] });

  await scheduler.reconcileSchedule();

  expect(await notifier.listPendingIds()).toEqual([id]);
});

test('does not schedule an unchanged notification twice', async () => {
  await scheduleReminder();
  jest.spyOn(notifier, 'schedule');

  await scheduler.reconcileSchedule();

  expect(notifier.schedule).not.toHaveBeenCalled();
});

test('schedules a listed notification again at launch', async () => {
  await scheduleReminder();
  scheduler.stopScheduling();
  jest.spyOn(notifier, 'schedule');

  scheduler = createReminderScheduler({
    database,
    notifier,
    formatBody: ({ date }) => date,
    onError,
  });
  await scheduler.reconcileSchedule();

  expect(notifier.schedule).toHaveBeenCalledTimes(1);
});

test('leaves a notification to the OS at its due time', async () => {
  const { id } = await scheduleReminder();
  jest.setSystemTime(DUE_TIME + 500);

  await scheduler.reconcileSchedule();

  expect(notifier.store.getState()).toMatchObject({ pending: [{ id }], delivered: [] });
});

test('delivers an overdue notification that is still pending', async () => {
  const { id } = await scheduleReminder();
  jest.setSystemTime(DUE_TIME + 10 * MINUTE);

  await scheduler.reconcileSchedule();

  expect(notifier.store.getState()).toMatchObject({ pending: [], delivered: [{ id }] });
});

test('marks a delivered reminder as fired without delivering it again', async () => {
  const { id } = await scheduleReminder();
  notifier.fireNotification(id);
  jest.spyOn(notifier, 'schedule');

  await jest.advanceTimersByTimeAsync(2 * MINUTE);

  expect(await getRecord(database, 'reminder', id)).toMatchObject({ state: 'fired' });
  expect(notifier.schedule).not.toHaveBeenCalled();
});

test('schedules a reminder again after a clock that was set ahead is corrected', async () => {
  const { id } = await scheduleReminder({ date: '2026-11-30' });
  const correctTime = Date.now();
  jest.setSystemTime(new Date(2027, 0, 1));
  await scheduler.reconcileSchedule();

  jest.setSystemTime(correctTime);
  await scheduler.reconcileSchedule();

  expect(await notifier.listPendingIds()).toEqual([id]);
});

test('does not deliver a restored reminder whose time has passed', async () => {
  const reminder = {
    id: database.createId(),
    date: '2026-01-05',
    time: '08:00',
    title: 'Old',
    snoozeMinutes: 5,
    state: 'scheduled',
  };

  await saveRecord(database, 'reminder', reminder);
  await jest.advanceTimersByTimeAsync(0);

  expect(notifier.store.getState()).toMatchObject({ pending: [], delivered: [] });
});

test('schedules the 61st reminder when the first fires while the app is open', async () => {
  let lastReminder;
  for (let index = 0; index < 61; index += 1) {
    lastReminder = await scheduleReminder({ date: addDays('2026-11-17', index) });
  }
  expect(await notifier.listPendingIds()).not.toContain(lastReminder.id);

  await jest.advanceTimersByTimeAsync(2 * MINUTE);

  expect(await notifier.listPendingIds()).toContain(lastReminder.id);
});

test('does not poll for a reminder that is years away', async () => {
  await scheduleReminder({ date: '2036-11-17' });
  jest.spyOn(notifier, 'listPendingIds');

  await jest.advanceTimersByTimeAsync(1000);

  expect(notifier.listPendingIds).not.toHaveBeenCalled();
});

test('reports a scheduling failure and recovers at the next reconciliation', async () => {
  const error = new Error('ERR_NOTIFICATIONS_FAILED_TO_SCHEDULE');
  jest.spyOn(notifier, 'schedule').mockRejectedValueOnce(error);
  const { id } = await scheduleReminder();

  await scheduler.reconcileSchedule();

  expect(onError.mock.calls).toEqual([[error]]);
  expect(await notifier.listPendingIds()).toEqual([id]);
});
