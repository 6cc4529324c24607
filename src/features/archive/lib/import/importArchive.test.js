import { unzipSync } from 'fflate';

import { dumpLibrary } from '../../../../../dev/lib/dumpLibrary';
import {
  buildZip,
  exportParts,
  importZip,
  previewZip,
  TEST_DRAWING,
} from '../../../../../dev/testing/archives';
import { addTestReminder } from '../../../../../dev/testing/reminders';
import { addTestPhoto, createStorageServices } from '../../../../../dev/testing/storageServices';
import { getDrawing, saveDrawing } from '../../../../shared/database/drawings';
import { getEntry, moveEntry, saveEntryText } from '../../../../shared/database/entries';
import { createFolder } from '../../../../shared/database/folders';
import { createNote, getNote } from '../../../../shared/database/notes';
import { listPhotos, setPhotoKeywords } from '../../../../shared/database/photos';
import { findRecords, getRecord, saveRecord } from '../../../../shared/database/records';
import { deserializeRecord, serializeRecord } from '../../../../shared/database/serializer';
import { restoreRecord } from '../../../../shared/database/trash/restoreRecord';
import { trashRecord } from '../../../../shared/database/trash/trashRecord';
import { DEFAULT_SETTINGS } from '../../../../shared/stores/settingsSchema';

const DATE = '2026-11-17';
const OWNER = { type: 'entry', date: DATE };

let source;
let target;
let sourceEntry;
let sourcePhoto;

beforeEach(async () => {
  source = await createStorageServices();
  target = await createStorageServices();
  sourcePhoto = await addTestPhoto(source, OWNER);
  await saveDrawing(source.database, OWNER, TEST_DRAWING);
  sourceEntry = await saveEntryText(source.database, DATE, 'From the archive');
});

async function exportSource() {
  return (await exportParts(source))[0];
}

async function importSource() {
  return importZip(target, await exportSource());
}

async function importSourceExpectingNoChange() {
  const library = await dumpLibrary(target);
  const summary = await importSource();
  expect(await dumpLibrary(target)).toEqual(library);
  return summary;
}

describe('on a date that has an entry', () => {
  beforeEach(() => saveEntryText(target.database, DATE, 'Written here'));

  test('previews the merge and changes nothing', async () => {
    const library = await dumpLibrary(target);

    expect(await previewZip(target, await exportSource())).toMatchObject({
      format: 'koyomi',
      partNumber: null,
      counts: { entries: 1, notes: 0, photos: 1, folders: 0 },
      mergedDayCount: 1,
      firstDate: DATE,
    });
    expect(await dumpLibrary(target)).toEqual(library);
  });

  test('appends the text, the photos and the drawing', async () => {
    const targetPhoto = await addTestPhoto(target, OWNER);
    await saveDrawing(target.database, OWNER, TEST_DRAWING);

    await importSource();

    expect((await getEntry(target.database, DATE)).text).toBe('Written here\n\nFrom the archive');
    expect(await listPhotos(target.database, OWNER)).toMatchObject([
      { id: targetPhoto.id },
      { id: sourcePhoto.id },
    ]);
    expect((await getDrawing(target.database, OWNER)).strokes).toHaveLength(2);
  });

  test('adds nothing the second time', async () => {
    await importSource();

    expect(await importSourceExpectingNoChange()).toMatchObject({
      existingCount: 1,
      skippedItems: [],
    });
  });

  test('adds nothing after the merged entry was rewritten and moved', async () => {
    await importSource();
    await saveEntryText(target.database, DATE, 'Rewritten');
    await moveEntry(target.database, DATE, '2026-11-18');

    await importSourceExpectingNoChange();
  });

  test('adds nothing on a phone that restored the merged entry from backup items', async () => {
    await importSource();
    const { records } = await dumpLibrary(target);
    target = await createStorageServices({ fileStorage: target.fileStorage });
    for (const [type, typeRecords] of Object.entries(records)) {
      for (const record of typeRecords) {
        await saveRecord(target.database, type, deserializeRecord(serializeRecord(type, record)));
      }
    }

    await importSourceExpectingNoChange();
  });

  test('appends only the other phone’s content when the merged entry comes back', async () => {
    const strokes = [{ ...TEST_DRAWING.strokes[0], color: '#C42239' }];
    await saveDrawing(target.database, OWNER, { ...TEST_DRAWING, strokes });
    await importSource();

    await importZip(source, (await exportParts(target))[0]);

    expect((await getEntry(source.database, DATE)).text).toBe('From the archive\n\nWritten here');
    expect((await getDrawing(source.database, OWNER)).strokes).toMatchObject([
      { color: '#282422' },
      { color: '#C42239' },
    ]);
    expect(await listPhotos(source.database, OWNER)).toHaveLength(1);
  });

  test.each([
    ['text', () => saveEntryText(target.database, DATE, 'あ'.repeat(99_990))],
    [
      'drawing height',
      () => saveDrawing(target.database, OWNER, { ...TEST_DRAWING, height: 99_900 }),
    ],
    [
      'stroke',
      () =>
        saveDrawing(target.database, OWNER, {
          ...TEST_DRAWING,
          strokes: Array(30_000).fill(TEST_DRAWING.strokes[0]),
        }),
    ],
  ])('lists a merge that would pass the %s limit', async (_, fillEntry) => {
    await fillEntry();

    const summary = await importSourceExpectingNoChange();

    expect(summary.skippedItems).toEqual([{ reason: 'mergeTooLarge', date: DATE }]);
  });
});

