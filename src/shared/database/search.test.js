import fastCheck from 'fast-check';

import { moveEntry, saveEntryText } from './entries';
import { createNote } from './notes';
import { setPhotoKeywords } from './photos';
import { findMatches } from './search';
import { restoreRecord } from './trash/restoreRecord';
import { trashRecord } from './trash/trashRecord';
import { createTestDatabase } from '../../../dev/testing/database';
import { addTestPhoto, createStorageServices } from '../../../dev/testing/storageServices';
import { addDays } from '../lib/dates';
import { splitSearchTerms } from '../lib/searchText';

const DATE = '2026-11-03';

async function searchRecords(database, type, query, page = { offset: 0, limit: 100 }) {
  return (await findMatches(database, type, splitSearchTerms(query), page)).records;
}

async function countMatches(database, type, terms) {
  return (await findMatches(database, type, terms, { offset: 0, limit: 1 })).totalCount;
}

async function countEntryMatches(query, text) {
  const database = await createTestDatabase();
  await saveEntryText(database, DATE, text);
  return countMatches(database, 'entry', splitSearchTerms(query));
}

test.each([
  ['ZOO', 'ｚｏｏへ行った'],
  ['ｶﾞｯｺｳ', 'がっこうの帰り'],
  ['ガッコウ', 'か\u3099っこう'],
  ['熱', '夜に熱が出た'],
  ['公園', '代々木公園で'],
  ['公園\u3000散歩', '散歩は公園まで'],
  ['100%', '果汁100%'],
  ['a_b', 'a_b'],
  ['"hi*', 'said "hi*"'],
  ['NOT', 'not today'],
  ['🌸', '満開🌸です'],
  ['❤️', 'だいすき❤'],
])('finds %j in %j', async (query, text) => {
  expect(await countEntryMatches(query, text)).toBe(1);
});

test.each([
  ['公園', '公民館と動物園'],
  ['公園 雨', '公園で遊んだ'],
  ['かっこう', 'がっこう'],
  ['%', 'Park walk'],
  ['P_rk', 'Park walk'],
  ['Pa*', 'Park walk'],
  ['🌸', '🌹'],
])('does not find %j in %j', async (query, text) => {
  expect(await countEntryMatches(query, text)).toBe(0);
});

test.each([
  ['Kyoto', 1],
  ['嵐山へ', 1],
  ['A&B', 1],
  ['strong', 0],
  ['amp', 0],
  ['Kyoto嵐', 0],
])('matches the text of a note, not its HTML: %j gives %i', async (query, expectedCount) => {
  const database = await createTestDatabase();
  await createNote(database, {
    title: 'Kyoto',
    bodyHtml: '<p><strong>嵐山</strong>へ A&amp;B</p>',
  });

  expect(await searchRecords(database, 'note', query)).toHaveLength(expectedCount);
});

test('stops matching the text that an edit removed', async () => {
  const database = await createTestDatabase();
  await saveEntryText(database, DATE, 'Park');

  await saveEntryText(database, DATE, 'Zoo');

  expect(await searchRecords(database, 'entry', 'park')).toEqual([]);
});

test('pages entries by date, whatever the order of their edits', async () => {
  const database = await createTestDatabase();
  for (const date of ['2026-01-02', '1950-01-01', '2026-01-03', '2026-01-01']) {
    await saveEntryText(database, date, 'Park');
  }
  await moveEntry(database, '2026-01-01', '2026-01-04');

  const entries = await searchRecords(database, 'entry', 'park', { offset: 1, limit: 3 });

  expect(entries.map((entry) => entry.date)).toEqual(['2026-01-03', '2026-01-02', '1950-01-01']);
});

test('excludes the photos of a trashed entry until it is restored', async () => {
  const services = await createStorageServices();
  const { database } = services;
  const photo = await addTestPhoto(services, { type: 'entry', date: DATE });
  await setPhotoKeywords(database, photo.id, ['zoo']);

  await trashRecord(database, 'entry', photo.ownerId);
  expect(await searchRecords(database, 'photo', 'ZOO')).toEqual([]);

  await restoreRecord(database, 'entry', photo.ownerId);
  expect(await searchRecords(database, 'photo', 'ZOO')).toMatchObject([{ id: photo.id }]);
});

// Each group lists the spellings of one character. The first is the brute-force match's form.
const SPELLING_GROUPS = [
  ['a', 'A', 'ａ', 'Ａ'],
  ['が', 'ガ', 'ｶﾞ', 'か\u3099'],
  ['か', 'カ', 'ｶ'],
  ['熱'],
  ['%', '％'],
  ['_'],
  ['"'],
  ['*'],
  ['🌸'],
  [' ', '\u3000', '\n'],
];

function generateText(minLength, maxLength) {
  const characters = SPELLING_GROUPS.flatMap((group) =>
    group.map((spelling) => [spelling, group[0]]),
  );
  return fastCheck
    .array(fastCheck.constantFrom(...characters), { minLength, maxLength, size: 'max' })
    .map((pairs) => ({
      typed: pairs.map(([spelling]) => spelling).join(''),
      canonical: pairs.map(([, character]) => character).join(''),
    }));
}

test('agrees with a brute-force substring match', () => {
  const texts = fastCheck.array(generateText(0, 30), { maxLength: 15 });
  const queries = generateText(1, 4).filter(({ canonical }) => canonical.trim() !== '');
  const property = fastCheck.asyncProperty(texts, queries, async (entryTexts, query) => {
    const database = await createTestDatabase();
    const expectedDates = [];
    for (const [index, { typed, canonical }] of entryTexts.entries()) {
      const date = addDays(DATE, -index);
      await saveEntryText(database, date, typed);
      if (query.canonical.split(' ').every((term) => canonical.includes(term)))
        expectedDates.push(date);
    }

    const entries = await searchRecords(database, 'entry', query.typed);

    expect(entries.map((entry) => entry.date)).toEqual(expectedDates);
    expect(await countMatches(database, 'entry', splitSearchTerms(query.typed))).toBe(
      expectedDates.length,
    );
  });
  return fastCheck.assert(property, { seed: 20261103, numRuns: 300 });
});
