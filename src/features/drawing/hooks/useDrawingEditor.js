import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useMemo, useState } from 'react';
import { KeyboardController } from 'react-native-keyboard-controller';
import { useStore } from 'zustand';

import { saveDrawing } from '../../../shared/database/drawings';
import { useBackButton } from '../../../shared/hooks/useBackButton';
import { useServices } from '../../../shared/hooks/useServices';
import { createDrawingStore } from '../lib/drawingStore';

/**
 * Returns the `editor` that the drawing components take. Its identity changes only with
 * `isDrawing` and `hasStrokes`, so a stroke does not re-render the host screen.
 */
export function useDrawingEditor({ owner, initialDrawing, autosave }) {
  const { database } = useServices();
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const [store] = useState(() => createDrawingStore(initialDrawing));
  const [isDrawing, setIsDrawing] = useState(false);
  const hasStrokes = useStore(store, ({ drawing }) => drawing.strokes.length > 0);

  const scheduleSave = useEffectEvent((drawing) =>
    autosave.scheduleSave('drawing', () => saveDrawing(database, owner, drawing)),
  );
  useEffect(
    () =>
      store.subscribe(({ drawing }, previousState) => {
        if (drawing !== previousState.drawing) scheduleSave(drawing);
      }),
    [store],
  );

  useBackButton(isDrawing && isFocused, () => setIsDrawing(false));
  useEffect(() => {
    navigation.setOptions({ gestureEnabled: !isDrawing });
  }, [navigation, isDrawing]);

  return useMemo(
    () => ({
      store,
      isDrawing,
      hasStrokes,
      async startDrawing() {
        // Until the keyboard has hidden, KeyboardAwareScrollView overrides a scroll to the canvas.
        if (KeyboardController.isVisible()) await KeyboardController.dismiss();
        store.getState().selectTool('pen');
        setIsDrawing(true);
      },
      stopDrawing: () => setIsDrawing(false),
    }),
    [store, isDrawing, hasStrokes],
  );
}
