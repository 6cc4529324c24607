import { dumpLibrary } from '../../../../../dev/lib/dumpLibrary';
import { buildJournal, buildZip, importZip } from '../../../../../dev/testing/archives';
import { createStorageServices } from '../../../../../dev/testing/storageServices';
import { getEntry } from '../../../../shared/database/entries';
import { listPhotos } from '../../../../shared/database/photos';
import { deserializeRecord, serializeRecord } from '../../../../shared/database/serializer';
import { importPhotoFile } from '../../../photos/lib/photoFiles';

const DATE = '2024-05-01';
const OWNER = { type: 'entry', date: DATE };
const PHOTO_FILES = { 'photos/aa.jpeg': 'first image', 'photos/bb.heic': 'second image' };
const FIRST_PHOTO = { identifier: 'A', md5: 'aa', type: 'jpeg', orderInEntry: 0 };
const SECOND_PHOTO = { identifier: 'B', md5: 'bb', orderInEntry: 1 };

let services;

beforeEach(async () => {
  services = await createStorageServices();
});

function importEntries(...entries) {
  return importZip(
    services,
    buildZip({ 'Journal.json': buildJournal(...entries), ...PHOTO_FILES }),
  );
}

async function getText(date = DATE) {
  return (await getEntry(services.database, date))?.text;
}

test.each([
  ['2024-04-16T23:00:00Z', 'Europe/Dublin', '2024-04-17'],
  ['2024-01-16T23:00:00Z', 'Europe/Dublin', '2024-01-16'],
  ['2023-12-31T15:00:00Z', 'Asia/Tokyo', '2024-01-01'],
  ['2024-03-01T07:59:59Z', 'America/Los_Angeles', '2024-02-29'],
  ['2024-04-30 15:00:00Z', 'Asia/Tokyo', '2024-05-01'],
  ['2024-05-01T23:59:00+0900', 'Asia/Tokyo', '2024-05-01'],
  ['1951-10-17T10:18:42Z', 'Europe/London', '1951-10-17'],
  ['2024-04-30T18:30:00Z', 'GMT+0530', '2024-05-01'],
  ['2024-05-01T04:00:00Z', 'GMT-5', '2024-04-30'],
])('dates %s in %s as %s', async (creationDate, timeZone, expectedDate) => {
  await importEntries({ creationDate, timeZone, text: 'Hello' });

  expect(await getText(expectedDate)).toBe('Hello');
});

test.each([undefined, 'Mars/Olympus'])(
  'dates an entry with timeZone=%s in the device’s zone, and lists it',
  async (timeZone) => {
    const creationDate = new Date(2024, 4, 1, 23, 30).toISOString();

    const summary = await importEntries({ creationDate, timeZone, text: 'Hello' });

    expect(await getText()).toBe('Hello');
    expect(summary.skippedItems).toEqual([{ reason: 'timeZoneUnknown', date: DATE }]);
  },
);

test('merges the entries of one date in order of time, across journals', async () => {
  const buildEntry = (text, hour) => ({ uuid: text, text, creationDate: `${DATE}T${hour}:00:00Z` });
  const members = {
    '日記.json': buildJournal(buildEntry('夜', '12'), buildEntry('朝', '00')),
    '育児.json': buildJournal(buildEntry('昼', '03')),
  };

  await importZip(services, buildZip(members));

  expect(await getText()).toBe('朝\n\n昼\n\n夜');
});

test('keeps two entries of one date that have equal text', async () => {
  await importEntries({ text: 'ミルク 120ml' }, { text: 'ミルク 120ml' });

  expect(await getText()).toBe('ミルク 120ml\n\nミルク 120ml');
});

test('adds nothing the second time', async () => {
  const entries = [
    { text: 'a', photos: [FIRST_PHOTO] },
    { text: 'b', photos: [SECOND_PHOTO], uuid: undefined },
  ];
  await importEntries(...entries);
  const library = await dumpLibrary(services);

  await importEntries(...entries);

  expect(await dumpLibrary(services)).toEqual(library);
});

