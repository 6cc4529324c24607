import { usePenStore } from './penStore';
import { clampValue } from './strokeGeometry';
import { startEraserGesture, startPenGesture } from './toolGestures';

function getAverageY(touches) {
  return touches.reduce((sum, touch) => sum + touch.y, 0) / touches.length;
}

/**
 * Maps gesture-handler touch events to the selected tool. A second finger cancels the tool's
 * gesture, and two fingers scroll. `viewport` is `{top, width, height}` in logical canvas units,
 * with `scale` in points per unit.
 */
export function createTouchHandlers({ store, onPreview, onError }) {
  let toolGesture = null;
  let scrollOrigin = null;

  function getPosition({ x, y }, { top, width, height, scale }) {
    return [clampValue(x / scale, 0, width), top + clampValue(y / scale, 0, height)];
  }

  function resetGesture() {
    toolGesture = null;
    scrollOrigin = null;
    onPreview(null);
  }

  function cancelTouches() {
    toolGesture?.cancelGesture();
    resetGesture();
  }

  return {
    cancelTouches,

    handleTouchesDown({ allTouches }, viewport) {
      cancelTouches();
      if (allTouches.length > 1) {
        scrollOrigin = viewport.top + getAverageY(allTouches) / viewport.scale;
        return;
      }
      const startGesture = store.getState().tool === 'pen' ? startPenGesture : startEraserGesture;
      const startPosition = getPosition(allTouches[0], viewport);
      toolGesture = startGesture({ store, pen: usePenStore.getState(), startPosition, onPreview });
    },

    handleTouchesMove({ allTouches }, viewport, onScroll) {
      if (scrollOrigin === null) toolGesture?.addPosition(getPosition(allTouches[0], viewport));
      else onScroll(scrollOrigin - getAverageY(allTouches) / viewport.scale);
    },

    handleTouchesUp({ changedTouches }, viewport) {
      try {
        toolGesture?.addPosition(getPosition(changedTouches[0], viewport));
        toolGesture?.commitGesture();
      } catch (error) {
        onError(error);
      }
      resetGesture();
    },
  };
}
