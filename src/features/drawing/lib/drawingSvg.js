import { encode } from 'html-entities';

import { buildPaths } from './strokePaths';

/**
 * Returns a standalone SVG document on a white background, so that dark viewers show the ink.
 * `top` is the first visible y coordinate, for a part of a drawing.
 */
export function buildDrawingSvg({ strokes, width, height, top = 0 }) {
  const paths = buildPaths(strokes).map(
    (path) =>
      `<path stroke="${encode(path.color)}" stroke-width="${path.width}" d="${path.pathData}"/>`,
  );
  return [
    `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}" viewBox="0 ${top} ${width} ${height}">`,
    `<rect y="${top}" width="${width}" height="${height}" fill="#FFFFFF"/>`,
    '<g fill="none" stroke-linecap="round" stroke-linejoin="round">',
    ...paths,
    '</g>',
    '</svg>',
  ].join('\n');
}
