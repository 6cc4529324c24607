import fc from 'fast-check';
import { unzipSync } from 'fflate';

import { dumpLibrary } from '../../../../../dev/lib/dumpLibrary';
import { loadSampleLibrary } from '../../../../../dev/sample/loadSampleLibrary';
import {
  buildZip,
  exportParts,
  importZip,
  TEST_DRAWING,
} from '../../../../../dev/testing/archives';
import { addTestPhoto, createStorageServices } from '../../../../../dev/testing/storageServices';
import { saveDrawing } from '../../../../shared/database/drawings';
import { saveEntryText } from '../../../../shared/database/entries';
import { createFolder } from '../../../../shared/database/folders';
import { createNote } from '../../../../shared/database/notes';
import { findRecords, saveRecord } from '../../../../shared/database/records';
import { restoreRecord } from '../../../../shared/database/trash/restoreRecord';
import { listTrashItems } from '../../../../shared/database/trash/trashItems';
import { trashRecord } from '../../../../shared/database/trash/trashRecord';
import { formatPhotoTag } from '../../../../shared/lib/noteHtml';
import { DEFAULT_SETTINGS } from '../../../../shared/stores/settingsSchema';

const limitMembers = (memberCount) => ({ partLimits: { byteCount: Infinity, memberCount } });

async function importIntoEmptyLibrary(parts) {
  const target = await createStorageServices();
  for (const zipBytes of parts) await importZip(target, zipBytes);
  return dumpLibrary(target);
}

function renameMembers(zipBytes, renamePath) {
  const entries = Object.entries(unzipSync(zipBytes));
  return Object.fromEntries(entries.map(([path, bytes]) => [renamePath(path), bytes]).reverse());
}

describe('the sample library', () => {
  let source;
  let expectedLibrary;
  let zipBytes;

  beforeAll(async () => {
    source = await createStorageServices();
    const { database } = source;
    await loadSampleLibrary(source, { dayCount: 120, lastDate: '2026-11-17', textLength: 900 });
    const childProfile = { id: database.createId(), name: 'はな', birthDate: '2024-02-29' };
    await saveRecord(database, 'childProfile', childProfile);
    const preferences = { ...DEFAULT_SETTINGS, theme: 'forest' };
    await saveRecord(database, 'settings', { id: 'settings', preferences });
    expectedLibrary = await dumpLibrary(source);
    [zipBytes] = await exportParts(source);
  });

  test('imports with equal records and photo bytes', async () => {
    expect(await importIntoEmptyLibrary([zipBytes])).toEqual(expectedLibrary);
  });

  test('commits no change when it is imported twice', async () => {
    const target = await createStorageServices();
    await importZip(target, zipBytes);
    const onCommit = jest.fn();
    target.database.subscribe(onCommit);

    await importZip(target, zipBytes);

    expect(onCommit).not.toHaveBeenCalled();
  });

  test('imports whole on a second run after the disk failed', async () => {
    const target = await createStorageServices();
    const { files, writeBytes } = target.fileStorage;
    target.fileStorage.writeBytes = (path, bytes) =>
      files.size > 150 ? Promise.reject(new Error('disk full')) : writeBytes(path, bytes);
    await expect(importZip(target, zipBytes)).rejects.toThrow('disk full');
    target.fileStorage.writeBytes = writeBytes;

    const summary = await importZip(target, zipBytes);

    expect(summary.existingCount).toBeGreaterThan(0);
    expect(await dumpLibrary(target)).toEqual(expectedLibrary);
  });

  test.each([
    ['an enclosing directory', (path) => `日記 2026/${path}`],
    ['backslashes', (path) => `diary\\${path.replaceAll('/', '\\')}`],
    ['a leading "./"', (path) => `./${path}`],
  ])('imports after it is zipped again with %s', async (_, renamePath) => {
    const members = {
      ...renameMembers(zipBytes, renamePath),
      '__MACOSX/._manifest.json': '\0\x05',
    };

    expect(await importIntoEmptyLibrary([buildZip(members)])).toEqual(expectedLibrary);
  });

  test.each([
    ['one directory', () => ''],
    ['a directory each', (index) => `part${index}/`],
  ])('imports from parts that were zipped together in %s', async (_, getDirectory) => {
    const parts = await exportParts(source, limitMembers(80));
    const partMembers = parts.map((bytes, index) =>
      renameMembers(bytes, (path) => getDirectory(index) + path),
    );

    const library = await importIntoEmptyLibrary([buildZip(Object.assign({}, ...partMembers))]);

    expect(parts.length).toBeGreaterThan(2);
    expect(library).toEqual(expectedLibrary);
  });

  test('has parts that each import alone with their photos, drawings and folders', async () => {
    for (const partBytes of await exportParts(source, limitMembers(30))) {
      const { records } = await importIntoEmptyLibrary([partBytes]);

      const ownerIds = [...records.entry, ...records.note].map(({ id }) => id);
      const isOwned = ({ ownerId }) => ownerIds.includes(ownerId);
      expect(records.photo).toEqual(expectedLibrary.records.photo.filter(isOwned));
      expect(records.drawing).toEqual(expectedLibrary.records.drawing.filter(isOwned));
      expect(expectedLibrary.records.note).toEqual(expect.arrayContaining(records.note));
    }
  });
});

