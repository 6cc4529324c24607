// Random edits of a library, and the invariants that hold after any sequence of them.
import { createTestDrawing } from './records';
import { addTestPhoto } from './storageServices';
import { getDrawing, saveDrawing } from '../../src/shared/database/drawings';
import { getEntry, moveEntry, saveEntryText } from '../../src/shared/database/entries';
import { createFolder } from '../../src/shared/database/folders';
import { createNote, moveNote, saveNote } from '../../src/shared/database/notes';
import { setPhotoKeywords } from '../../src/shared/database/photos';
import { findRecords } from '../../src/shared/database/records';
import { SEARCH_INDEXES } from '../../src/shared/database/searchIndex';
import { purgeItems } from '../../src/shared/database/trash/purge';
import { restoreRecord } from '../../src/shared/database/trash/restoreRecord';
import { getTrashedContent } from '../../src/shared/database/trash/trashContent';
import { listTrashItems } from '../../src/shared/database/trash/trashItems';
import { trashRecord } from '../../src/shared/database/trash/trashRecord';
import { formatPhotoTag, parseNoteHtml } from '../../src/shared/lib/noteHtml';
import { getPhotoPath, getThumbnailPath } from '../../src/shared/lib/photoPaths';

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

export const OPERATIONS = {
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

export async function readLibrary(database) {
  const library = {};
  for (const type of TYPES) library[type] = await findRecords(database, type, 'TRUE');
  return library;
}

export function selectLive(records) {
  return records.filter((record) => !record.deletedAt);
}

function getIds(records) {
  return records.map((record) => record.id).sort();
}

export function expectConsistentRecords({ entry, note, folder, photo, drawing }) {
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

export async function expectConsistentLibrary({ database, fileStorage, expectedMarkers }) {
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
