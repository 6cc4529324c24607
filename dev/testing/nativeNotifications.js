// Simulates the native side of expo-notifications and of modules/exact-alarms, after their Swift
// and Kotlin source, so that tests run the library's own JavaScript.
import { Platform } from 'react-native';

const IOS_PENDING_LIMIT = 64;
const IS_ANDROID = Platform.OS === 'android';

/** The simulated OS. `permission` is undetermined, granted or denied. */
export const systemState = {};

export function resetSystemState() {
  Object.assign(systemState, {
    permission: 'granted',
    promptAnswer: 'granted',
    canScheduleExactly: true,
    pendingRequests: new Map(),
    deliveredRequests: new Map(),
    categories: new Map(),
    channels: new Map(),
    lastResponse: null,
  });
}

function createModule(functions) {
  const module = new globalThis.expo.NativeModule();
  return Object.assign(module, { __expo_module_name__: 'Simulated' }, functions);
}

async function getPermissionsAsync() {
  const { permission } = systemState;
  const status = IS_ANDROID && permission === 'undetermined' ? 'denied' : permission;
  return { status, granted: status === 'granted', canAskAgain: permission !== 'denied' };
}

async function requestPermissionsAsync() {
  const canPrompt = !IS_ANDROID || systemState.channels.size > 0;
  if (canPrompt && systemState.permission === 'undetermined') {
    systemState.permission = systemState.promptAnswer;
  }
  return getPermissionsAsync();
}

async function scheduleNotificationAsync(identifier, content, trigger) {
  const { pendingRequests, deliveredRequests, canScheduleExactly } = systemState;
  const request = { identifier, content, trigger, isExact: canScheduleExactly };
  if (trigger?.type !== 'date') {
    deliveredRequests.set(identifier, request);
  } else if (!IS_ANDROID && Math.floor(trigger.timestamp / 1000) * 1000 <= Date.now()) {
    throw new Error('time interval must be greater than 0');
  } else if (IS_ANDROID || pendingRequests.size < IOS_PENDING_LIMIT) {
    pendingRequests.set(identifier, request);
  }
  return identifier;
}

export const nativeModules = {
  ExpoNotificationPermissionsModule: { getPermissionsAsync, requestPermissionsAsync },
  ExpoNotificationScheduler: {
    scheduleNotificationAsync,
    getAllScheduledNotificationsAsync: async () => [...systemState.pendingRequests.values()],
    cancelScheduledNotificationAsync: async (id) => void systemState.pendingRequests.delete(id),
  },
  ExpoNotificationPresenter: {
    dismissNotificationAsync: async (id) => void systemState.deliveredRequests.delete(id),
  },
  ExpoNotificationCategoriesModule: {
    setNotificationCategoryAsync: async (id, actions) =>
      void systemState.categories.set(id, actions),
  },
  ExpoNotificationChannelGroupManager: {},
  ExpoNotificationChannelManager: {
    setNotificationChannelAsync: async (id, channel) => void systemState.channels.set(id, channel),
    getNotificationChannelAsync: async (id) => systemState.channels.get(id) ?? null,
  },
  ExpoNotificationsEmitter: createModule({
    getLastNotificationResponse: () => systemState.lastResponse,
    clearLastNotificationResponse: () => void (systemState.lastResponse = null),
  }),
  ExpoNotificationsHandlerModule: createModule({ handleNotificationAsync: jest.fn() }),
  ExpoPushTokenManager: createModule({ getDevicePushTokenAsync: jest.fn() }),
  NotificationsServerRegistrationModule: { getRegistrationInfoAsync: async () => null },
  ...(IS_ANDROID && {
    ExactAlarms: { canSchedule: () => systemState.canScheduleExactly, openSettings: jest.fn() },
  }),
};

/** Returns the real expo-notifications on the simulated modules, for a `jest.mock` factory. */
export function loadExpoNotifications() {
  const expoModulesCore = require('expo-modules-core');
  const { requireNativeModule } = expoModulesCore;
  expoModulesCore.requireNativeModule = (name) => nativeModules[name] ?? requireNativeModule(name);
  jest.doMock('expo', () => ({ ...jest.requireActual('expo'), isRunningInExpoGo: () => false }));
  resetSystemState();
  return jest.requireActual('expo-notifications');
}

export function deliverDueNotifications() {
  for (const [id, request] of systemState.pendingRequests) {
    if (request.trigger.timestamp > Date.now()) continue;
    systemState.pendingRequests.delete(id);
    systemState.deliveredRequests.set(id, request);
  }
}

/** Taps the delivered `request`, or its action button `actionIdentifier`. */
export function tapNotification(
  request,
  actionIdentifier = 'expo.modules.notifications.actions.DEFAULT',
) {
  systemState.lastResponse = { actionIdentifier, notification: { date: Date.now(), request } };
  nativeModules.ExpoNotificationsEmitter.emit(
    'onDidReceiveNotificationResponse',
    systemState.lastResponse,
  );
}
