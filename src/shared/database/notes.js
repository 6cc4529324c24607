import { saveNoteWithPhotos } from './notePhotos';
import { getLiveFolderId, prepareOwnerRecord } from './owners';
import { findRecords, getRecord, saveRecord } from './records';
import {
  assertWithinLimit,
  countCharacters,
  MAX_NOTE_HTML_LENGTH,
  MAX_NOTE_TITLE_LENGTH,
  MAX_TEXT_LENGTH,
} from '../lib/limits';
import { parseNoteHtml } from '../lib/noteHtml';

/** Returns the note, live or trashed, or null. */
export function getNote(database, id) {
  return getRecord(database, 'note', id);
}

/** Returns the folder's notes whose `deletedAt` equals the argument; null selects live ones. */
export function listFolderNotes(database, folderId, deletedAt = null) {
  return findRecords(database, 'note', 'folderId = ? AND deletedAt IS ? ORDER BY updatedAt DESC', [
    folderId,
    deletedAt,
  ]);
}

/**
 * Saves `title`, `bodyHtml` or both. A note with no record yet is created in `folderId`.
 * Returns the saved note, or null if it is empty.
 */
export function saveNote(database, { id, folderId, title, bodyHtml }) {
  return database.runTransaction(async (transaction) => {
    const storedNote = await prepareOwnerRecord(transaction, { type: 'note', id, folderId });
    const body = parseNoteHtml(bodyHtml ?? storedNote.bodyHtml);
    const note = { ...storedNote, title: title ?? storedNote.title, bodyHtml: body.html };
    assertWithinLimit('title_too_long', countCharacters(note.title), MAX_NOTE_TITLE_LENGTH);
    assertWithinLimit('text_too_long', countCharacters(body.text), MAX_TEXT_LENGTH);
    assertWithinLimit('note_too_large', body.html.length, MAX_NOTE_HTML_LENGTH);
    if (note.deletedAt) return saveRecord(transaction, 'note', note);
    return saveNoteWithPhotos(transaction, note);
  });
}

export function createNote(database, fields) {
  return saveNote(database, { ...fields, id: database.createId() });
}

/** Moves a note to a folder, or to Notes if `folderId` is null. */
export function moveNote(database, id, folderId) {
  return database.runTransaction(async (transaction) => {
    const note = await getNote(transaction, id);
    if (!note) return;
    const liveFolderId = await getLiveFolderId(transaction, folderId);
    await saveRecord(transaction, 'note', { ...note, folderId: liveFolderId });
  });
}
