import fc from 'fast-check';

import { layOutPhotos, PHOTO_GAP } from './photoLayout';

const side = fc.integer({ min: 1, max: 2048 });
const photoLists = fc.array(fc.record({ id: fc.uuid(), width: side, height: side }), {
  maxLength: 40,
});

function checkLayouts(checkLayout) {
  fc.assert(
    fc.property(photoLists, (photos) => checkLayout(layOutPhotos(photos), photos)),
    { seed: 1 },
  );
}

test('puts four photos in two equal rows', () => {
  const rows = layOutPhotos(Array(4).fill({ id: 'photo', width: 400, height: 300 }));

  expect(rows.map((row) => row.length)).toEqual([2, 2]);
});

test('keeps the order and the aspect ratio of every photo', () => {
  checkLayouts((rows, photos) => {
    expect(rows.flat().map(({ id, width, height }) => [id, width / height])).toEqual(
      photos.map(({ id, width, height }) => [id, expect.closeTo(width / height)]),
    );
  });
});

test('keeps every row within the page width', () => {
  checkLayouts((rows) => {
    for (const row of rows) {
      const rowWidth = row.reduce((sum, { width }) => sum + width + PHOTO_GAP, -PHOTO_GAP);
      expect(rowWidth).toBeLessThan(1.0001);
    }
  });
});
