import { isGroupWithinLimits } from './recordLimits';
import { getDrawingByOwnerId } from '../../../../shared/database/drawings';
import { MAX_DRAWING_HEIGHT } from '../../../../shared/lib/limits';

function removeParagraphs(text, paragraphs) {
  return `\n\n${text}\n\n`.replace(`\n\n${paragraphs}\n\n`, '\n\n').slice(2, -2);
}

/** A merge moves a stroke down, so the key leaves out its y coordinates. */
function getStrokeKey({ color, width, points }) {
  return JSON.stringify([color, width, points.map(([x, , time]) => [x, time])]);
}

/** Returns `drawing` without `removedStrokes`, or null if no stroke remains. */
export function removeStrokes(drawing, removedStrokes) {
  const removedKeys = new Set(removedStrokes.map(getStrokeKey));
  const strokes = drawing.strokes.filter((stroke) => !removedKeys.delete(getStrokeKey(stroke)));
  return strokes.length > 0 ? { ...drawing, strokes } : null;
}

function canStackDrawings(upperDrawing, lowerDrawing) {
  if (!upperDrawing || !lowerDrawing) return true;
  const lowerHeight = Math.ceil(lowerDrawing.height * (upperDrawing.width / lowerDrawing.width));
  return upperDrawing.height + lowerHeight <= MAX_DRAWING_HEIGHT;
}

/**
 * Returns the `text`, `drawing` and `mergedIds` that an entry's RecordGroup appends to
 * `storedEntry`, or null if the result would pass a limit.
 */
export async function selectMergeContent(
  database,
  storedEntry,
  { record, drawing, canRepeatText },
) {
  const storedDrawing = await getDrawingByOwnerId(database, storedEntry.id);
  const storedStrokes = storedDrawing?.strokes ?? [];
  const content = {
    // Cutting all of an entry's text and pasting it back gives the same text a new id.
    text: !canRepeatText && storedEntry.text.includes(record.text) ? '' : record.text,
    drawing,
    mergedIds: [record.id, ...record.mergedIds].filter((id) => id !== storedEntry.id),
  };
  // When two phones exchange archives, the entry comes back with this phone's content inside it.
  if (record.mergedIds.includes(storedEntry.id)) {
    if (storedEntry.text) content.text = removeParagraphs(record.text, storedEntry.text);
    if (drawing) content.drawing = removeStrokes(drawing, storedStrokes);
  }

  const text = [storedEntry.text, content.text].filter(Boolean).join('\n\n');
  const strokes = [...storedStrokes, ...(content.drawing?.strokes ?? [])];
  const mergedGroup = { type: 'entry', record: { text }, photos: [], drawing: { strokes } };
  const canMerge =
    isGroupWithinLimits(mergedGroup) && canStackDrawings(storedDrawing, content.drawing);
  return canMerge ? content : null;
}
