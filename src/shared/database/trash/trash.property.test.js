import fastCheck from 'fast-check';

import { createTestDrawing } from '../../../../dev/testing/records';
import { addTestPhoto, createStorageServices } from '../../../../dev/testing/storageServices';
import { formatPhotoTag, parseNoteHtml } from '../../lib/noteHtml';
import { getPhotoPath, getThumbnailPath } from '../../lib/photoPaths';
import { getDrawing, saveDrawing } from '../drawings';
import { getEntry, moveEntry, saveEntryText } from '../entries';
import { createFolder } from '../folders';
import { createNote, moveNote, saveNote } from '../notes';
import { setPhotoKeywords } from '../photos';
import { findRecords } from '../records';
import { SEARCH_INDEXES } from '../searchIndex';
import { emptyTrash, purgeItems } from './purge';
import { restoreRecord } from './restoreRecord';
import { getTrashedContent } from './trashContent';
import { listTrashItems } from './trashItems';
import { trashRecord } from './trashRecord';

const DATES = ['2026-11-03', '2026-11-04'];
const TYPES = ['entry', 'note', 'folder', 'photo', 'drawing'];

// Each piece of content carries a unique marker: in its text, as its keyword, or as its ink colour.
const MARKER_PATTERN = /#\d{6}/g;

function findMarkers(value) {
  return JSON.stringify(value).match(MARKER_PATTERN) ?? [];
}

function createMarker(model) {
  model.markerCount += 1;
  const marker = `#${String(model.markerCount).padStart(6, '0')}`;
  model.expectedMarkers.add(marker);
  return marker;
}

function selectElement(elements, selector) {
  return elements[selector % elements.length];
}

async function selectRecord({ database }, type, selector, condition = 'deletedAt IS NULL') {
  return selectElement(await findRecords(database, type, `${condition} ORDER BY rowid`), selector);
}

async function selectOwner(model, selector) {
  const note = selector % 3 === 0 && (await selectRecord(model, 'note', selector));
  return note
    ? { type: 'note', id: note.id }
    : { type: 'entry', date: selectElement(DATES, selector) };
}

/** Returns the markers that the item's trash preview shows, which a purge may delete. */
async function findPreviewMarkers(database, { type, id }) {
  const content = await getTrashedContent(database, type, id);
  const markers = findMarkers(content);
  for (const note of content.notes) {
    markers.push(...(await findPreviewMarkers(database, { type: 'note', id: note.id })));
  }
  return markers;
}

const OPERATIONS = {
  async writeEntry(model, selector) {
    const date = selectElement(DATES, selector);
    const entry = await getEntry(model.database, date);
    await saveEntryText(model.database, date, (entry?.text ?? '') + createMarker(model));
  },
  async changeEntryDate({ database }, selector) {
    const targetDate = selectElement(DATES, selector);
    if (await getEntry(database, targetDate)) return;
    await moveEntry(database, selectElement(DATES, selector + 1), targetDate);
  },
  addFolder: (model) => createFolder(model.database, { name: createMarker(model) }),
  async addNote(model, selector) {
    const folder = await selectRecord(model, 'folder', selector);
    await createNote(model.database, { folderId: folder?.id, title: createMarker(model) });
  },
  async changeNoteFolder(model, selector) {
    const note = await selectRecord(model, 'note', selector);
    const folder = await selectRecord(model, 'folder', selector, 'TRUE');
    if (note) await moveNote(model.database, note.id, folder?.id);
  },
  async addPhoto(model, selector) {
    const photo = await addTestPhoto(model, await selectOwner(model, selector));
    await setPhotoKeywords(model.database, photo.id, [createMarker(model)]);
  },
  async addStroke(model, selector) {
    const owner = await selectOwner(model, selector);
    const drawing = createTestDrawing({ color: createMarker(model) });
    drawing.strokes.push(...((await getDrawing(model.database, owner))?.strokes ?? []));
    await saveDrawing(model.database, owner, drawing);
  },
  async pastePhoto(model, selector) {
    const note = await selectRecord(model, 'note', selector);
    const photo = await selectRecord(model, 'photo', selector >> 3, "ownerType = 'note'");
    if (!note || !photo) return;
    await saveNote(model.database, {
      id: note.id,
      bodyHtml: note.bodyHtml + formatPhotoTag(photo.id),
    });
  },
  async clearNoteBody(model, selector) {
    const note = await selectRecord(model, 'note', selector);
    if (note) await saveNote(model.database, { id: note.id, bodyHtml: '' });
  },
  async trashItem(model, selector) {
    const type = selectElement(['entry', 'note', 'folder', 'photo'], selector);
    const record = await selectRecord(model, type, selector >> 2);
    if (record) await trashRecord(model.database, type, record.id);
  },
  async restoreItem({ database }, selector) {
    const item = selectElement(await listTrashItems(database), selector);
    if (item) await restoreRecord(database, item.type, item.id);
  },
  async purgeItem({ database, fileStorage, expectedMarkers }, selector) {
    const item = selectElement(await listTrashItems(database), selector);
    if (!item) return;
    for (const marker of await findPreviewMarkers(database, item)) expectedMarkers.delete(marker);
    await purgeItems(database, fileStorage, [item]);
  },
};

