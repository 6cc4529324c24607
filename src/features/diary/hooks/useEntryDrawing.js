import { useEffect } from 'react';

import { hideToast } from '../../../shared/stores/toastStore';
import { useDrawingEditor } from '../../drawing/hooks/useDrawingEditor';

/** Returns the drawing editor of `owner`, which saves through the entry's `session`. */
export function useEntryDrawing({ owner, session, autosave }) {
  const editor = useDrawingEditor({
    owner,
    initialDrawing: session.initialDrawing,
    autosave: {
      ...autosave,
      scheduleSave: (field, saveDrawing) =>
        autosave.scheduleSave(field, () => session.runDrawingSave(saveDrawing)),
    },
  });

  // A toast would cover the canvas, and its Undo could restore a drawing under unsaved strokes.
  useEffect(() => {
    if (editor.isDrawing) hideToast();
  }, [editor.isDrawing]);

  return editor;
}
