import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import BellOff from 'lucide-react-native/icons/bell-off';
import { useTranslation } from 'react-i18next';

import { Notice } from '../../../shared/components/Notice';
import { useServices } from '../../../shared/hooks/useServices';
import { showErrorToast } from '../../../shared/stores/toastStore';
import { useNotificationAccess, usePermissionRequest } from '../queries/notificationAccessQueries';

/** Names the system setting that blocks or delays reminders. Renders nothing if none does. */
export function NotificationNotice() {
  const { t } = useTranslation('reminders');
  const { notifier, openAppSettings } = useServices();
  const { permission, areNotificationsOff, areExactAlarmsOff } = useNotificationAccess();
  const requestPermission = usePermissionRequest();

  if (areNotificationsOff) {
    const canPrompt = permission === 'undetermined';
    return (
      <Notice
        icon={BellOff}
        message={t('notice.notificationsOff')}
        actionLabel={t('notice.turnOn')}
        onAction={canPrompt ? requestPermission : () => openAppSettings().catch(showErrorToast)}
      />
    );
  }
  if (!areExactAlarmsOff || permission !== 'granted') return null;
  return (
    <Notice
      icon={AlarmClock}
      tone="neutral"
      message={t('notice.exactAlarmsOff')}
      actionLabel={t('notice.allow')}
      onAction={() => notifier.openExactAlarmSettings().catch(showErrorToast)}
    />
  );
}