async function readLibrary(database) {
  const library = {};
  for (const type of TYPES) library[type] = await findRecords(database, type, 'TRUE');
  return library;
}

function selectLive(records) {
  return records.filter((record) => !record.deletedAt);
}

function getIds(records) {
  return records.map((record) => record.id).sort();
}

function expectConsistentRecords({ entry, note, folder, photo, drawing }) {
  const liveDates = selectLive(entry).map(({ date }) => date);
  expect(new Set(liveDates).size).toBe(liveDates.length);
  for (const { ownerId } of drawing) expect(getIds([...entry, ...note])).toContain(ownerId);
  for (const { id, ownerType, ownerId, takenDate } of selectLive(photo)) {
    const owner = selectLive([...entry, ...note]).find((record) => record.id === ownerId);
    expect(owner).toMatchObject(
      ownerType === 'entry' ? { date: takenDate } : { bodyHtml: expect.stringContaining(id) },
    );
  }
  for (const { folderId, bodyHtml } of selectLive(note)) {
    expect([null, ...getIds(selectLive(folder))]).toContain(folderId);
    expect(getIds(selectLive(photo))).toEqual(
      expect.arrayContaining(parseNoteHtml(bodyHtml).photoIds),
    );
  }
}

async function expectConsistentLibrary({ database, fileStorage, expectedMarkers }) {
  const library = await readLibrary(database);
  expectConsistentRecords(library);
  expect(findMarkers(library)).toEqual(expect.arrayContaining([...expectedMarkers]));

  const expectedPaths = library.photo.flatMap(({ id }) => [getPhotoPath(id), getThumbnailPath(id)]);
  expect([...fileStorage.files.keys()].sort()).toEqual(expectedPaths.sort());

  const indexedRecords = [];
  for (const [type, { table }] of Object.entries(SEARCH_INDEXES)) {
    const records = selectLive(library[type]).filter((record) => findMarkers(record).length > 0);
    expect(await database.getAll(`SELECT rowid FROM ${table}`)).toHaveLength(records.length);
    indexedRecords.push(...records);
  }
  expect(getIds(await database.getAll('SELECT recordId AS id FROM searchDocuments'))).toEqual(
    getIds(indexedRecords),
  );
}

function checkSequences(seed, checkFinalState) {
  const operationName = fastCheck.constantFrom(
    ...Object.keys(OPERATIONS),
    'trashItem',
    'trashItem',
    'addPhoto',
  );
  const steps = fastCheck.array(fastCheck.tuple(operationName, fastCheck.nat(1000)), {
    maxLength: 70,
    size: 'max',
  });
  const property = fastCheck.asyncProperty(steps, async (sequence) => {
    const model = {
      ...(await createStorageServices()),
      markerCount: 0,
      expectedMarkers: new Set(),
    };
    for (const [name, selector] of sequence) {
      await OPERATIONS[name](model, selector);
      await expectConsistentLibrary(model);
    }
    await checkFinalState(model);
    await expectConsistentLibrary(model);
  });
  return fastCheck.assert(property, { seed, numRuns: 100 });
}

// The clock stands still, which makes sequences reproducible and every deletion time collide.
beforeEach(() => {
  jest.useFakeTimers({ now: Date.UTC(2026, 10, 17) });
});

test('after any sequence, restoring the whole trash makes all unpurged content live', () =>
  checkSequences(20261117, async ({ database }) => {
    for (const { type, id } of await listTrashItems(database))
      await restoreRecord(database, type, id);

    const records = Object.values(await readLibrary(database)).flat();
    expect(selectLive(records)).toEqual(records);
  }));

test('after any sequence, emptying the trash leaves exactly the live records', () =>
  checkSequences(20261118, async ({ database, fileStorage, expectedMarkers }) => {
    const { entry, note, folder, photo } = await readLibrary(database);

    await emptyTrash(database, fileStorage);

    expectedMarkers.clear();
    expect(await readLibrary(database)).toMatchObject({
      entry: selectLive(entry),
      note: selectLive(note),
      folder: selectLive(folder),
      photo: selectLive(photo),
    });
  }));
