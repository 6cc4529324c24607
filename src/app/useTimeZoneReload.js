import { reloadAppAsync } from 'expo';
import { getCalendars } from 'expo-localization';
import { useState } from 'react';

import { useAppStateChange } from '../shared/hooks/useAppStateChange';
import { useServices } from '../shared/hooks/useServices';
import { isSystemInterfaceOpen } from '../shared/lib/systemInterface';
import { showErrorToast } from '../shared/stores/toastStore';

function getDeviceTimeZone() {
  return getCalendars()[0].timeZone;
}

/**
 * Reloads the app when it returns to the foreground in another time zone. Hermes caches the UTC
 * offset for the life of its runtime and React Native never resets it, so today's date and the
 * reminders' due times would stay in the previous zone.
 */
export function useTimeZoneReload() {
  const { database } = useServices();
  const [launchTimeZone] = useState(getDeviceTimeZone);

  async function reloadAfterQueuedWrites() {
    await database.runTransaction(async () => {});
    await reloadAppAsync('The device time zone changed');
  }

  useAppStateChange((state) => {
    // A reload would discard the result of an open picker or camera.
    if (state !== 'active' || isSystemInterfaceOpen()) return;
    if (getDeviceTimeZone() !== launchTimeZone) reloadAfterQueuedWrites().catch(showErrorToast);
  });
}
