import { act } from '@testing-library/react-native';
import { AndroidImportance } from 'expo-notifications';
import { Platform } from 'react-native';

import { createNotifier } from './notifier';
import {
  deliverDueNotifications,
  nativeModules,
  resetSystemState,
  systemState,
  tapNotification,
} from '../../dev/testing/nativeNotifications';
import { addTestReminder } from '../../dev/testing/reminders';
import { advanceTime, renderApp, setAppState } from '../../dev/testing/renderApp';
import { createTestServices } from '../../dev/testing/testServices';
import { getRecord } from '../shared/database/records';
import { addDays } from '../shared/lib/dates';
import { updateSettings } from '../shared/stores/settingsStore';

jest.mock('expo-notifications', () =>
  require('../../dev/testing/nativeNotifications').loadExpoNotifications(),
);

const DUE_TIME = new Date(2026, 10, 17, 18).getTime();
const MINUTE = 60_000;
const REQUEST = { id: 'bath', when: DUE_TIME, title: 'Bath', body: 'Today', snoozeMinutes: 10 };

const listPending = () => [...systemState.pendingRequests.values()];
const listPendingIds = () => [...systemState.pendingRequests.keys()];
const listDelivered = () => [...systemState.deliveredRequests.values()];

let services;
let notifier;

beforeEach(async () => {
  resetSystemState();
  notifier = createNotifier();
  services = await createTestServices({ notifier });
});

async function addDailyReminders(count) {
  const ids = [];
  for (let index = 0; index < count; index += 1) {
    ids.push((await addTestReminder(services.database, { date: addDays('2026-11-17', index) })).id);
  }
  return ids;
}

/** Returns the request of a reminder that the OS has just delivered, before the app is launched. */
async function deliverReminder() {
  const { id } = await addTestReminder(services.database);
  await notifier.schedule({ ...REQUEST, id });
  jest.setSystemTime(DUE_TIME);
  deliverDueNotifications();
  return listDelivered()[0];
}

async function returnToForeground() {
  await setAppState('background');
  await setAppState('active');
  await advanceTime(50);
}

describe('scheduling', () => {
  test('schedules a notification with sound at its time', async () => {
    expect(await notifier.schedule(REQUEST)).toBe('scheduled');

    expect(listPending()).toMatchObject([
      {
        identifier: 'bath',
        content: { title: 'Bath', body: 'Today', sound: true },
        trigger: { type: 'date', timestamp: DUE_TIME },
      },
    ]);
  });

  test('attaches a Snooze action that launches the app', async () => {
    await notifier.schedule(REQUEST);

    expect(systemState.categories.get(listPending()[0].content.categoryIdentifier)).toEqual([
      {
        identifier: 'snooze',
        buttonTitle: 'Snooze (10 min)',
        options: { opensAppToForeground: true },
      },
    ]);
  });

  test('accepts a time within the current second', async () => {
    expect(await notifier.schedule({ ...REQUEST, when: Date.now() + 300 })).toBe('scheduled');
  });

  test('delivers at once for a past time', async () => {
    await notifier.schedule({ ...REQUEST, when: Date.now() - MINUTE });

    expect(listDelivered()).toMatchObject([{ identifier: 'bath' }]);
  });

  test('shows a notification while the app is in the foreground', async () => {
    const handlerModule = nativeModules.ExpoNotificationsHandlerModule;

    handlerModule.emit('onHandleNotification', {
      id: 'bath',
      notification: { request: await deliverReminder() },
    });
    await advanceTime(0);

    expect(handlerModule.handleNotificationAsync).toHaveBeenCalledWith(
      'bath',
      expect.objectContaining({ shouldShowBanner: true, shouldPlaySound: true }),
    );
  });

  test('schedules the nearest 60 of 100 reminders', async () => {
    const ids = await addDailyReminders(100);

    await renderApp(services);

    expect(listPendingIds()).toEqual(ids.slice(0, 60));
  });

  test('refills the schedule on foreground after 10 reminders have fired', async () => {
    const ids = await addDailyReminders(100);
    await renderApp(services);
    jest.setSystemTime(new Date(2026, 10, 27, 9));
    deliverDueNotifications();

    await returnToForeground();

    expect(listPendingIds()).toEqual(ids.slice(10, 70));
  });

  test('translates pending notifications when the language changes', async () => {
    await addTestReminder(services.database);
    await renderApp(services);

    await act(() => updateSettings({ language: 'ja' }));
    await advanceTime(50);

    expect(listPending()[0].content.body).toBe('11月17日（火） 18:00');
    expect(systemState.categories.get('snooze5')[0].buttonTitle).toBe('スヌーズ（5分）');
  });

  test('requests no push token', async () => {
    await addTestReminder(services.database);

    await notifier.requestPermission();
    await renderApp(services);

    expect(nativeModules.ExpoPushTokenManager.getDevicePushTokenAsync).not.toHaveBeenCalled();
  });
});

