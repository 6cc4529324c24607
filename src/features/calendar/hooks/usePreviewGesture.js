import { selectionAsync } from 'expo-haptics';
import { useMemo, useState } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { createStore } from 'zustand';

import { useSetting } from '../../../shared/stores/settingsStore';
import { findCellAtPoint, listWeeks } from '../lib/monthLayout';

const LONG_PRESS_MILLISECONDS = 350;

/**
 * Returns the long-press gesture and a store with the `cell` under the finger. Only the store's
 * subscribers render while the finger moves.
 */
export function usePreviewGesture(month, size, onSelectDate) {
  const weekStart = useSetting('weekStart');
  const [previewStore] = useState(() => createStore(() => ({ cell: null })));

  const previewGesture = useMemo(() => {
    const weeks = listWeeks(month, weekStart);

    function updatePreview(point) {
      const cell = findCellAtPoint(weeks, size, point);
      if (cell?.date === previewStore.getState().cell?.date) return;
      previewStore.setState({ cell });
      if (cell) selectionAsync();
    }

    return Gesture.Pan()
      .withTestId('datePreview')
      .runOnJS(true)
      .activateAfterLongPress(LONG_PRESS_MILLISECONDS)
      .onStart(updatePreview)
      .onUpdate(updatePreview)
      .onEnd((point, isReleased) => {
        const cell = findCellAtPoint(weeks, size, point);
        previewStore.setState({ cell: null });
        if (isReleased && cell) onSelectDate(cell.date);
      });
  }, [month, weekStart, size, previewStore, onSelectDate]);

  return { previewGesture, previewStore };
}
