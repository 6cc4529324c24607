import { removeStrokes } from './mergeContent';
import { getDrawingByOwnerId } from '../../../../shared/database/drawings';
import { getRecord } from '../../../../shared/database/records';
import { MAX_KEYWORD_COUNT } from '../../../../shared/lib/limits';

const COMPARED_FIELDS = {
  note: ['title'],
  folder: ['name'],
  reminder: ['date', 'time', 'title'],
  childProfile: ['name', 'birthDate'],
};

const removePhotoTags = (bodyHtml = '') => bodyHtml.replace(/<img [^>]*>/g, '');

function holdsContent(storedRecord, { type, record }) {
  if (type === 'entry') {
    return record.text.split('\n\n').every((paragraph) => storedRecord.text.includes(paragraph));
  }
  return (
    removePhotoTags(record.bodyHtml) === removePhotoTags(storedRecord.bodyHtml) &&
    (COMPARED_FIELDS[type] ?? []).every((field) => record[field] === storedRecord[field])
  );
}

/** Returns the `missingDrawing` of `storedRecord`, and whether it lacks other content of `group`. */
export async function compareWithStored(database, storedRecord, group) {
  const { drawing } = group;
  const storedDrawing = drawing && (await getDrawingByOwnerId(database, storedRecord.id));
  const lacksStrokes = Boolean(storedDrawing && removeStrokes(drawing, storedDrawing.strokes));
  return {
    missingDrawing: storedDrawing ? null : drawing,
    isDifferent: lacksStrokes || !holdsContent(storedRecord, group),
  };
}

/** Sorts an archive's photos into new `photos`, `trashedPhotoIds` to restore and `keywordUpdates`. */
export async function selectPhotoChanges(database, photos) {
  const changes = { photos: [], trashedPhotoIds: [], keywordUpdates: [], skipReasons: [] };
  for (const photo of photos) {
    const storedPhoto = await getRecord(database, 'photo', photo.id);
    if (!storedPhoto) {
      if (photo.skipReason) changes.skipReasons.push(photo.skipReason);
      else changes.photos.push(photo);
    } else if (!photo.deletedAt) {
      if (storedPhoto.deletedAt) changes.trashedPhotoIds.push(photo.id);
      const keywords = [...new Set([...storedPhoto.keywords, ...photo.keywords])];
      if (keywords.length > MAX_KEYWORD_COUNT) changes.skipReasons.push('tooLarge');
      else if (keywords.length > storedPhoto.keywords.length) {
        changes.keywordUpdates.push({ id: photo.id, keywords });
      }
    }
  }
  return changes;
}
