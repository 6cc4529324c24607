import dayjs from 'dayjs';

import { deleteRecord, findRecords, saveRecord } from './records';
import { addDays, getToday } from '../lib/dates';
import { UserFacingError } from '../lib/errors';
import { assertWithinLimit, countCharacters } from '../lib/limits';

export const MAX_REMINDERS_PER_DATE = 10;
const MAX_REMINDER_TITLE_LENGTH = 100;
export const SNOOZE_MINUTE_OPTIONS = [5, 10, 30];

/**
 * Returns the epoch milliseconds at which `reminder` is due. `date` and `time` are wall-clock
 * values in the current time zone; `snoozedUntil` is an instant.
 */
function getDueTime({ date, time, snoozedUntil }) {
  return dayjs(snoozedUntil ?? `${date}T${time}`).valueOf();
}

/** `osNotificationId` is null until the first response, and after a restore or an import. */
export function getNotificationId(reminder) {
  return reminder.osNotificationId ?? reminder.id;
}

export function listReminders(database, date) {
  const condition = "date = ? AND state != 'cancelled' ORDER BY time, title";
  return findRecords(database, 'reminder', condition, [date]);
}

/** Returns the scheduled and snoozed reminders of every date, earliest due time first. */
export async function listActiveReminders(database) {
  const reminders = await findRecords(database, 'reminder', "state IN ('scheduled', 'snoozed')");
  return reminders
    .map((reminder) => ({ ...reminder, dueTime: getDueTime(reminder) }))
    .sort((first, second) => first.dueTime - second.dueTime);
}

/** Stores a complete `reminder` record unless its date is at the limit. */
export function insertReminder(database, reminder) {
  return database.runTransaction(async (transaction) => {
    const reminders = await listReminders(transaction, reminder.date);
    assertWithinLimit('too_many_reminders', reminders.length + 1, MAX_REMINDERS_PER_DATE);
    return saveRecord(transaction, 'reminder', reminder);
  });
}

export async function createReminder(database, { date, time, title, snoozeMinutes }) {
  const reminder = {
    id: database.createId(),
    date,
    time,
    title: title.trim(),
    snoozeMinutes,
    state: 'scheduled',
    snoozedUntil: null,
    osNotificationId: null,
  };
  if (getDueTime(reminder) <= Date.now()) {
    throw new UserFacingError('reminder_in_past', `date=${date} time=${time} is not in the future`);
  }
  if (!reminder.title) throw new UserFacingError('reminder_title_empty', 'title is empty');
  assertWithinLimit(
    'reminder_title_too_long',
    countCharacters(reminder.title),
    MAX_REMINDER_TITLE_LENGTH,
  );
  return insertReminder(database, reminder);
}

export function deleteReminder(database, id) {
  return deleteRecord(database, 'reminder', id);
}

/** Sets the state of each active reminder that was due at or before `cutoffTime` to fired. */
export function markRemindersFired(database, cutoffTime) {
  return database.runTransaction(async (transaction) => {
    for (const reminder of await listActiveReminders(transaction)) {
      if (reminder.dueTime > cutoffTime) break;
      await saveRecord(transaction, 'reminder', {
        ...reminder,
        state: 'fired',
        snoozedUntil: null,
      });
    }
  });
}

/**
 * Schedules again each reminder that was marked as fired while the clock was set ahead. A time zone
 * change moves the date back by up to a day, and must not repeat a reminder.
 */
export function reactivateFutureReminders(database) {
  return database.runTransaction(async (transaction) => {
    const tomorrow = addDays(getToday(), 1);
    for (const reminder of await findRecords(transaction, 'reminder', 'date > ?', [tomorrow])) {
      if (reminder.state !== 'fired') continue;
      await saveRecord(transaction, 'reminder', { ...reminder, state: 'scheduled' });
    }
  });
}

/**
 * Applies `action` (snooze or open) to the reminder of the notification `id`, and returns the
 * reminder. It gets a new notification id, so a repeated response matches nothing and returns null.
 */
export function applyNotificationResponse(database, { id, action }) {
  return database.runTransaction(async (transaction) => {
    const condition = 'coalesce(osNotificationId, id) = ?';
    const [reminder] = await findRecords(transaction, 'reminder', condition, [id]);
    if (!reminder) return null;
    const isSnooze = action === 'snooze';
    return saveRecord(transaction, 'reminder', {
      ...reminder,
      state: isSnooze ? 'snoozed' : 'fired',
      snoozedUntil: isSnooze ? dayjs().add(reminder.snoozeMinutes, 'minute').toISOString() : null,
      osNotificationId: transaction.createId(),
    });
  });
}
