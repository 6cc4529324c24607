import { listReminders } from '../../../shared/database/reminders';
import { useLocalQuery } from '../../../shared/hooks/useLocalQuery';

export const reminderKeys = {
  byDate: (date) => ['reminders', 'byDate', date],
};

export function useReminders(date) {
  return useLocalQuery({
    queryKey: reminderKeys.byDate(date),
    recordTypes: ['reminder'],
    queryFn: (database) => listReminders(database, date),
  });
}
