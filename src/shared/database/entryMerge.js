import { getDrawingByOwnerId, saveDrawing } from './drawings';
import { findOwnerRecord } from './owners';
import { attachPhoto } from './photos';
import { saveRecord } from './records';
import { getTimestamp } from '../lib/dates';
import { assertWithinLimit, countCharacters, MAX_TEXT_LENGTH } from '../lib/limits';

function roundCoordinate(value) {
  return Math.round(value * 10) / 10;
}

function stackDrawings(upperDrawing, lowerDrawing) {
  const scale = upperDrawing.width / lowerDrawing.width;
  const lowerStrokes = lowerDrawing.strokes.map((stroke) => ({
    ...stroke,
    points: stroke.points.map(([x, y, time]) => [
      roundCoordinate(x * scale),
      roundCoordinate(y * scale + upperDrawing.height),
      time,
    ]),
  }));
  return {
    strokes: [...upperDrawing.strokes, ...lowerStrokes],
    width: upperDrawing.width,
    height: upperDrawing.height + Math.ceil(lowerDrawing.height * scale),
  };
}

/**
 * Appends content to the live entry of `date`: `text` after a blank line, `photos` (records) after
 * its photos, even past the photo limit, and `drawing` below its drawing. Throws, and changes
 * nothing, if the result would pass the text or drawing limit. The entry keeps `mergedIds`, the
 * ids of the entries that the content came from, so that an import does not add them again.
 */
export function appendToEntry(database, date, { text, photos, drawing, mergedIds = [] }) {
  const owner = { type: 'entry', date };
  return database.runTransaction(async (transaction) => {
    const entry = await findOwnerRecord(transaction, owner);
    const mergedText = [entry.text, text].filter((part) => part.trim() !== '').join('\n\n');
    assertWithinLimit('merged_text_too_long', countCharacters(mergedText), MAX_TEXT_LENGTH);
    await saveRecord(transaction, 'entry', {
      ...entry,
      text: mergedText,
      mergedIds: [...entry.mergedIds, ...mergedIds],
      updatedAt: getTimestamp(),
    });
    for (const photo of photos) await attachPhoto(transaction, owner, photo);
    if (drawing) {
      const upperDrawing = await getDrawingByOwnerId(transaction, entry.id);
      const mergedDrawing = upperDrawing ? stackDrawings(upperDrawing, drawing) : drawing;
      await saveDrawing(transaction, owner, mergedDrawing);
    }
  });
}
