import { getStrokeBounds } from './strokeGeometry';

/**
 * Splits a drawing into full-width tiles `{top, width, height, strokes}`. A stroke is in every
 * tile that its bounding box overlaps.
 */
export function splitIntoTiles({ strokes, width, height }, tileHeight) {
  const tiles = Array.from({ length: Math.ceil(height / tileHeight) }, (_, index) => {
    const top = index * tileHeight;
    return { top, width, height: Math.min(tileHeight, height - top), strokes: [] };
  });
  for (const stroke of strokes) {
    const { top, bottom } = getStrokeBounds(stroke);
    const firstIndex = Math.max(0, Math.floor(top / tileHeight));
    const lastIndex = Math.min(tiles.length - 1, Math.floor(bottom / tileHeight));
    for (let index = firstIndex; index <= lastIndex; index += 1) tiles[index].strokes.push(stroke);
  }
  return tiles;
}
