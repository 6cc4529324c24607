import { paginateDrawing } from './drawingPagination';
import { createTestDrawing } from '../../../../dev/testing/records';

function paginateVerticalLine(top, bottom) {
  const points = [top, bottom].map((y) => [10, y, 0]);
  return paginateDrawing({ ...createTestDrawing({ points }), height: 1000 }).map((tile) => ({
    top: tile.top,
    strokeCount: tile.strokes.length,
  }));
}

test('moves a page break above a stroke that it would cut', () => {
  expect(paginateVerticalLine(680, 720)).toEqual([
    { top: 0, strokeCount: 0 },
    { top: 677, strokeCount: 1 },
  ]);
});

test('prints a stroke that no page can hold on both pages', () => {
  expect(paginateVerticalLine(10, 980)).toEqual([
    { top: 0, strokeCount: 1 },
    { top: 700, strokeCount: 1 },
  ]);
});
