import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef } from 'react';

import { useAppStateChange } from '../../../shared/hooks/useAppStateChange';
import { useServices } from '../../../shared/hooks/useServices';
import { i18n } from '../../../shared/i18n';
import { formatDate, formatTimestamp } from '../../../shared/i18n/formatDate';
import { useSetting } from '../../../shared/stores/settingsStore';
import { showErrorToast, showToast } from '../../../shared/stores/toastStore';
import { createReminderScheduler } from '../lib/reminderScheduler';
import { formatReminderTime } from '../lib/reminderTime';
import { useNotificationAccess } from '../queries/notificationAccessQueries';

function formatBody(reminder) {
  const date = formatDate(reminder.date, 'monthDayWeekday', i18n.language);
  return `${date} ${formatReminderTime(reminder, i18n.language)}`;
}

function showSchedulingError() {
  showToast(i18n.t('reminders:schedulingFailed'));
}

/** Keeps the OS schedule reconciled with the database, and handles notification responses. */
export function useReminderScheduling() {
  const { database, notifier } = useServices();
  const navigation = useNavigation();
  const language = useSetting('language');
  const { permission } = useNotificationAccess();
  const schedulerRef = useRef(null);

  const handleResponse = useEffectEvent(async (response) => {
    const reminder = await schedulerRef.current.handleResponse(response);
    if (!reminder) return;
    if (response.action === 'open') {
      navigation.navigate('DayEntry', { date: reminder.date }, { pop: true });
    } else {
      const time = formatTimestamp(reminder.snoozedUntil, 'time', i18n.language);
      showToast(i18n.t('reminders:snoozedUntil', { time }));
    }
  });

  useEffect(() => {
    const scheduler = createReminderScheduler({
      database,
      notifier,
      formatBody,
      onError: showSchedulingError,
    });
    schedulerRef.current = scheduler;
    const removeListener = notifier.onAction((response) =>
      handleResponse(response).catch(showErrorToast),
    );
    return () => {
      removeListener();
      scheduler.stopScheduling();
    };
  }, [database, notifier]);

  useEffect(() => {
    schedulerRef.current.reconcileSchedule();
  }, [database, notifier, permission, language]);

  useAppStateChange((state) => {
    if (state === 'active') schedulerRef.current.reconcileSchedule();
  });
}
