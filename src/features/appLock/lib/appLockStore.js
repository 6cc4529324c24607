import { AppState, Platform } from 'react-native';
import { createStore } from 'zustand/vanilla';

import { DEFAULT_LOCK_SETTINGS, readLockSettings, writeLockSettings } from './lockSettings';
import { i18n } from '../../../shared/i18n';
import { isSystemInterfaceOpen, runWithSystemInterface } from '../../../shared/lib/systemInterface';
import { showToast } from '../../../shared/stores/toastStore';

const MILLISECONDS_PER_MINUTE = 60_000;
// The app gets no event when the user leaves from a picker, so that exemption has its own timeout.
const SYSTEM_INTERFACE_TIMEOUT_MINUTES = 10;

// An iOS system interface makes the app inactive at most, so there 'background' means the user left.
function isCausedBySystemInterface(appState) {
  return isSystemInterfaceOpen() && !(Platform.OS === 'ios' && appState === 'background');
}

/** `isObscured` hides the content, without locking it, while the app is out of the foreground. */
export function createAppLockStore(deviceAuthentication) {
  let backgroundEvent = null;
  let isPromptPending = false;

  return createStore((setState, getState) => {
    async function authenticateUser(promptKey) {
      if (getState().isAuthenticating) return 'cancelled';
      setState({ isAuthenticating: true });
      const result = await runWithSystemInterface(() =>
        deviceAuthentication.authenticateUser({
          promptMessage: i18n.t(`appLock:prompts.${promptKey}`),
          cancelLabel: i18n.t('cancel'),
        }),
      ).catch(() => 'failed');
      setState({ isAuthenticating: false });
      return result;
    }

    async function unlockApp() {
      const result = await authenticateUser('unlock');
      setState({ hasUnlockFailed: result === 'failed' });
      if (result === 'success' || result === 'noPasscode') setState({ isLocked: false });
      if (result === 'noPasscode') showToast(i18n.t('appLock:unlockedWithoutPasscode'));
    }

    function showPendingPrompt() {
      if (!isPromptPending || AppState.currentState !== 'active') return;
      isPromptPending = false;
      unlockApp();
    }

    function lockAfterTimeout({ time, isSystemInterface }) {
      const { isEnabled, timeoutMinutes } = getState().settings;
      const elapsedMinutes = (Date.now() - time) / MILLISECONDS_PER_MINUTE;
      const minTimeoutMinutes = isSystemInterface ? SYSTEM_INTERFACE_TIMEOUT_MINUTES : 0;
      // A negative duration means that the clock was set back.
      const hasTimedOut =
        elapsedMinutes < 0 || elapsedMinutes >= Math.max(timeoutMinutes, minTimeoutMinutes);
      if (isEnabled && hasTimedOut) setState({ isLocked: true });
      // Android's passcode prompt is itself a system interface; cancelling it must not reopen it.
      isPromptPending = getState().isLocked && (hasTimedOut || !isSystemInterface);
    }

    async function updateSettings(changes) {
      const settings = { ...getState().settings, ...changes };
      await writeLockSettings(deviceAuthentication, settings);
      setState({ settings });
    }

    return {
      settings: DEFAULT_LOCK_SETTINGS,
      isLoaded: false,
      isLocked: false,
      isObscured: false,
      isAuthenticating: false,
      hasUnlockFailed: false,
      unlockApp,

      async loadSettings() {
        const settings = await readLockSettings(deviceAuthentication);
        setState({ settings, isLoaded: true, isLocked: settings.isEnabled });
        isPromptPending = settings.isEnabled;
        showPendingPrompt();
      },

      handleAppStateChange(appState) {
        if (appState === 'active') {
          if (backgroundEvent) lockAfterTimeout(backgroundEvent);
          backgroundEvent = null;
          setState({ isObscured: false });
          showPendingPrompt();
          return;
        }
        const isSystemInterface = isCausedBySystemInterface(appState);
        if (appState === 'background') backgroundEvent ??= { time: Date.now(), isSystemInterface };
        if (getState().settings.isEnabled && !isSystemInterface) setState({ isObscured: true });
      },

      /** Authenticates first, and resolves to the authentication result. */
      async setLockEnabled(isEnabled) {
        const result = await authenticateUser(isEnabled ? 'enable' : 'disable');
        const isAllowed = result === 'success' || (result === 'noPasscode' && !isEnabled);
        if (isAllowed) await updateSettings({ isEnabled });
        return result;
      },

      setTimeoutMinutes: (timeoutMinutes) => updateSettings({ timeoutMinutes }),
    };
  });
}
