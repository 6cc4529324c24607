import { Buffer } from 'node:buffer';

import fc from 'fast-check';

import {
  buildJournal,
  buildZip,
  exportParts,
  importZip,
  previewZip,
  readTextMembers,
} from '../../../../../dev/testing/archives';
import { addTestPhoto, createStorageServices } from '../../../../../dev/testing/storageServices';
import { getEntry, saveEntryText } from '../../../../shared/database/entries';
import englishMessages from '../../../../shared/i18n/locales/en/archive.json';

const DATE = '2026-11-17';
const RECORD_FILE = 'records/000001.json';
const JOURNAL = { 'Journal.json': buildJournal({ text: 'Hello', photos: [{ md5: 'aa' }] }) };
const CENTRAL_HEADER_FIELDS = { flags: [8, 2], method: [10, 2], crc: [16, 4], byteCount: [24, 4] };

let exportedBytes;

beforeAll(async () => {
  const source = await createStorageServices();
  await saveEntryText(source.database, DATE, 'Hello');
  await addTestPhoto(source, { type: 'entry', date: DATE });
  [exportedBytes] = await exportParts(source);
});

async function expectRejection(zipBytes, code, details = {}) {
  const services = await createStorageServices();
  await expect(previewZip(services, zipBytes)).rejects.toMatchObject({ code, details });
}

/** Returns a ZIP file of `members` with one field of the first central header replaced. */
function buildPatchedZip(members, field, value) {
  const bytes = Buffer.from(buildZip(members));
  const [offset, length] = CENTRAL_HEADER_FIELDS[field];
  bytes.writeUIntLE(value, bytes.indexOf('PK\x01\x02') + offset, length);
  return bytes;
}

function editExport(path, pattern, replacement) {
  const members = readTextMembers(exportedBytes);
  return buildZip({ ...members, [path]: members[path].replace(pattern, replacement) });
}

test.each(['', '{"entries": []}', '%PDF-1.7'.repeat(10)])('rejects %j as not a ZIP file', (text) =>
  expectRejection(Buffer.from(text), 'archive_not_zip'),
);

test('rejects a truncated ZIP file', () =>
  expectRejection(exportedBytes.slice(0, -30), 'archive_damaged'));

test.each([
  ['no member', {}],
  ['a plain-text export', { 'Journal.txt': 'Hello' }],
  ['another diary’s entries', { 'diary.json': { entries: [{ day: 1, body: 'Hello' }] } }],
  ['another app’s JSON', { 'manifest.json': { name: 'Other' }, 'data.json': [1] }],
])('rejects a ZIP file with %s', (_, members) =>
  expectRejection(buildZip(members), 'archive_unrecognized'),
);

test.each(['../a.jpg', 'photos/../../a.jpg', '/a.jpg', 'C:/a.jpg'])(
  'rejects the member path %s',
  (path) => expectRejection(buildZip({ ...JOURNAL, [path]: 'a' }), 'archive_unsafe_path', { path }),
);

test.each([
  ['flags', 1, 'archive_encrypted'],
  ['method', 12, 'archive_unsupported_method'],
  ['crc', 1, 'archive_member_damaged'],
  ['byteCount', 10, 'archive_member_damaged'],
  ['byteCount', 256_000_001, 'archive_member_too_large'],
])('rejects a journal with %s=%d as %s', (field, value, code) =>
  expectRejection(buildPatchedZip(JOURNAL, field, value), code, { path: 'Journal.json' }),
);

test('rejects a record file past its size limit', () => {
  const members = { [RECORD_FILE]: '', ...readTextMembers(exportedBytes) };
  const zipBytes = buildPatchedZip(members, 'byteCount', 32_000_001);

  return expectRejection(zipBytes, 'archive_member_too_large', { path: RECORD_FILE, limit: 32 });
});

test.each([
  ['byteCount', 100_000_001, 'photoTooLarge'],
  ['crc', 1, 'photoUnreadable'],
])('lists a photo with %s=%d as %s', async (field, value, reason) => {
  const zipBytes = buildPatchedZip({ 'photos/aa.jpeg': 'image', ...JOURNAL }, field, value);

  expect(await importZip(await createStorageServices(), zipBytes)).toMatchObject({
    counts: { entries: 1, photos: 0 },
    skippedItems: [{ reason }],
  });
});

test.each([
  ['empty', ''],
  ['cut short', JSON.stringify(JOURNAL['Journal.json']).slice(0, -2)],
  ['not UTF-8', Buffer.from('{"entries": [{"text": "caf\xe9 au lait"}]}', 'latin1')],
])('rejects an export whose second journal is %s', (_, content) =>
  expectRejection(buildZip({ ...JOURNAL, 'Second.json': content }), 'archive_invalid_json', {
    path: 'Second.json',
  }),
);

test.each([
  ['[0].date', DATE, '2026-02-30'],
  ['[1].id', /"id":"[^"]+","type":"photo"/, '"id":"../koyomi.db","type":"photo"'],
])('names the record file and the invalid field %s', (field, pattern, replacement) =>
  expectRejection(editExport(RECORD_FILE, pattern, replacement), 'archive_invalid_field', {
    path: RECORD_FILE,
    field,
  }),
);

test.each([
  ['manifest.json', '"formatVersion": 1', '"formatVersion": 2'],
  [RECORD_FILE, '"schemaVersion":1', '"schemaVersion":2'],
])('rejects a newer version in %s', (path, pattern, replacement) =>
  expectRejection(editExport(path, pattern, replacement), 'schema_too_new'),
);

test.each([RECORD_FILE, 'manifest.json'])('names %s when it is missing', (path) => {
  const members = readTextMembers(exportedBytes);
  delete members[path];

  return expectRejection(buildZip(members), 'archive_member_missing', { path });
});

test('imports the right text or has a message, whichever byte is damaged', async () => {
  const offsets = fc.nat(exportedBytes.length - 1);
  const property = fc.asyncProperty(
    offsets,
    fc.integer({ min: 1, max: 255 }),
    async (offset, mask) => {
      const services = await createStorageServices();
      const zipBytes = exportedBytes.map((byte, index) => (index === offset ? byte ^ mask : byte));

      const outcome = await importZip(services, zipBytes).then(
        async () => (await getEntry(services.database, DATE)).text,
        (error) => error.code ?? error.stack,
      );

      expect(['Hello', ...Object.keys(englishMessages.errors)]).toContain(outcome);
    },
  );
  await fc.assert(property, { seed: 7, numRuns: 300 });
});
