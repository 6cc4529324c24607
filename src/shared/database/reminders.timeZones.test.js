import {
  applyNotificationResponse,
  deleteReminder,
  getNotificationId,
  insertReminder,
  listActiveReminders,
  listReminders,
} from './reminders';
import { deserializeRecord, serializeRecord } from './serializer';
import { createTestDatabase } from '../../../dev/testing/database';
import { addTestReminder } from '../../../dev/testing/reminders';

const DATE = '2026-11-17';
let database;

beforeEach(async () => {
  jest.useFakeTimers({ now: new Date(2026, 10, 17, 9) });
  database = await createTestDatabase();
});

function addReminders(count) {
  return Promise.allSettled(Array.from({ length: count }, () => addTestReminder(database)));
}

function snoozeReminder(reminder) {
  return applyNotificationResponse(database, { id: getNotificationId(reminder), action: 'snooze' });
}

test('lists the reminders of one date in time order', async () => {
  await addTestReminder(database, { time: '20:00' });
  await addTestReminder(database, { time: '09:01' });
  await addTestReminder(database, { date: '2026-11-18', time: '00:00' });

  expect(await listReminders(database, DATE)).toMatchObject([{ time: '09:01' }, { time: '20:00' }]);
});

test.each([
  ['an earlier time today', { time: '08:59' }, 'reminder_in_past'],
  ['the current minute', { time: '09:00' }, 'reminder_in_past'],
  ['yesterday', { date: '2026-11-16', time: '23:59' }, 'reminder_in_past'],
  ['a blank title', { title: ' \u3000' }, 'reminder_title_empty'],
  ['a title of 101 characters', { title: 'あ'.repeat(101) }, 'reminder_title_too_long'],
])('refuses %s', async (_, fields, code) => {
  await expect(addTestReminder(database, fields)).rejects.toMatchObject({ code });

  expect(await listActiveReminders(database)).toEqual([]);
});

test('accepts a title of 100 emoji', async () => {
  const title = '🎂'.repeat(100);

  await addTestReminder(database, { title });

  expect(await listReminders(database, DATE)).toMatchObject([{ title }]);
});

test('refuses the eleventh of concurrent reminders on one date', async () => {
  const results = await addReminders(11);

  expect(results[10].reason).toMatchObject({ code: 'too_many_reminders' });
  expect(await listReminders(database, DATE)).toHaveLength(10);
});

test('refuses to undo a deletion once the date is full again', async () => {
  const reminder = await addTestReminder(database);
  await deleteReminder(database, reminder.id);
  await addReminders(10);

  await expect(insertReminder(database, reminder)).rejects.toMatchObject({
    code: 'too_many_reminders',
  });
});

test('is due at its wall-clock time after a daylight saving change', async () => {
  await addTestReminder(database, { date: '2027-03-14', time: '09:00' });

  expect(await listActiveReminders(database)).toMatchObject([
    { dueTime: new Date(2027, 2, 14, 9).getTime() },
  ]);
});

test('snoozes from the time of the response', async () => {
  const reminder = await addTestReminder(database, { snoozeMinutes: 10 });
  jest.setSystemTime(new Date(2026, 10, 17, 18, 20));

  await snoozeReminder(reminder);

  expect(await listActiveReminders(database)).toMatchObject([
    { state: 'snoozed', dueTime: new Date(2026, 10, 17, 18, 30).getTime() },
  ]);
});

test('keeps a reminder on its date when a snooze passes midnight', async () => {
  const reminder = await addTestReminder(database, { time: '23:50', snoozeMinutes: 30 });
  jest.setSystemTime(new Date(2026, 10, 17, 23, 50));

  await snoozeReminder(reminder);

  expect(await listActiveReminders(database)).toMatchObject([
    { date: DATE, time: '23:50', dueTime: new Date(2026, 10, 18, 0, 20).getTime() },
  ]);
});

test('snoozes again from the snoozed notification', async () => {
  const snoozedReminder = await snoozeReminder(await addTestReminder(database));

  expect(await snoozeReminder(snoozedReminder)).toMatchObject({ state: 'snoozed' });
});

test.each(['snooze', 'open'])('ignores a repeated %s response', async (action) => {
  const response = { id: getNotificationId(await addTestReminder(database)), action };
  await applyNotificationResponse(database, response);

  expect(await applyNotificationResponse(database, response)).toBeNull();
});

test('ignores a response to a deleted reminder', async () => {
  const reminder = await addTestReminder(database);
  await deleteReminder(database, reminder.id);

  expect(await snoozeReminder(reminder)).toBeNull();
});

test('keeps a snooze through serialization', async () => {
  const reminder = await snoozeReminder(await addTestReminder(database));

  expect(deserializeRecord(serializeRecord('reminder', reminder))).toEqual({
    ...reminder,
    osNotificationId: undefined,
  });
});
