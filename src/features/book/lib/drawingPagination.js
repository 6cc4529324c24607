import { getStrokeBounds } from '../../drawing/lib/strokeGeometry';

// A tile of this aspect ratio fits on a page.
const MAX_TILE_HEIGHT_RATIO = 2;

function overlapsRange(stroke, top, bottom) {
  const bounds = getStrokeBounds(stroke);
  return bounds.top <= bottom && top <= bounds.bottom;
}

function findTileBottom({ strokes, width, height }, top) {
  const maxBottom = top + width * MAX_TILE_HEIGHT_RATIO;
  if (maxBottom >= height) return height;
  for (let y = maxBottom; y > (top + maxBottom) / 2; y -= 1) {
    if (!strokes.some((stroke) => overlapsRange(stroke, y, y))) return y;
  }
  return maxBottom;
}

/** Splits a drawing into tiles between which a page may break, clear of the ink where possible. */
export function paginateDrawing(drawing) {
  const tiles = [];
  let top = 0;
  while (top < drawing.height) {
    const bottom = findTileBottom(drawing, top);
    const strokes = drawing.strokes.filter((stroke) => overlapsRange(stroke, top, bottom));
    tiles.push({ top, width: drawing.width, height: bottom - top, strokes });
    top = bottom;
  }
  return tiles;
}