test('creates records that a backup can restore', async () => {
  await importEntries({ text: 'a', photos: [FIRST_PHOTO] }, { text: 'b' });

  const { records } = await dumpLibrary(services);
  for (const type of ['entry', 'photo']) {
    expect(deserializeRecord(serializeRecord(type, records[type][0]))).toEqual(records[type][0]);
  }
});

test('orders photos by orderInEntry', async () => {
  await importEntries({ photos: [SECOND_PHOTO, FIRST_PHOTO] });

  const [firstPhoto] = await listPhotos(services.database, OWNER);
  expect(firstPhoto.remoteKey).toBe((await importPhotoFile(services, 'first image')).remoteKey);
});

test('gives each of two entries its own copy of a photo that they share', async () => {
  await importEntries(
    { photos: [FIRST_PHOTO] },
    { photos: [FIRST_PHOTO], creationDate: '2024-05-02T03:00:00Z' },
  );

  expect(Object.keys((await dumpLibrary(services)).photoHashes)).toHaveLength(2);
});

test('lists videos, audio, PDFs and missing photos', async () => {
  const summary = await importEntries({
    text: 'Trip![](dayone-moment:/video/V)![](dayone-moment:/audio/S)![](dayone-moment://UNLISTED)',
    videos: [{ identifier: 'V' }],
    pdfAttachments: [{ identifier: 'P' }],
    photos: [{ identifier: 'C', md5: 'cc' }],
  });

  expect(summary.skippedItems).toEqual(
    ['video', 'audio', 'pdf', 'photoMissing', 'photoMissing'].map((reason) => ({
      reason,
      date: DATE,
    })),
  );
  expect(await getText()).toBe('Trip');
});

test('creates no entry from one that has only a video', async () => {
  await importEntries({ text: '![](dayone-moment:/video/V)' });

  expect(await getEntry(services.database, DATE)).toBeNull();
});

test('appends tags to the text', async () => {
  await importEntries({ text: 'Zoo', tags: ['家族', 'weekend'] });

  expect(await getText()).toBe('Zoo\n\n#家族 #weekend');
});

test('reads richText when text is absent', async () => {
  await importEntries({
    richText: JSON.stringify({ contents: [{ text: 'a\n' }, {}, { text: 'b' }] }),
  });

  expect(await getText()).toBe('a\nb');
});

test.each([
  [
    { creationDate: '05/01/2024' },
    { reason: 'entryUnreadable', name: 'Journal.json: entries[0].creationDate' },
  ],
  [{ creationDate: '1850-05-01T03:00:00Z' }, { reason: 'dateOutOfRange', date: '1850-05-01' }],
  [{ text: 'a'.repeat(100_001) }, { reason: 'tooLarge', date: DATE }],
])('lists unusable entry %# and imports the next', async (fields, expectedItem) => {
  const summary = await importEntries({ text: 'First', ...fields }, { text: 'Second' });

  expect(summary.skippedItems).toEqual([expectedItem]);
  expect(await getText()).toBe('Second');
});

test('reads an export that macOS zipped again', async () => {
  const members = {
    'Export/Journal.json': buildJournal({ photos: [FIRST_PHOTO] }),
    'Export/photos/aa.jpeg': 'first image',
    '__MACOSX/Export/._Journal.json': '\0\x05\x16\x07',
  };

  const summary = await importZip(services, buildZip(members));

  expect(summary).toMatchObject({ counts: { entries: 1, photos: 1 }, skippedItems: [] });
});

test('keeps characters that span two chunks of a journal with a byte-order mark', async () => {
  const text = 'あ😀'.repeat(20_000);
  const json = `\ufeff${JSON.stringify(buildJournal({ text }))}\r\n`;

  await importZip(services, buildZip({ 'Journal.json': json }, { level: 0 }));

  expect(await getText()).toBe(text);
});

test('leaves no extracted photo in the temporary directory', async () => {
  await importEntries({ photos: [FIRST_PHOTO, SECOND_PHOTO] });

  const paths = [...services.fileStorage.files.keys()];
  expect(paths.filter((path) => path.startsWith('temporary/'))).toEqual([
    'temporary/archive/picked.zip',
  ]);
});
