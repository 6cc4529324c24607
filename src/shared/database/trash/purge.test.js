import { purgeExpiredItems, purgeItems } from './purge';
import { countDaysLeft, countTrashItems } from './trashItems';
import { trashRecord } from './trashRecord';
import { addTestPhoto, createStorageServices } from '../../../../dev/testing/storageServices';
import { importPhotoFile } from '../../../features/photos/lib/photoFiles';
import { MILLISECONDS_PER_DAY } from '../../lib/dates';

const DELETED_AT = '2026-11-17T00:00:00.000Z';
const OWNER = { type: 'entry', date: '2026-11-03' };

let services;
let database;
let fileStorage;

beforeEach(async () => {
  jest.useFakeTimers({ now: Date.parse(DELETED_AT) });
  services = await createStorageServices();
  ({ database, fileStorage } = services);
});

async function trashNewPhoto() {
  const photo = await addTestPhoto(services, OWNER);
  await trashRecord(database, 'photo', photo.id);
  return { type: 'photo', id: photo.id };
}

test.each([
  [0, 30],
  [0.5, 30],
  [29, 1],
  [29.99, 1],
  [30, 0],
])('counts the days left %f days after a deletion as %i', (elapsedDays, expectedCount) => {
  jest.advanceTimersByTime(elapsedDays * MILLISECONDS_PER_DAY);

  expect(countDaysLeft(DELETED_AT)).toBe(expectedCount);
});

test('keeps an item 1 ms before 30 days have passed', async () => {
  await trashNewPhoto();
  jest.advanceTimersByTime(30 * MILLISECONDS_PER_DAY - 1);

  await purgeExpiredItems(database, fileStorage);

  expect(await countTrashItems(database)).toBe(1);
  expect(fileStorage.files.size).toBe(2);
});

test('purges an item and its files at exactly 30 days', async () => {
  await trashNewPhoto();
  jest.advanceTimersByTime(30 * MILLISECONDS_PER_DAY);

  await purgeExpiredItems(database, fileStorage);

  expect(await countTrashItems(database)).toBe(0);
  expect(fileStorage.files.size).toBe(0);
});

test('never purges a live record', async () => {
  const photo = await addTestPhoto(services, OWNER);

  await purgeItems(database, fileStorage, [{ type: 'photo', id: photo.id }]);

  expect(await database.getAll('SELECT id FROM photos')).toEqual([{ id: photo.id }]);
});

test('deletes the files at the next purge if their deletion failed', async () => {
  const item = await trashNewPhoto();
  jest.spyOn(fileStorage, 'deleteFile').mockRejectedValueOnce(new Error('I/O error'));
  await expect(purgeItems(database, fileStorage, [item])).rejects.toThrow('I/O error');

  await purgeExpiredItems(database, fileStorage);

  expect(fileStorage.files.size).toBe(0);
});

test('keeps the files of an import that has no row yet', async () => {
  await importPhotoFile(services, 'picked://photo');

  await purgeExpiredItems(database, fileStorage);

  expect(fileStorage.files.size).toBe(2);
});

test('deletes the files of an interrupted import after 7 days', async () => {
  await importPhotoFile(services, 'picked://photo');
  jest.advanceTimersByTime(7 * MILLISECONDS_PER_DAY);

  await purgeExpiredItems(database, fileStorage);

  expect(fileStorage.files.size).toBe(0);
});
