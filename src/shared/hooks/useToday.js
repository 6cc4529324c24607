import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import { getToday } from '../lib/dates';

const MILLISECONDS_PER_MINUTE = 60_000;

// Checking at each minute boundary covers midnight and also a change of clock or time zone.
function subscribeToDate(onChange) {
  let timer;
  function scheduleCheck() {
    const delay = MILLISECONDS_PER_MINUTE - (Date.now() % MILLISECONDS_PER_MINUTE);
    timer = setTimeout(() => {
      scheduleCheck();
      onChange();
    }, delay);
  }
  scheduleCheck();
  const subscription = AppState.addEventListener('change', onChange);
  return () => {
    clearTimeout(timer);
    subscription.remove();
  };
}

export function useToday() {
  return useSyncExternalStore(subscribeToDate, getToday);
}
