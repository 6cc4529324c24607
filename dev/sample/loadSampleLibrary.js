import { createSampleDrawing } from './drawings';
import { drawLandscape } from './pictures';
import { createRandom } from './random';
import {
  DESTINATIONS,
  FOLDERS,
  KEYWORDS,
  NOTES,
  OPENING_SENTENCES,
  REMINDER_TITLES,
  SENTENCES,
  SOUVENIRS,
} from './texts';
import { importPhotoFile } from '../../src/features/photos/lib/photoFiles';
import { countLiveRecords } from '../../src/shared/database/recordCounts';
import { saveRecord } from '../../src/shared/database/records';
import { addDays, getToday } from '../../src/shared/lib/dates';
import { formatPhotoTag } from '../../src/shared/lib/noteHtml';
import { getPhotoPath, getThumbnailPath } from '../../src/shared/lib/photoPaths';

// 3,650 days give 3,650 entries and about 1,000 notes, 5,000 photos and 500 drawings.
const NOTES_PER_DAY = 1000 / 3650;
const DRAWINGS_PER_ENTRY = 500 / 3650;
const TRIPS_PER_ENTRY = 0.03;
const ENTRY_PHOTO_COUNTS = [0, 0, 0, 0, 1, 1, 2, 2, 3, 4];
const PICTURE_COUNT = 6;

async function encodePictures(services, random) {
  const { fileStorage } = services;
  const pictures = [];
  for (let index = 0; index < PICTURE_COUNT; index += 1) {
    const bitmapPath = `temporary/sample-${index}.bmp`;
    await fileStorage.writeBytes(bitmapPath, drawLandscape(random, index));
    const { id, width, height } = await importPhotoFile(services, fileStorage.getUri(bitmapPath));
    const paths = [getPhotoPath(id), getThumbnailPath(id)];
    const [bytes, thumbnailBytes] = await Promise.all(
      paths.map((path) => fileStorage.readBytes(path)),
    );
    pictures.push({ width, height, bytes, thumbnailBytes });
    for (const path of [bitmapPath, ...paths]) await fileStorage.deleteFile(path);
  }
  return pictures;
}

async function addPhoto({ services, transaction, random, pictures }, fields) {
  const id = random.createId();
  const picture = random.pickElement(pictures);
  // Decoders ignore bytes after the end-of-image marker, so the id gives each file its own hash.
  const bytes = new Uint8Array(picture.bytes.length + id.length);
  bytes.set(picture.bytes);
  bytes.set(new TextEncoder().encode(id), picture.bytes.length);
  await Promise.all([
    services.fileStorage.writeBytes(getPhotoPath(id), bytes),
    services.fileStorage.writeBytes(getThumbnailPath(id), picture.thumbnailBytes),
  ]);
  return saveRecord(transaction, 'photo', {
    id,
    width: picture.width,
    height: picture.height,
    byteCount: bytes.length,
    remoteKey: await services.computeSha256(bytes),
    keywords: random.nextInteger(2) ? [random.pickElement(KEYWORDS)] : [],
    deletedAt: null,
    ...fields,
  });
}

function buildTimestamps(date) {
  const timestamp = new Date(Math.min(Date.now(), new Date(`${date}T08:12`))).toISOString();
  return { createdAt: timestamp, updatedAt: timestamp, deletedAt: null };
}

async function addEntry(context, date, textLength) {
  const { transaction, random } = context;
  let text = `${random.pickElement(OPENING_SENTENCES)}\n`;
  if (random.nextFraction() < TRIPS_PER_ENTRY) {
    text += `${random.pickElement(DESTINATIONS)}のお土産に${random.pickElement(SOUVENIRS)}をもらった。`;
  }
  while (text.length < textLength) text += random.pickElement(SENTENCES);
  const entry = { id: random.createId(), date, text, ...buildTimestamps(date) };
  await saveRecord(transaction, 'entry', entry);

  const owner = { ownerType: 'entry', ownerId: entry.id };
  const photoCount = random.pickElement(ENTRY_PHOTO_COUNTS);
  for (let order = 0; order < photoCount; order += 1) {
    await addPhoto(context, { ...owner, takenDate: date, order });
  }
  if (random.nextFraction() < DRAWINGS_PER_ENTRY) {
    const drawing = { ...createSampleDrawing(random), ...owner, updatedAt: entry.updatedAt };
    await saveRecord(transaction, 'drawing', { ...drawing, id: random.createId() });
  }
}

async function addNote(context, date, { title, text, tasks, hasPhoto }, folderId) {
  const id = context.random.createId();
  let bodyHtml = `<p>${text}</p>`;
  if (hasPhoto) {
    const photo = await addPhoto(context, {
      ownerType: 'note',
      ownerId: id,
      takenDate: date,
      order: 0,
    });
    bodyHtml += formatPhotoTag(photo.id);
  }
  if (tasks.length > 0) {
    const items = tasks.map(
      (task, index) => `<li data-type="taskItem" data-checked="${index === 0}"><p>${task}</p></li>`,
    );
    bodyHtml += `<ul data-type="taskList">${items.join('')}</ul>`;
  }
  await saveRecord(context.transaction, 'note', {
    id,
    folderId,
    title,
    bodyHtml,
    ...buildTimestamps(date),
  });
}

async function addNotesAndFolders(context, lastDate, dayCount) {
  const { transaction, random } = context;
  const folderIds = [null];
  for (const [sortIndex, fields] of FOLDERS.entries()) {
    const folder = { id: random.createId(), ...fields, sortIndex, deletedAt: null };
    await saveRecord(transaction, 'folder', folder);
    folderIds.push(folder.id);
  }
  for (let index = 0; index < Math.round(dayCount * NOTES_PER_DAY); index += 1) {
    const date = addDays(lastDate, -Math.floor(index / NOTES_PER_DAY));
    const folderId = index < NOTES.length ? null : random.pickElement(folderIds);
    await addNote(context, date, NOTES[index % NOTES.length], folderId);
  }
}

async function addReminders({ transaction, random }, lastDate) {
  for (const [index, title] of REMINDER_TITLES.entries()) {
    await saveRecord(transaction, 'reminder', {
      id: random.createId(),
      date: addDays(lastDate, 1 + index * 4),
      time: '18:00',
      title,
      snoozeMinutes: 10,
      state: 'scheduled',
    });
  }
}

/**
 * Fills an empty library with `dayCount` days that end on `lastDate`. `entryProbability` is the
 * fraction of days that get an entry. The same options give the same library.
 */
export async function loadSampleLibrary(services, options) {
  const {
    dayCount = 30,
    seed = 1,
    lastDate = getToday(),
    entryProbability = 0.6,
    textLength = 70,
  } = options ?? {};
  const counts = await countLiveRecords(services.database);
  if (counts.entries + counts.notes + counts.folders > 0) {
    throw new Error(`The sample loads only into an empty library: ${JSON.stringify(counts)}`);
  }
  const random = createRandom(seed);
  const pictures = await encodePictures(services, random);
  await services.database.runTransaction(async (transaction) => {
    const context = { services, transaction, random, pictures };
    for (let dayOffset = 1 - dayCount; dayOffset <= 0; dayOffset += 1) {
      if (random.nextFraction() < entryProbability) {
        await addEntry(context, addDays(lastDate, dayOffset), textLength);
      }
    }
    await addNotesAndFolders(context, lastDate, dayCount);
    await addReminders(context, lastDate);
  });
}
