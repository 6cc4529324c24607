import { DomUtils, parseDocument } from 'htmlparser2';

import { buildMonthPeriod, buildRangePeriod, buildYearPeriod } from './bookPeriod';
import { createBook } from './createBook';
import { addTestPhoto, createStorageServices } from '../../../../dev/testing/storageServices';
import { createTranslator } from '../../../../dev/testing/translation';
import { saveDrawing } from '../../../shared/database/drawings';
import { saveEntryText } from '../../../shared/database/entries';
import { saveRecord } from '../../../shared/database/records';
import { trashRecord } from '../../../shared/database/trash/trashRecord';
import { getPhotoPath } from '../../../shared/lib/photoPaths';

const OWNER = { type: 'entry', date: '2026-11-03' };

let services;
let database;

beforeEach(async () => {
  const printer = { createPdf: jest.fn(async ({ outputPath }) => outputPath) };
  services = { ...(await createStorageServices()), printer };
  ({ database } = services);
});

function printBook(overrides, controls) {
  const request = {
    period: buildMonthPeriod('2026-11'),
    title: '日々の記録',
    language: 'ja',
    t: createTranslator('ja'),
    weekStart: 0,
    showRokuyo: true,
    loadHolidays: async () => ({ holidayNames: { '2026-11-03': '文化の日' } }),
    ...overrides,
  };
  return createBook(services, request, controls);
}

function getPrintedDocuments() {
  return services.printer.createPdf.mock.calls.map(([{ html }]) => html);
}

function findElements(tagName, volumeIndex = 0) {
  return DomUtils.getElementsByTagName(tagName, parseDocument(getPrintedDocuments()[volumeIndex]));
}

function findTexts(tagName, volumeIndex) {
  return findElements(tagName, volumeIndex).map((element) => DomUtils.textContent(element));
}

function addChild(name) {
  const childProfile = { id: database.createId(), name, birthDate: '2025-07-01' };
  return saveRecord(database, 'childProfile', childProfile);
}

test('prints the title, the period and the counts on the cover', async () => {
  await addTestPhoto(services, OWNER);

  const book = await printBook();

  expect(findTexts('section')[0]).toBe('日々の記録2026年11月1日分の日記・写真1枚');
  expect(book.volumes).toMatchObject([{ uri: 'temporary/books/koyomi-diary-2026-11.pdf' }]);
});

test('heads a day with its date, rokuyō, holiday and the age of a child', async () => {
  await saveEntryText(database, OWNER.date, '動物園');
  await addChild('はる');

  await printBook();

  expect(findTexts('header')).toEqual(['11月3日（火）友引文化の日1歳4か月']);
});

test('leaves out rokuyō when the setting is off', async () => {
  await saveEntryText(database, OWNER.date, '動物園');

  await printBook({ showRokuyo: false });

  expect(findTexts('body')[0]).not.toContain('友引');
});

test('includes both ends of a range and nothing outside it', async () => {
  for (const date of ['2027-01-02', '2027-01-01', '2026-12-31', '2026-12-30']) {
    await saveEntryText(database, date, '散歩');
  }

  await printBook({ period: buildRangePeriod('2026-12-31', '2027-01-01') });

  expect(findTexts('h3')).toEqual(['12月31日（木）', '1月1日（金）']);
});

test('prints a calendar for each month that has an entry', async () => {
  await saveEntryText(database, '2026-02-10', '雪');
  await saveEntryText(database, '2026-11-03', '動物園');

  await printBook({ period: buildYearPeriod(2026) });

  expect(findTexts('h2')).toEqual(['2月', '11月']);
});

test('starts the calendar on the configured weekday', async () => {
  await saveEntryText(database, OWNER.date, '動物園');

  await printBook({ weekStart: 1, showRokuyo: false });

  expect(findTexts('th').join('')).toBe('月火水木金土日');
  expect(findTexts('td').slice(0, 8)).toEqual(['', '', '', '', '', '', '1', '2']);
});

test('leaves out trashed entries and photos', async () => {
  await saveEntryText(database, OWNER.date, '動物園');
  await trashRecord(database, 'photo', (await addTestPhoto(services, OWNER)).id);
  await trashRecord(database, 'entry', (await saveEntryText(database, '2026-11-04', '秘密')).id);

  await printBook();

  expect(findTexts('body')[0]).not.toContain('秘密');
  expect(findElements('img')).toEqual([]);
});

test('prints markup in the text, the title, a name and a holiday as text', async () => {
  const markup = '</title><script>"&amp;😀</script>';
  await saveEntryText(database, OWNER.date, markup);
  await addChild(markup);
  await addChild('はる');

  await printBook({
    title: markup,
    loadHolidays: async () => ({ holidayNames: { [OWNER.date]: markup } }),
  });

  expect(findElements('script')).toEqual([]);
  expect(findTexts('h1')).toEqual([markup]);
  expect(findTexts('p').at(-1)).toBe(markup);
});

test('splits a drawing that is taller than a page', async () => {
  const strokes = [{ color: '#282422', width: 3, points: [[10, 900, 0]] }];
  await saveDrawing(database, OWNER, { strokes, width: 350, height: 1000 });

  await printBook();

  const viewBoxes = findElements('svg').map((element) => element.attribs.viewbox);
  expect(viewBoxes.slice(-2)).toEqual(['0 0 350 700', '0 700 350 300']);
});

test('reports a photo whose file is missing and prints the others', async () => {
  const missingPhoto = await addTestPhoto(services, OWNER);
  await addTestPhoto(services, OWNER);
  await services.fileStorage.deleteFile(getPhotoPath(missingPhoto.id));

  const book = await printBook();

  expect(book.skippedPhotoCount).toBe(1);
  expect(DomUtils.getElementsByTagName('img', findElements('article'))).toHaveLength(1);
});

test('prints nothing after cancellation', async () => {
  await saveEntryText(database, '2026-11-03', '動物園');
  await saveEntryText(database, '2026-11-04', '公園');
  const controller = new AbortController();

  const book = await printBook(
    {},
    { signal: controller.signal, onProgress: () => controller.abort() },
  );

  expect(book).toBeNull();
  expect(getPrintedDocuments()).toEqual([]);
});

describe('with photos of 4 MB in the document', () => {
  async function printPhotoDays(dates) {
    for (const date of dates) await addTestPhoto(services, { type: 'entry', date });
    services.imageProcessor.encodeJpeg = async (_, { maxSide }) => ({
      bytes: new Uint8Array(maxSide > 500 && maxSide < 1400 ? 3_000_000 : 10),
    });
    const book = await printBook({ period: buildYearPeriod(2026) });
    return book.volumes.map(({ period }) => [period.startDate, period.endDate]);
  }

  test('starts a new volume at a month boundary', async () => {
    const ranges = await printPhotoDays(['2026-01-01', '2026-01-02', '2026-02-01', '2026-02-02']);

    expect(ranges).toEqual([
      ['2026-01-01', '2026-01-02'],
      ['2026-02-01', '2026-02-02'],
    ]);
    expect(findTexts('section', 1)[0]).toContain('第2巻');
  });

  test('splits a month that one volume cannot hold', async () => {
    const ranges = await printPhotoDays(['2026-01-01', '2026-01-02', '2026-01-03', '2026-01-04']);

    expect(ranges).toEqual([
      ['2026-01-01', '2026-01-03'],
      ['2026-01-04', '2026-01-04'],
    ]);
    expect(getPrintedDocuments()[0].length).toBeLessThan(15 * 2 ** 20);
  });
});
