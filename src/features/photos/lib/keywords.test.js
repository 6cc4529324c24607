import { addKeywords, removeKeyword, splitKeywords } from './keywords';
import { addTestPhoto, createStorageServices } from '../../../../dev/testing/storageServices';
import { getRecord } from '../../../shared/database/records';

let database;
let photoId;

beforeEach(async () => {
  const services = await createStorageServices();
  database = services.database;
  photoId = (await addTestPhoto(services, { type: 'entry', date: '2026-11-03' })).id;
  await addKeywords(database, photoId, ['zoo']);
});

async function getKeywords() {
  return (await getRecord(database, 'photo', photoId)).keywords;
}

test('splits at Japanese and Latin commas, but not at spaces', () => {
  expect(splitKeywords('動物園、　秋，first steps,, ')).toEqual(['動物園', '秋', 'first steps']);
});

test('skips a keyword that differs only in case, width or kana', async () => {
  await addKeywords(database, photoId, ['ＺＯＯ', 'パンダ', 'ぱんだ']);

  expect(await getKeywords()).toEqual(['zoo', 'パンダ']);
});

test.each([
  ['keyword_empty', []],
  ['keyword_exists', ['Zoo']],
  ['keyword_too_long', ['lion', 'あ'.repeat(51)]],
  ['too_many_keywords', Array.from({ length: 50 }, (_, index) => `keyword ${index}`)],
])('refuses with %s and keeps the keywords', async (code, keywords) => {
  await expect(addKeywords(database, photoId, keywords)).rejects.toMatchObject({ code });

  expect(await getKeywords()).toEqual(['zoo']);
});

test('applies both of two concurrent changes', async () => {
  await Promise.all([
    addKeywords(database, photoId, ['lion']),
    removeKeyword(database, photoId, 'zoo'),
  ]);

  expect(await getKeywords()).toEqual(['lion']);
});