describe('a library after any sequence of edits', () => {
  const getDate = (index) => `2026-11-1${index % 3}`;

  async function pickRecord(database, type, index, condition = 'TRUE') {
    const sql = `deletedAt IS NULL AND ${condition} ORDER BY rowid`;
    const records = await findRecords(database, type, sql);
    return records[index % records.length];
  }

  async function pickOwner(database, index) {
    const note = index % 2 === 0 && (await pickRecord(database, 'note', index / 2));
    return note ? { type: 'note', id: note.id } : { type: 'entry', date: getDate(index) };
  }

  const EDITS = {
    writeEntry: ({ database }, index) => saveEntryText(database, getDate(index), `日記${index}`),
    addFolder: ({ database }) => createFolder(database, { name: '旅行' }),
    addPhoto: async (services, index) =>
      addTestPhoto(services, await pickOwner(services.database, index)),
    addDrawing: async ({ database }, index) =>
      saveDrawing(database, await pickOwner(database, index), TEST_DRAWING),
    async addNoteWithPastedPhoto({ database }, index) {
      const folder = await pickRecord(database, 'folder', index);
      const photo = await pickRecord(database, 'photo', index, "ownerType = 'note'");
      const bodyHtml = `<p>メモ</p>${photo ? formatPhotoTag(photo.id) : ''}`;
      await createNote(database, { folderId: folder?.id, bodyHtml });
    },
    async trashItem({ database }, index) {
      const type = ['entry', 'note', 'photo', 'folder', 'note'][index % 5];
      const record = await pickRecord(database, type, index);
      if (record) await trashRecord(database, type, record.id);
    },
    async restoreItem({ database }, index) {
      const item = (await listTrashItems(database))[index % 4];
      if (item) await restoreRecord(database, item.type, item.id);
    },
  };
  const editSequences = fc.array(fc.tuple(fc.constantFrom(...Object.keys(EDITS)), fc.nat(59)), {
    minLength: 20,
    maxLength: 60,
  });

  test('imports equal from any number of parts, in either order', async () => {
    const property = fc.asyncProperty(
      editSequences,
      fc.constantFrom(1, 4, 1000),
      fc.boolean(),
      async (edits, memberCount, isReversed) => {
        const source = await createStorageServices();
        for (const [name, index] of edits) await EDITS[name](source, index);
        const parts = await exportParts(source, limitMembers(memberCount));

        const library = await importIntoEmptyLibrary(isReversed ? parts.reverse() : parts);

        expect(library).toEqual(await dumpLibrary(source));
      },
    );
    await fc.assert(property, { seed: 7, numRuns: 40 });
  });
});
