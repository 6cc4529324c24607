import { buildAlbumRows } from './albumRows';

function createPhotos(takenDate, ...ids) {
  return ids.map((id) => ({ id, takenDate }));
}

test('continues a month and its last row across a page boundary', () => {
  const rows = buildAlbumRows([
    { photos: createPhotos('2026-11-03', 'a', 'b'), monthCounts: { '2026-11': 4 } },
    {
      photos: [...createPhotos('2026-11-01', 'c', 'd'), ...createPhotos('2025-11-30', 'e')],
      monthCounts: { '2026-11': 4, '2025-11': 1 },
    },
  ]);

  expect(rows).toMatchObject([
    { type: 'header', month: '2026-11', photoCount: 4 },
    { photos: [{ id: 'a' }, { id: 'b' }, { id: 'c' }] },
    { photos: [{ id: 'd' }] },
    { type: 'header', month: '2025-11', photoCount: 1 },
    { photos: [{ id: 'e' }] },
  ]);
});
