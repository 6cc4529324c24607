import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';
import { useStore } from 'zustand';

import { DrawingPad } from './DrawingPad';
import { DrawingPreview } from './DrawingPreview';

const DEFAULT_VIEWPORT_HEIGHT = 400;

function EditableDrawing({ store, onPress }) {
  const { t } = useTranslation('drawing');
  const drawing = useStore(store, (state) => state.drawing);
  return (
    <Pressable role="button" aria-label={t('edit')} onPress={onPress} className="active:opacity-80">
      <DrawingPreview drawing={drawing} />
    </Pressable>
  );
}

/** The editor's drawing. In drawing mode it is exactly `viewportHeight` points tall. */
export const DrawingCanvas = memo(function DrawingCanvas({
  editor,
  viewportHeight = DEFAULT_VIEWPORT_HEIGHT,
}) {
  const [pressedY, setPressedY] = useState();

  function startDrawingAtPress(event) {
    setPressedY(event?.nativeEvent.locationY);
    editor.startDrawing();
  }

  if (editor.isDrawing) {
    return <DrawingPad store={editor.store} height={viewportHeight} initialCenterY={pressedY} />;
  }
  if (!editor.hasStrokes) return null;
  return <EditableDrawing store={editor.store} onPress={startDrawingAtPress} />;
});
