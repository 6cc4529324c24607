import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';

import { useAppStateChange } from './useAppStateChange';
import { createAutosave } from '../lib/autosave';

/**
 * Returns a stable autosave that also saves when the screen or the app leaves the foreground.
 * The screen must render `<SaveStatus autosave={autosave} />` for as long as it is mounted.
 */
export function useAutosave() {
  const [autosave] = useState(createAutosave);

  useFocusEffect(useCallback(() => autosave.flushSaves, [autosave]));
  useAppStateChange((state) => {
    if (state !== 'active') autosave.flushSaves();
  });

  return autosave;
}
