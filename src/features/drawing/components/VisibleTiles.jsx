import { useMemo } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { DrawingTile, TILE_HEIGHT } from './DrawingTile';
import { splitIntoTiles } from '../lib/tiles';

/** The committed strokes inside `viewport`. */
export function VisibleTiles({ store, viewport }) {
  const { strokes, width } = useStore(store, (state) => state.drawing);
  const erasedStrokes = useStore(store, (state) => state.erasedStrokes);
  const firstIndex = Math.floor(viewport.top / TILE_HEIGHT);
  const height = Math.ceil((viewport.top + viewport.height) / TILE_HEIGHT) * TILE_HEIGHT;
  const tiles = useMemo(() => {
    const visibleStrokes = strokes.filter((stroke) => !erasedStrokes.has(stroke));
    return splitIntoTiles({ strokes: visibleStrokes, width, height }, TILE_HEIGHT);
  }, [strokes, erasedStrokes, width, height]);

  return (
    <View
      pointerEvents="none"
      className="absolute inset-x-0"
      style={{ top: (firstIndex * TILE_HEIGHT - viewport.top) * viewport.scale }}
    >
      {tiles.slice(firstIndex).map((tile) => (
        <DrawingTile key={tile.top} {...tile} />
      ))}
    </View>
  );
}
