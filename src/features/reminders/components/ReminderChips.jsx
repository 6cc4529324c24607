import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import { useTranslation } from 'react-i18next';

import { Chip } from '../../../shared/components/Chip';
import { formatReminderTime } from '../lib/reminderTime';
import { useNotificationAccess } from '../queries/notificationAccessQueries';
import { useReminders } from '../queries/reminderQueries';

const MAX_CHIP_COUNT = 3;

/** A chip for each of the date's first reminders, active ones first, and a count of the rest. */
export function ReminderChips({ date, onPress }) {
  const { t, i18n } = useTranslation('reminders');
  const { data: reminders = [] } = useReminders(date);
  const { areNotificationsOff } = useNotificationAccess();
  const visibleReminders = [
    ...reminders.filter(({ state }) => state !== 'fired'),
    ...reminders.filter(({ state }) => state === 'fired'),
  ].slice(0, MAX_CHIP_COUNT);
  const hiddenCount = reminders.length - visibleReminders.length;

  return (
    <>
      {visibleReminders.map((reminder) => {
        const time = formatReminderTime(reminder, i18n.language);
        const isActive = reminder.state !== 'fired';
        const isOff = isActive && areNotificationsOff;
        return (
          <Chip
            key={reminder.id}
            icon={isOff ? BellOff : Bell}
            color={isActive ? 'text' : 'textMuted'}
            label={time}
            accessibilityLabel={t(isOff ? 'chipOff' : 'chip', { time, title: reminder.title })}
            onPress={onPress}
          />
        );
      })}
      {hiddenCount > 0 && (
        <Chip label={`+${hiddenCount}`} accessibilityLabel={t('showAll')} onPress={onPress} />
      )}
    </>
  );
}
