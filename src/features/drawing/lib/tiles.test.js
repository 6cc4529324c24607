import { splitIntoTiles } from './tiles';

test('covers the drawing with tiles, of which the last is shorter', () => {
  const tiles = splitIntoTiles({ strokes: [], width: 350, height: 250 }, 100);

  expect(tiles).toMatchObject([
    { top: 0, height: 100 },
    { top: 100, height: 100 },
    { top: 200, height: 50 },
  ]);
});

test('puts a stroke in each tile that its width reaches', () => {
  const stroke = { color: '#000000', width: 12, points: [[10, 97, 0]] };

  const tiles = splitIntoTiles({ strokes: [stroke], width: 350, height: 300 }, 100);

  expect(tiles.map((tile) => tile.strokes)).toEqual([[stroke], [stroke], []]);
});
