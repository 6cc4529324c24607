import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';
import { useStore } from 'zustand';

import { DrawingPad } from './DrawingPad';
import { DrawingPreview } from './DrawingPreview';

const DEFAULT_VIEWPORT_HEIGHT = 400;

function EditableDrawing({ editor }) {
  const { t } = useTranslation('drawing');
  const drawing = useStore(editor.store, (state) => state.drawing);
  return (
    <Pressable
      role="button"
      aria-label={t('edit')}
      onPress={() => editor.startDrawing()}
      className="active:opacity-80"
    >
      <DrawingPreview drawing={drawing} />
    </Pressable>
  );
}

/** The editor's drawing. In drawing mode it is exactly `viewportHeight` points tall. */
export const DrawingCanvas = memo(function DrawingCanvas({
  editor,
  viewportHeight = DEFAULT_VIEWPORT_HEIGHT,
}) {
  if (editor.isDrawing) return <DrawingPad store={editor.store} height={viewportHeight} />;
  return editor.hasStrokes ? <EditableDrawing editor={editor} /> : null;
});
