import { memo } from 'react';
import { View } from 'react-native';
import Svg from 'react-native-svg';
import { shallow } from 'zustand/shallow';

import { InkPath } from './InkPath';
import { buildPathData, buildPaths } from '../lib/strokePaths';

// Android rasterises each Svg view into one bitmap and redraws all of it on any change, so a
// drawing is a column of small views.
export const TILE_HEIGHT = 180;

const GRID_SPACING = TILE_HEIGHT / 10;
const GRID_COLUMN_COUNT = 19;
const GRID_COLOR = '#28242233';

function buildGridPathData(top, width) {
  let pathData = '';
  for (let y = top + GRID_SPACING / 2; y < top + TILE_HEIGHT; y += GRID_SPACING) {
    for (let column = 0; column < GRID_COLUMN_COUNT; column += 1) {
      pathData += buildPathData([[((column + 0.5) * width) / GRID_COLUMN_COUNT, y]]);
    }
  }
  return pathData;
}

function areTilesEqual({ strokes, ...frame }, { strokes: nextStrokes, ...nextFrame }) {
  return shallow(frame, nextFrame) && shallow(strokes, nextStrokes);
}

export const DrawingTile = memo(function DrawingTile({ top, width, height, strokes }) {
  return (
    <View className="w-full" style={{ aspectRatio: width / height }}>
      <Svg
        width="100%"
        height="100%"
        viewBox={`0 ${top} ${width} ${height}`}
        preserveAspectRatio="none"
      >
        <InkPath color={GRID_COLOR} width={1.8} pathData={buildGridPathData(top, width)} />
        {buildPaths(strokes).map((path, index) => (
          <InkPath key={index} {...path} />
        ))}
      </Svg>
    </View>
  );
}, areTilesEqual);
