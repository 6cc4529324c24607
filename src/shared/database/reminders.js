import { findRecords } from './records';

export function listReminders(database, date) {
  return findRecords(
    database,
    'reminder',
    "date = ? AND state != 'cancelled' ORDER BY time, rowid",
    [date],
  );
}
