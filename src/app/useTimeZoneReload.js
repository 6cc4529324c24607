import { useNavigation } from '@react-navigation/native';
import { reloadAppAsync } from 'expo';
import { getCalendars } from 'expo-localization';
import { useEffect, useEffectEvent, useState } from 'react';

import { useAppStateChange } from '../shared/hooks/useAppStateChange';
import { useServices } from '../shared/hooks/useServices';
import { showErrorToast } from '../shared/stores/toastStore';

// A tapped notification opens its day shortly after the app becomes active.
const RELOAD_DELAY_MILLISECONDS = 1000;

function getDeviceTimeZone() {
  return getCalendars()[0].timeZone;
}

/**
 * Reloads the app after a time zone change. Hermes caches the UTC offset for the life of its
 * runtime, so today's date and the reminders' due times would stay in the previous zone. The reload
 * waits for the home tabs, because any other screen may hold an editor, a picker or a transfer.
 */
export function useTimeZoneReload() {
  const { database } = useServices();
  const navigation = useNavigation();
  const [launchTimeZone] = useState(getDeviceTimeZone);

  async function reloadAfterQueuedWrites() {
    await database.runTransaction(async () => {});
    if (navigation.getRootState().routes.length > 1) return;
    await reloadAppAsync('The device time zone changed');
  }

  function checkTimeZone() {
    if (getDeviceTimeZone() === launchTimeZone) return;
    setTimeout(() => reloadAfterQueuedWrites().catch(showErrorToast), RELOAD_DELAY_MILLISECONDS);
  }

  const handleNavigation = useEffectEvent(checkTimeZone);
  useEffect(() => navigation.addListener('state', () => handleNavigation()), [navigation]);
  useAppStateChange((state) => {
    if (state === 'active') checkTimeZone();
  });
}
