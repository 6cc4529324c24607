import { getDrawing } from '../../../shared/database/drawings';
import { saveEntryText } from '../../../shared/database/entries';
import { getEntryVersion } from '../../../shared/database/entryVersion';
import { createSerialQueue } from '../../../shared/lib/serialQueue';

/** Returns the part of `storedText` that an editor which last saw `knownText` does not have. */
function getExternalText(storedText, knownText) {
  if (!storedText.startsWith(knownText)) return storedText;
  return storedText.slice(knownText.length).replace(/^\n\n/, '');
}

/**
 * Loads the entry of `date` for one editor. An Undo or an import can change the entry while the
 * editor is open, so the session tracks which stored content the editor has.
 */
export async function openEntrySession(database, date) {
  const enqueueTask = createSerialQueue();
  // The version is read first, so a change between the two reads makes the session stale.
  const initialVersion = await getEntryVersion(database, date);
  const initialDrawing = await getDrawing(database, { type: 'entry', date });
  let { text: knownText, drawingVersion: knownDrawingVersion } = initialVersion;

  /** Resolves to the editor's part of the stored text. */
  async function writeText(transaction, text) {
    const { text: storedText } = await getEntryVersion(transaction, date);
    const externalText = getExternalText(storedText, knownText);
    if (externalText === '') {
      await saveEntryText(transaction, date, text);
      // The stored value can differ from `text`: a blank entry is deleted and NUL is dropped.
      return (await getEntryVersion(transaction, date)).text;
    }
    const ownText = text.trim() === '' ? '' : text;
    await saveEntryText(transaction, date, [ownText, externalText].filter(Boolean).join('\n\n'));
    return ownText;
  }

  return {
    id: database.createId(),
    isNewEntry: !initialVersion.hasEntry,
    initialText: initialVersion.text,
    initialDrawing,

    /** Saves the editor's `text`, followed by any stored text that the editor has not loaded. */
    saveText: (text) =>
      enqueueTask(async () => {
        knownText = await database.runTransaction((transaction) => writeText(transaction, text));
      }),

    /** Runs the editor's own `saveDrawing`, whose commit must not make the session stale. */
    runDrawingSave: (saveDrawing) =>
      enqueueTask(async () => {
        await saveDrawing();
        knownDrawingVersion = (await getEntryVersion(database, date)).drawingVersion;
      }),

    /** Resolves to whether something other than the editor has changed the text or the drawing. */
    isStale: () =>
      enqueueTask(async () => {
        const { text, drawingVersion } = await getEntryVersion(database, date);
        return text !== knownText || drawingVersion !== knownDrawingVersion;
      }),
  };
}