describe('permission', () => {
  test.each(['undetermined', 'granted', 'denied'])('reports %s', async (permission) => {
    systemState.permission = permission;

    expect(await notifier.permission()).toBe(permission);
  });

  test('is granted through the system prompt', async () => {
    systemState.permission = 'undetermined';

    await notifier.requestPermission();

    expect(await notifier.permission()).toBe('granted');
  });

  test('makes schedule return off when it is denied', async () => {
    systemState.permission = 'denied';

    expect(await notifier.schedule(REQUEST)).toBe('off');
    expect(listPending()).toEqual([]);
  });

  test('unschedules but keeps a reminder when it is revoked', async () => {
    const { id } = await addTestReminder(services.database);
    await renderApp(services);

    systemState.permission = 'denied';
    await returnToForeground();

    expect(listPending()).toEqual([]);
    expect(await getRecord(services.database, 'reminder', id)).toMatchObject({
      state: 'scheduled',
    });
  });

  test('schedules a saved reminder when it is granted in the system settings', async () => {
    systemState.permission = 'denied';
    const { id } = await addTestReminder(services.database);
    await renderApp(services);

    systemState.permission = 'granted';
    await returnToForeground();

    expect(listPendingIds()).toEqual([id]);
  });
});

describe('responses', () => {
  test('snoozes on a cold start and removes the delivered notification', async () => {
    tapNotification(await deliverReminder(), 'snooze');

    await renderApp(services);

    expect(listPending()).toMatchObject([{ trigger: { timestamp: DUE_TIME + 5 * MINUTE } }]);
    expect(listDelivered()).toEqual([]);
  });

  test('snoozes once when the launch response also arrives as an event', async () => {
    const request = await deliverReminder();
    tapNotification(request, 'snooze');
    await renderApp(services);
    await advanceTime(MINUTE);

    tapNotification(request, 'snooze');
    await advanceTime(50);

    expect(listPending()).toMatchObject([{ trigger: { timestamp: DUE_TIME + 5 * MINUTE } }]);
  });

  test('opens the day on a cold start', async () => {
    tapNotification(await deliverReminder());

    const { navigation } = await renderApp(services);

    expect(navigation.getCurrentRoute()).toMatchObject({
      name: 'DayEntry',
      params: { date: '2026-11-17' },
    });
  });

  test('does not repeat a response to a later listener', async () => {
    const listener = jest.fn();
    const removeListener = notifier.onAction(listener);
    const request = await deliverReminder();
    tapNotification(request);

    removeListener();
    notifier.onAction(listener)();

    expect(listener.mock.calls).toEqual([[{ id: request.identifier, action: 'open' }]]);
  });
});

if (Platform.OS === 'android') {
  describe('Android', () => {
    test('posts to a high-importance channel', async () => {
      await notifier.schedule(REQUEST);

      expect(systemState.channels.get(listPending()[0].trigger.channelId)).toMatchObject({
        name: 'Reminders',
        importance: AndroidImportance.HIGH,
      });
    });

    test('reports a blocked channel as a denied permission', async () => {
      systemState.channels.set('reminders', { importance: AndroidImportance.NONE });

      expect(await notifier.permission()).toBe('denied');
    });

    test('replaces inexact alarms once exact alarms are allowed', async () => {
      systemState.canScheduleExactly = false;
      await addTestReminder(services.database);
      await renderApp(services);

      systemState.canScheduleExactly = true;
      await returnToForeground();

      expect(listPending()).toMatchObject([{ isExact: true }]);
    });

    test('opens the exact alarm setting', async () => {
      await notifier.openExactAlarmSettings();

      expect(nativeModules.ExactAlarms.openSettings).toHaveBeenCalledTimes(1);
    });
  });
}
