import { createStore } from 'zustand/vanilla';

import { findIntersectingStrokes, getStrokeBounds } from './strokeGeometry';
import { assertStrokesWithinLimits } from '../../../shared/database/drawings';
import { assertWithinLimit } from '../../../shared/lib/limits';

// Sizes are in logical canvas units.
const CANVAS_WIDTH = 350;
export const MAX_CANVAS_HEIGHT = 5000;
export const ERASER_RADIUS = 8;
const MIN_DRAWING_HEIGHT = 200;
const BOTTOM_MARGIN = 20;
const EXTENSION_HEIGHT = 180;
const MAX_UNDO_COUNT = 200;

/** Returns the height that holds all of the ink. Blank canvas below it is not saved. */
function computeDrawingHeight(strokes) {
  return strokes.reduce(
    (height, stroke) => Math.max(height, Math.ceil(getStrokeBounds(stroke).bottom) + BOTTOM_MARGIN),
    MIN_DRAWING_HEIGHT,
  );
}

/**
 * The state of one editor. `canvasHeight` is the drawable height, and `erasedStrokes` holds the
 * strokes that the current eraser gesture has hit, which stay in `drawing` until it ends.
 */
export function createDrawingStore(initialDrawing) {
  const { strokes = [], width = CANVAS_WIDTH, height = MIN_DRAWING_HEIGHT } = initialDrawing ?? {};

  return createStore((setState, getState) => {
    function commitStrokes(nextStrokes) {
      const { drawing, undoStack } = getState();
      setState({
        drawing: { strokes: nextStrokes, width, height: computeDrawingHeight(nextStrokes) },
        undoStack: [...undoStack, drawing].slice(-MAX_UNDO_COUNT),
        redoStack: [],
        erasedStrokes: new Set(),
      });
    }

    function moveInHistory(sourceKey, targetKey) {
      const { drawing, [sourceKey]: sourceStack, [targetKey]: targetStack } = getState();
      if (sourceStack.length === 0) return;
      setState({
        drawing: sourceStack.at(-1),
        [sourceKey]: sourceStack.slice(0, -1),
        [targetKey]: [...targetStack, drawing],
      });
    }

    return {
      drawing: { strokes, width, height },
      canvasHeight: height,
      tool: 'pen',
      undoStack: [],
      redoStack: [],
      erasedStrokes: new Set(),

      selectTool: (tool) => setState({ tool }),
      undoChange: () => moveInHistory('undoStack', 'redoStack'),
      redoChange: () => moveInHistory('redoStack', 'undoStack'),

      /** Throws, and changes nothing, if `stroke` would pass the point or stroke limit. */
      addStroke(stroke) {
        const nextStrokes = [...getState().drawing.strokes, stroke];
        assertStrokesWithinLimits(nextStrokes);
        commitStrokes(nextStrokes);
      },

      eraseAlongSegment(segment) {
        const { drawing, erasedStrokes } = getState();
        const hitStrokes = findIntersectingStrokes(drawing.strokes, segment, ERASER_RADIUS);
        if (hitStrokes.every((stroke) => erasedStrokes.has(stroke))) return;
        setState({ erasedStrokes: new Set([...erasedStrokes, ...hitStrokes]) });
      },

      commitErasure() {
        const { drawing, erasedStrokes } = getState();
        if (erasedStrokes.size === 0) return;
        commitStrokes(drawing.strokes.filter((stroke) => !erasedStrokes.has(stroke)));
      },

      cancelErasure: () => setState({ erasedStrokes: new Set() }),

      /** `visibleHeight` is the viewport's height, which the canvas fills without an extension. */
      extendCanvas(visibleHeight) {
        const currentHeight = Math.max(getState().canvasHeight, Math.ceil(visibleHeight));
        assertWithinLimit('canvas_too_tall', currentHeight + 1, MAX_CANVAS_HEIGHT);
        setState({ canvasHeight: Math.min(MAX_CANVAS_HEIGHT, currentHeight + EXTENSION_HEIGHT) });
      },
    };
  });
}
