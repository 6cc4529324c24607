import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { CanvasControls } from './CanvasControls';
import { InputLayer } from './InputLayer';
import { VisibleTiles } from './VisibleTiles';
import { showErrorToast } from '../../../shared/stores/toastStore';
import { clampValue } from '../lib/strokeGeometry';

function ScrollIndicator({ viewport, canvasHeight }) {
  return (
    <View pointerEvents="none" className="absolute bottom-4 right-1 top-4 w-1">
      <View
        className="absolute w-1 rounded-full bg-black/25"
        style={{
          top: `${(100 * viewport.top) / canvasHeight}%`,
          height: `${(100 * viewport.height) / canvasHeight}%`,
        }}
      />
    </View>
  );
}

/**
 * Drawing mode: a viewport onto the canvas, above the buttons that scroll and extend it.
 * `height` and `initialCenterY` are in points.
 */
export function DrawingPad({ store, height, initialCenterY = 0 }) {
  const { t } = useTranslation('drawing');
  const canvasWidth = useStore(store, (state) => state.drawing.width);
  const canvasHeight = useStore(store, (state) => state.canvasHeight);
  const [layout, setLayout] = useState({ width: canvasWidth, height });
  const [scrollOffset, setScrollOffset] = useState(null);

  const scale = layout.width / canvasWidth;
  const visibleHeight = layout.height / scale;
  const maxScrollOffset = Math.max(0, canvasHeight - visibleHeight);
  const initialScrollOffset = initialCenterY / scale - visibleHeight / 2;
  const top = clampValue(scrollOffset ?? initialScrollOffset, 0, maxScrollOffset);
  const viewport = { top, width: canvasWidth, height: visibleHeight, scale };

  function updateLayout({ nativeEvent }) {
    if (nativeEvent.layout.width > 0) setLayout(nativeEvent.layout);
  }

  function extendCanvas() {
    try {
      store.getState().extendCanvas(visibleHeight);
      setScrollOffset(store.getState().canvasHeight);
    } catch (error) {
      showErrorToast(error);
    }
  }

  return (
    <View style={{ height }}>
      <View className="flex-1 overflow-hidden rounded-card border-2 border-accent bg-canvasBackground">
        <View
          accessible
          role="img"
          aria-label={t('canvas')}
          onLayout={updateLayout}
          className="flex-1 overflow-hidden"
        >
          <VisibleTiles store={store} viewport={viewport} />
          <InputLayer store={store} viewport={viewport} onScroll={setScrollOffset} />
        </View>
        {maxScrollOffset > 0 && <ScrollIndicator viewport={viewport} canvasHeight={canvasHeight} />}
      </View>
      <CanvasControls
        canScrollUp={top > 0}
        canScrollDown={top < maxScrollOffset}
        onScroll={(direction) => setScrollOffset(top + (direction * visibleHeight) / 2)}
        onExtend={extendCanvas}
      />
    </View>
  );
}
