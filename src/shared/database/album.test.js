import { getAlbumPage, listRecentKeywords, listSequencePhotoIds } from './album';
import { setPhotoKeywords } from './photos';
import { saveRecord } from './records';
import { trashRecord } from './trash/trashRecord';
import { addTestPhoto, createStorageServices } from '../../../dev/testing/storageServices';

let services;
let database;

beforeEach(async () => {
  services = await createStorageServices();
  database = services.database;
});

async function addPhotos(...dates) {
  const photos = [];
  for (const date of dates) photos.push(await addTestPhoto(services, { type: 'entry', date }));
  return photos;
}

function getIds(photos) {
  return photos.map(({ id }) => id);
}

async function readAllPages(limit, cursor = null) {
  const { photos, nextCursor } = await getAlbumPage(database, { cursor, limit });
  return [...getIds(photos), ...(nextCursor ? await readAllPages(limit, nextCursor) : [])];
}

test.each([1, 2, 4, 5])('pages of %i list every photo once, newest date first', async (limit) => {
  const [oldest, first, second, newest] = await addPhotos(
    '2025-12-31',
    '2026-11-03',
    '2026-11-03',
    '2026-11-04',
  );

  expect(await readAllPages(limit)).toEqual(getIds([newest, first, second, oldest]));
});

test('pages through photos that have the same owner and order', async () => {
  const photos = await addPhotos('2026-11-03', '2026-11-03');
  await saveRecord(database, 'photo', { ...photos[1], order: photos[0].order });

  expect(await readAllPages(1)).toEqual(getIds(photos));
});

test('includes a note’s photo and leaves out those of a trashed entry', async () => {
  const [entryPhoto] = await addPhotos('2026-11-03');
  const notePhoto = await addTestPhoto(services, { type: 'note', id: database.createId() });
  await trashRecord(database, 'entry', entryPhoto.ownerId);

  expect(await readAllPages(10)).toEqual([notePhoto.id]);
});

test('counts the whole of a month that the page only begins', async () => {
  await addPhotos('2026-11-01', '2026-10-31', '2026-10-01', '2026-09-30');

  const { monthCounts } = await getAlbumPage(database, { cursor: null, limit: 2 });

  expect(monthCounts).toEqual({ '2026-11': 1, '2026-10': 2 });
});

test('reads a page through index ranges, without scanning or sorting the library', async () => {
  await addPhotos('2026-11-03');
  const getAll = jest.spyOn(database, 'getAll');

  await getAlbumPage(database, { cursor: null, limit: 1 });

  expect(getAll).toHaveBeenCalledTimes(2);
  for (const [sql, parameters] of [...getAll.mock.calls]) {
    const plan = JSON.stringify(await database.getAll(`EXPLAIN QUERY PLAN ${sql}`, parameters));
    expect(plan).toMatch(/SEARCH photos USING (COVERING )?INDEX livePhotosByDate/);
    expect(plan).not.toMatch(/SCAN|ORDER BY/);
  }
});

test('a sequence defaults to the photos of the same owner', async () => {
  const [first, second] = await addPhotos('2026-11-03', '2026-11-03', '2026-11-04');

  const photoIds = await listSequencePhotoIds(database, { photoId: second.id });

  expect(photoIds).toEqual([first.id, second.id]);
});

test('a media sequence has the album’s order', async () => {
  await addPhotos('2026-11-03', '2026-11-05', '2026-11-04');

  expect(await listSequencePhotoIds(database, { scope: 'media' })).toEqual(await readAllPages(2));
});

test('an explicit sequence keeps its order, without trashed or repeated photos', async () => {
  const [first, second, third] = getIds(await addPhotos('2026-11-03', '2026-11-03', '2026-11-03'));
  await trashRecord(database, 'photo', second);

  const photoIds = await listSequencePhotoIds(database, {
    photoIds: [third, second, first, third],
  });

  expect(photoIds).toEqual([third, first]);
});

test('lists the keywords of the newest photos once each', async () => {
  const [oldest, older, newest] = await addPhotos('2026-11-01', '2026-11-02', '2026-11-03');
  await setPhotoKeywords(database, oldest.id, ['sea']);
  await setPhotoKeywords(database, older.id, ['park', 'zoo']);
  await setPhotoKeywords(database, newest.id, ['zoo']);

  expect(await listRecentKeywords(database, 2)).toEqual(['zoo', 'park']);
});
