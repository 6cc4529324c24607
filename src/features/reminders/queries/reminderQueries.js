import { useTranslation } from 'react-i18next';

import {
  createReminder,
  deleteReminder,
  getNotificationId,
  insertReminder,
  listActiveReminders,
  listReminders,
} from '../../../shared/database/reminders';
import { useLocalMutation, useLocalQuery } from '../../../shared/hooks/useLocalQuery';
import { useServices } from '../../../shared/hooks/useServices';
import { showErrorToast, showToast } from '../../../shared/stores/toastStore';
import { formatReminderTime } from '../lib/reminderTime';

const reminderKeys = {
  byDate: (date) => ['reminders', 'byDate', date],
  hasActive: () => ['reminders', 'hasActive'],
};

export function useReminders(date) {
  return useLocalQuery({
    queryKey: reminderKeys.byDate(date),
    recordTypes: ['reminder'],
    queryFn: (database) => listReminders(database, date),
  });
}

export function useHasActiveReminders() {
  return useLocalQuery({
    queryKey: reminderKeys.hasActive(),
    recordTypes: ['reminder'],
    queryFn: async (database) => (await listActiveReminders(database)).length > 0,
  });
}

/** The caller shows the mutation's `error`. */
export function useCreateReminder(onCreated) {
  const { t, i18n } = useTranslation('reminders');
  return useLocalMutation(createReminder, {
    onError: undefined,
    onSuccess(reminder) {
      showToast(t('added', { time: formatReminderTime(reminder, i18n.language) }));
      onCreated();
    },
  });
}

export function useDeleteReminder() {
  const { t } = useTranslation('reminders');
  const { notifier } = useServices();
  return useLocalMutation(async (database, reminder) => {
    await deleteReminder(database, reminder.id);
    showToast(t('deleted'), {
      label: t('undo'),
      onPress: () => insertReminder(database, reminder).catch(showErrorToast),
    });
    // Reconciliation cancels a pending notification; this also removes a delivered one.
    await notifier.cancel(getNotificationId(reminder));
  });
}
