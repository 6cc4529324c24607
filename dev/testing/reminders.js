import { createReminder } from '../../src/shared/database/reminders';

/** Creates a reminder at 18:00 on the tests' default date. */
export function addTestReminder(database, fields) {
  return createReminder(database, {
    date: '2026-11-17',
    time: '18:00',
    title: 'Bath',
    snoozeMinutes: 5,
    ...fields,
  });
}