describe('with a record that the library has', () => {
  beforeEach(() => importSource());

  test('lists nothing when this phone only added to the text', async () => {
    await saveEntryText(target.database, DATE, 'From the archive, and more');

    expect((await importSourceExpectingNoChange()).skippedItems).toEqual([]);
  });

  test.each([
    ['text', () => saveEntryText(source.database, DATE, 'Edited there')],
    [
      'drawing',
      () =>
        saveDrawing(source.database, OWNER, {
          ...TEST_DRAWING,
          strokes: [{ ...TEST_DRAWING.strokes[0], width: 9 }],
        }),
    ],
  ])('lists different %s in the archive, though this phone edited later', async (_, editSource) => {
    await editSource();
    await saveEntryText(target.database, DATE, 'From the archive, and more');

    const summary = await importSourceExpectingNoChange();

    expect(summary.skippedItems).toEqual([{ reason: 'differentVersion', date: DATE }]);
  });

  test('adds a drawing that it lacks', async () => {
    await saveDrawing(target.database, OWNER, { ...TEST_DRAWING, strokes: [] });

    await importSource();

    expect(await getDrawing(target.database, OWNER)).toMatchObject(TEST_DRAWING);
  });

  test('adds the keywords that its photo lacks', async () => {
    await setPhotoKeywords(source.database, sourcePhoto.id, ['zoo']);
    await setPhotoKeywords(target.database, sourcePhoto.id, ['park']);

    await importSource();

    expect(await listPhotos(target.database, OWNER)).toMatchObject([{ keywords: ['park', 'zoo'] }]);
  });

  test.each(['entry', 'photo'])('restores the %s from this phone’s trash', async (type) => {
    await trashRecord(target.database, type, { entry: sourceEntry, photo: sourcePhoto }[type].id);

    await importSource();

    expect(await listPhotos(target.database, OWNER)).toEqual([sourcePhoto]);
  });

  test('adds nothing after the trash merged it into another entry', async () => {
    await trashRecord(target.database, 'entry', sourceEntry.id);
    await saveEntryText(target.database, DATE, 'Second entry');
    await restoreRecord(target.database, 'entry', sourceEntry.id);

    await importSourceExpectingNoChange();
  });
});

test('does not append text that the date’s entry already has under another id', async () => {
  await saveEntryText(target.database, DATE, 'From the archive');

  await importSource();

  expect((await getEntry(target.database, DATE)).text).toBe('From the archive');
});

test('lists a reminder past the 10 of its date', async () => {
  await addTestReminder(source.database, { date: '2099-01-01' });
  for (let index = 0; index < 10; index += 1) {
    await addTestReminder(target.database, { date: '2099-01-01' });
  }

  const summary = await importSource();

  expect(summary.skippedItems).toEqual([{ reason: 'tooManyReminders', date: '2099-01-01' }]);
});

test('restores a new note’s folder from this phone’s trash', async () => {
  const folder = await createFolder(source.database, { name: 'Recipes' });
  await importSource();
  await trashRecord(target.database, 'folder', folder.id);
  const note = await createNote(source.database, { folderId: folder.id, title: 'Soup' });

  await importSource();

  expect(await getNote(target.database, note.id)).toMatchObject({
    folderId: folder.id,
    deletedAt: null,
  });
});

test('lists a trashed record whose 30 days have passed, and does not add it', async () => {
  const note = await createNote(source.database, { title: 'Old' });
  await saveRecord(source.database, 'note', { ...note, deletedAt: '2020-01-01T00:00:00.000Z' });

  const summary = await importSource();

  expect(summary.skippedItems).toEqual([{ reason: 'trashExpired', name: 'Old' }]);
  expect(await getNote(target.database, note.id)).toBeNull();
});

test('does not repeat a child that was also entered on this phone', async () => {
  for (const { database } of [source, target]) {
    await saveRecord(database, 'childProfile', {
      id: database.createId(),
      name: 'はな',
      birthDate: '2025-07-01',
    });
  }

  await importSource();

  expect(await findRecords(target.database, 'childProfile', 'TRUE')).toHaveLength(1);
});

describe('settings', () => {
  function saveTheme({ database }, theme) {
    return saveRecord(database, 'settings', {
      id: 'settings',
      preferences: { ...DEFAULT_SETTINGS, theme },
    });
  }

  test.each([
    ['apply to an untouched install', 'dark', '', 'forest'],
    ['keep a theme that was chosen here', 'sakura', '', 'sakura'],
    ['stay as they are in a library that has an entry', 'light', 'Written here', 'light'],
  ])('%s', async (_, localTheme, localText, expectedTheme) => {
    await saveTheme(source, 'forest');
    await saveTheme(target, localTheme);
    await saveEntryText(target.database, DATE, localText);

    await importSource();

    const { preferences } = await getRecord(target.database, 'settings', 'settings');
    expect(preferences.theme).toBe(expectedTheme);
  });
});

describe('a photo whose file was changed in the archive', () => {
  async function importWithPhotoFile(content) {
    const path = `photos/${sourcePhoto.id}.jpg`;
    const members = { ...unzipSync(await exportSource()), [path]: content };
    if (!content) delete members[path];
    return importZip(target, buildZip(members));
  }

  test.each([
    ['photoMissing', null],
    ['photoUnreadable', 'unreadable'],
  ])('is listed as %s, and its entry is imported', async (reason, content) => {
    expect(await importWithPhotoFile(content)).toMatchObject({
      counts: { entries: 1, photos: 0 },
      skippedItems: [{ reason, date: DATE }],
    });
  });

  test('is added by a later import that has the file', async () => {
    await importWithPhotoFile(null);

    await importSource();

    expect(await listPhotos(target.database, OWNER)).toEqual([sourcePhoto]);
  });

  test('gets the hash of the edited image', async () => {
    await importWithPhotoFile('edited image');

    const { records, photoHashes } = await dumpLibrary(target);
    expect(records.photo[0].remoteKey).toBe(photoHashes[sourcePhoto.id]);
  });
});
