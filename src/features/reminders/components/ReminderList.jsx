import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from '../../../shared/components/IconButton';
import { Typography } from '../../../shared/components/Typography';
import { useDateFormat } from '../../../shared/hooks/useDateFormat';
import { formatReminderTime } from '../lib/reminderTime';
import { useNotificationAccess } from '../queries/notificationAccessQueries';
import { useDeleteReminder } from '../queries/reminderQueries';

function ReminderRow({ reminder, areNotificationsOff, onDelete }) {
  const { t } = useTranslation('reminders');
  const { formatTimestamp, language } = useDateFormat();
  const { title, state, snoozedUntil } = reminder;
  const time = formatReminderTime(reminder, language);
  const isActive = state !== 'fired';
  const color = isActive ? 'text' : 'textMuted';

  function getStatus() {
    if (!isActive) return { label: t('passed'), color: 'textMuted' };
    if (areNotificationsOff) return { label: t('notificationsOff'), color: 'danger' };
    if (!snoozedUntil) return null;
    return {
      label: t('snoozedUntil', { time: formatTimestamp(snoozedUntil, 'time') }),
      color: 'accent',
    };
  }
  const status = getStatus();

  return (
    <View role="listitem" className="flex-row items-center border-b border-border">
      <View accessible className="flex-1 flex-row gap-2.5 py-3">
        <Typography
          variant="label"
          color={color}
          isStrong
          className={language === 'ja' ? 'min-w-10' : 'min-w-[66px]'}
        >
          {time}
        </Typography>
        <View className="flex-1">
          <Typography variant="label" color={color}>
            {title}
          </Typography>
          {status && (
            <Typography variant="caption" color={status.color}>
              {status.label}
            </Typography>
          )}
        </View>
      </View>
      <View className="-mr-3">
        <IconButton
          icon={Trash}
          color="textMuted"
          size={18}
          label={t('delete', { time, title })}
          onPress={() => onDelete(reminder)}
        />
      </View>
    </View>
  );
}

export function ReminderList({ reminders }) {
  const { areNotificationsOff } = useNotificationAccess();
  const { mutate: deleteReminder } = useDeleteReminder();
  return (
    <View role="list">
      {reminders.map((reminder) => (
        <ReminderRow
          key={reminder.id}
          reminder={reminder}
          areNotificationsOff={areNotificationsOff}
          onDelete={deleteReminder}
        />
      ))}
    </View>
  );
}
