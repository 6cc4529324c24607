import { findOwnerRecord, getDrawingId, prepareOwnerRecord, saveUnlessEmpty } from './owners';
import { findRecords, saveRecord } from './records';
import { getTimestamp } from '../lib/dates';
import { UserFacingError } from '../lib/errors';
import { assertWithinLimit, countCharacters, MAX_TEXT_LENGTH } from '../lib/limits';

/** Returns the live entry of `date`, or null. */
export async function getEntry(database, date) {
  const entry = await findOwnerRecord(database, { type: 'entry', date });
  return entry && { ...entry, drawingId: await getDrawingId(database, entry.id) };
}

/** Returns the saved entry, or null if the date now has no content. */
export function saveEntryText(database, date, text) {
  return database.runTransaction(async (transaction) => {
    assertWithinLimit('text_too_long', countCharacters(text), MAX_TEXT_LENGTH);
    const entry = await prepareOwnerRecord(transaction, { type: 'entry', date });
    return saveUnlessEmpty(transaction, 'entry', { ...entry, text });
  });
}

export function moveEntry(database, sourceDate, targetDate) {
  return database.runTransaction(async (transaction) => {
    if (await getEntry(transaction, targetDate)) {
      throw new UserFacingError('date_has_entry', `targetDate=${targetDate} has a live entry`);
    }
    const entry = await getEntry(transaction, sourceDate);
    if (!entry) return;
    for (const photo of await findRecords(transaction, 'photo', 'ownerId = ?', [entry.id])) {
      await saveRecord(transaction, 'photo', { ...photo, takenDate: targetDate });
    }
    await saveRecord(transaction, 'entry', {
      ...entry,
      date: targetDate,
      updatedAt: getTimestamp(),
    });
  });
}
