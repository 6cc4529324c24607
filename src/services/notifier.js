import { requireNativeModule } from 'expo';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { i18n } from '../shared/i18n';

const IS_ANDROID = Platform.OS === 'android';
const CHANNEL_ID = 'reminders';
const SNOOZE_ACTION_ID = 'snooze';
// iOS rounds a trigger's date down to a second, and throws unless the result is in the future.
const MIN_TRIGGER_DELAY_MILLISECONDS = 2000;

async function registerChannel() {
  if (!IS_ANDROID) return;
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: i18n.t('reminders:title'),
    importance: Notifications.AndroidImportance.HIGH,
    enableVibrate: true,
  });
}

/** Returns the id of the category whose action snoozes for `minutes`. */
async function registerSnoozeCategory(minutes) {
  const categoryId = `snooze${minutes}`;
  await Notifications.setNotificationCategoryAsync(categoryId, [
    {
      identifier: SNOOZE_ACTION_ID,
      buttonTitle: i18n.t('reminders:snoozeAction', { minutes }),
      // Without this, no response listener is called while the app is not running.
      options: { opensAppToForeground: true },
    },
  ]);
  return categoryId;
}

async function isChannelBlocked() {
  if (!IS_ANDROID) return false;
  const channel = await Notifications.getNotificationChannelAsync(CHANNEL_ID);
  return channel?.importance === Notifications.AndroidImportance.NONE;
}

async function getPermission() {
  // Android reports status=denied before its first prompt, so canAskAgain tells the two apart.
  const { status, canAskAgain } = await Notifications.getPermissionsAsync();
  if (status !== 'granted') return canAskAgain ? 'undetermined' : 'denied';
  return (await isChannelBlocked()) ? 'denied' : 'granted';
}

async function requestPermission() {
  // Android 13 shows the prompt only once the app has a channel.
  await registerChannel();
  await Notifications.requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } });
}

function buildTrigger(when) {
  if (when <= Date.now()) return { channelId: CHANNEL_ID };
  return {
    type: Notifications.SchedulableTriggerInputTypes.DATE,
    date: Math.max(when, Date.now() + MIN_TRIGGER_DELAY_MILLISECONDS),
    channelId: CHANNEL_ID,
  };
}

async function scheduleNotification({ id, when, title, body, snoozeMinutes }) {
  if ((await getPermission()) !== 'granted') return 'off';
  await registerChannel();
  const categoryIdentifier = await registerSnoozeCategory(snoozeMinutes);
  await Notifications.scheduleNotificationAsync({
    identifier: id,
    content: { title, body, sound: true, categoryIdentifier },
    trigger: buildTrigger(when),
  });
  return 'scheduled';
}

async function cancelNotification(id) {
  await Notifications.cancelScheduledNotificationAsync(id);
  await Notifications.dismissNotificationAsync(id);
}

async function listPendingIds() {
  const requests = await Notifications.getAllScheduledNotificationsAsync();
  return requests.map(({ identifier }) => identifier);
}

function addActionListener(listener) {
  function handleResponse({ actionIdentifier, notification }) {
    Notifications.clearLastNotificationResponse();
    const action = actionIdentifier === SNOOZE_ACTION_ID ? 'snooze' : 'open';
    listener({ id: notification.request.identifier, action });
  }

  const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
  // The response that launched the app was emitted before any listener existed.
  const launchResponse = Notifications.getLastNotificationResponse();
  if (launchResponse) handleResponse(launchResponse);
  return () => subscription.remove();
}

/** Local notifications only: nothing here requests a push token. */
export function createNotifier() {
  // By default a notification is dropped while the app is in the foreground.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  return {
    /**
     * Adds or replaces the notification `id`. `when` is in epoch milliseconds, and a past value
     * delivers at once. Resolves to 'scheduled', or to 'off' without permission.
     */
    schedule: scheduleNotification,
    /** Removes the notification `id`, whether pending or delivered. */
    cancel: cancelNotification,
    /** Reports each response as `{id, action}`: snooze or open. Returns the unsubscribe function. */
    onAction: addActionListener,
    /** Resolves to 'granted', 'denied', or 'undetermined' while the OS allows a prompt. */
    permission: getPermission,
    requestPermission,
    listPendingIds,
    // expo-notifications falls back to inexact alarms without reporting it; see modules/exact-alarms.
    canScheduleExactly: async () => !IS_ANDROID || requireNativeModule('ExactAlarms').canSchedule(),
    openExactAlarmSettings: async () => requireNativeModule('ExactAlarms').openSettings(),
  };
}
