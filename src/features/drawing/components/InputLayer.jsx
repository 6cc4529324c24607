import { useEffect, useMemo, useState } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Svg, { Circle } from 'react-native-svg';
import { createStore, useStore } from 'zustand';

import { InkPath } from './InkPath';
import { showErrorToast } from '../../../shared/stores/toastStore';
import { ERASER_RADIUS } from '../lib/drawingStore';
import { buildPathData } from '../lib/strokePaths';
import { createTouchHandlers } from '../lib/touchHandlers';

function GesturePreview({ previewStore, viewport }) {
  const preview = useStore(previewStore);
  if (!preview) return null;
  const { stroke, eraserPosition } = preview;
  return (
    <Svg
      width="100%"
      height="100%"
      viewBox={`0 ${viewport.top} ${viewport.width} ${viewport.height}`}
    >
      {stroke ? (
        <InkPath
          color={stroke.color}
          width={stroke.width}
          pathData={buildPathData(stroke.points)}
        />
      ) : (
        <Circle
          cx={eraserPosition[0]}
          cy={eraserPosition[1]}
          r={ERASER_RADIUS}
          fill="#FFFFFFB3"
          stroke="#8A8580"
        />
      )}
    </Svg>
  );
}

/** Receives touches, and shows the active stroke in a view of its own above the tiles. */
export function InputLayer({ store, viewport, onScroll }) {
  const [previewStore] = useState(() => createStore(() => null));
  const handlers = useMemo(
    () =>
      createTouchHandlers({
        store,
        onPreview: (preview) => previewStore.setState(preview, true),
        onError: showErrorToast,
      }),
    [store, previewStore],
  );

  // Drawing mode can end while a finger is down.
  useEffect(() => handlers.cancelTouches, [handlers]);

  // Touch callbacks also report a tap, which never activates the pan. Activating on the first
  // movement keeps ancestors from taking the touch.
  const gesture = Gesture.Pan()
    .withTestId('drawing')
    .runOnJS(true)
    .minDistance(0)
    .onTouchesDown((event) => handlers.handleTouchesDown(event, viewport))
    .onTouchesMove((event) => handlers.handleTouchesMove(event, viewport, onScroll))
    .onTouchesUp((event) => handlers.handleTouchesUp(event, viewport))
    .onTouchesCancelled(() => handlers.cancelTouches());

  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} pointerEvents="box-only" className="absolute inset-0">
        <GesturePreview previewStore={previewStore} viewport={viewport} />
      </View>
    </GestureDetector>
  );
}
