import { unzipSync } from 'fflate';

import { exportLibrary } from './exportLibrary';
import { exportParts, readTextMembers, TEST_DRAWING } from '../../../../../dev/testing/archives';
import { addTestPhoto, createStorageServices } from '../../../../../dev/testing/storageServices';
import { getDrawing, saveDrawing } from '../../../../shared/database/drawings';
import { saveEntryText } from '../../../../shared/database/entries';
import { createFolder } from '../../../../shared/database/folders';
import { createNote, saveNote } from '../../../../shared/database/notes';
import { saveRecord } from '../../../../shared/database/records';
import { serializeRecord } from '../../../../shared/database/serializer';
import { trashRecord } from '../../../../shared/database/trash/trashRecord';
import { getPhotoPath } from '../../../../shared/lib/photoPaths';

const DATE = '2026-11-17';
const OWNER = { type: 'entry', date: DATE };

let services;
let database;

beforeEach(async () => {
  services = await createStorageServices();
  database = services.database;
});

async function exportMembers(options) {
  const [zipBytes] = await exportParts(services, options);
  return readTextMembers(zipBytes);
}

function listTemporaryFiles() {
  return [...services.fileStorage.files.keys()].filter((path) => path.startsWith('temporary/'));
}

test('writes each record as the item that the backup stores', async () => {
  const entry = await saveEntryText(database, DATE, '公園で散歩');

  const members = await exportMembers();

  expect(JSON.parse(members['records/000001.json'])).toEqual([serializeRecord('entry', entry)]);
});

test('writes an entry as Markdown that links its photo and its drawing', async () => {
  await saveEntryText(database, DATE, '公園で散歩\nどんぐりを拾った');
  const photo = await addTestPhoto(services, OWNER);
  await saveDrawing(database, OWNER, TEST_DRAWING);
  const drawing = await getDrawing(database, OWNER);

  const members = await exportMembers({ language: 'ja' });

  expect(members['diary/2026/2026-11-17.md'].split('\n\n')).toEqual([
    '# 2026年11月17日（火）',
    '公園で散歩  \nどんぐりを拾った',
    `![](../../photos/${photo.id}.jpg)`,
    `![](../../drawings/${drawing.id}.svg)\n`,
  ]);
  expect(members[`drawings/${drawing.id}.svg`]).toContain('<path stroke="#282422"');
});

test('writes a photo’s bytes unchanged', async () => {
  const photo = await addTestPhoto(services, OWNER);

  const [zipBytes] = await exportParts(services);

  const storedBytes = await services.fileStorage.readBytes(getPhotoPath(photo.id));
  expect(unzipSync(zipBytes)[`photos/${photo.id}.jpg`]).toEqual(storedBytes);
});

test.each([
  ['レシピ', 'カレー', 'notes/レシピ/カレー'],
  ['..', '../a\\b:c?', 'notes/__/___a_b_c_'],
  ['CON', '', 'notes/CON_/note'],
  ['長', '😀'.repeat(200), `notes/長/${'😀'.repeat(40)}`],
])('gives a note in the folder %j a portable path', async (name, title, expectedPrefix) => {
  const folder = await createFolder(database, { name });
  const note = await createNote(database, { folderId: folder.id, title, bodyHtml: '<p>a</p>' });

  const members = await exportMembers();

  expect(Object.keys(members)).toContain(`${expectedPrefix}-${note.id.slice(0, 8)}.md`);
});

test('keeps both notes when their titles and short ids are equal', async () => {
  await saveNote(database, { id: '00000000-0000-4000-8000-000000000001', title: 'Soup' });
  await saveNote(database, { id: '00000000-0000-4000-8000-000000000002', title: 'Soup' });

  const members = await exportMembers();

  expect(Object.keys(members).filter((path) => path.startsWith('notes/'))).toHaveLength(2);
});

test('writes a trashed entry apart from the live entry of its date', async () => {
  const trashedEntry = await saveEntryText(database, DATE, 'Draft');
  await trashRecord(database, 'entry', trashedEntry.id);
  await saveEntryText(database, DATE, 'Final');

  const members = await exportMembers();

  expect(members[`trash/${DATE}-${trashedEntry.id.slice(0, 8)}.md`]).toContain('Draft');
  expect(members[`diary/2026/${DATE}.md`]).toContain('Final');
});

test('starts a new part before photos would pass the byte limit', async () => {
  for (const date of ['2026-01-01', '2026-01-02', '2026-01-03']) {
    const photo = await addTestPhoto(services, { type: 'entry', date });
    await services.fileStorage.writeBytes(getPhotoPath(photo.id), new Uint8Array(40_000));
    await saveRecord(database, 'photo', { ...photo, byteCount: 40_000 });
  }

  const parts = await exportParts(services, {
    partLimits: { byteCount: 100_000, memberCount: 100 },
  });

  expect(parts.map((bytes) => Math.floor(bytes.length / 40_000))).toEqual([2, 1]);
  expect(parts.map((bytes) => JSON.parse(readTextMembers(bytes)['manifest.json']))).toMatchObject([
    { partNumber: 1, isLastPart: false, recordFiles: ['records/000001.json'] },
    { partNumber: 2, isLastPart: true, recordFiles: ['records/000002.json'] },
  ]);
});

test('counts a photo whose file is missing, and exports the rest', async () => {
  const photo = await addTestPhoto(services, OWNER);
  await services.fileStorage.deleteFile(getPhotoPath(photo.id));

  expect(await exportLibrary(services, { language: 'en' })).toMatchObject([
    { missingPhotoCount: 1 },
  ]);
});

test('leaves no file when it is aborted', async () => {
  await addTestPhoto(services, OWNER);

  await expect(exportParts(services, { signal: AbortSignal.abort() })).rejects.toThrow('aborted');

  expect(listTemporaryFiles()).toEqual([]);
});

test('refuses to start without enough free storage', async () => {
  await addTestPhoto(services, OWNER);
  services.fileStorage.getAvailableByteCount = async () => 10;

  await expect(exportParts(services)).rejects.toMatchObject({ code: 'archive_storage_full' });
});
