import { getMonth } from '../../../shared/lib/dates';

export const ALBUM_COLUMN_COUNT = 3;

/** Converts pages from getAlbumPage to list rows: each month's header, then its rows of photos. */
export function buildAlbumRows(pages) {
  const rows = [];
  for (const { photos, monthCounts } of pages) {
    for (const photo of photos) {
      const month = getMonth(photo.takenDate);
      if (rows.at(-1)?.month !== month) {
        rows.push({ type: 'header', key: month, month, photoCount: monthCounts[month] });
      }
      const lastRow = rows.at(-1);
      if (lastRow.type === 'photos' && lastRow.photos.length < ALBUM_COLUMN_COUNT) {
        lastRow.photos.push(photo);
      } else {
        rows.push({ type: 'photos', key: photo.id, month, photos: [photo] });
      }
    }
  }
  return rows;
}
