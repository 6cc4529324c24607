import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { DrawingTile, TILE_HEIGHT } from './DrawingTile';
import { splitIntoTiles } from '../lib/tiles';

/** A read-only drawing, as wide as its parent. */
export const DrawingPreview = memo(function DrawingPreview({ drawing }) {
  const { t } = useTranslation('drawing');
  return (
    <View
      accessible
      role="img"
      aria-label={t('handwriting')}
      className="w-full overflow-hidden rounded-card border border-border bg-canvasBackground"
    >
      <View pointerEvents="none">
        {splitIntoTiles(drawing, TILE_HEIGHT).map((tile) => (
          <DrawingTile key={tile.top} {...tile} />
        ))}
      </View>
    </View>
  );
});
