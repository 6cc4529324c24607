import { parseNoteHtml } from '../lib/noteHtml';
import { normalizeSearchText } from '../lib/searchText';

// Fields are joined with a line break, which no search term contains.
export const SEARCH_INDEXES = {
  entry: { table: 'entrySearch', sortField: 'date', getText: (entry) => entry.text },
  note: {
    table: 'noteSearch',
    sortField: 'updatedAt',
    getText: (note) => `${note.title}\n${parseNoteHtml(note.bodyHtml).text}`,
  },
  photo: {
    table: 'photoSearch',
    sortField: 'takenDate',
    getText: (photo) => photo.keywords.join('\n'),
  },
};

/** Makes one token of each code point, so that an FTS5 phrase query is a substring match. */
export function tokenizeText(normalizedText) {
  return Array.from(normalizedText, (character) => character.codePointAt(0).toString(36)).join(' ');
}

export async function removeFromIndex(transaction, type, recordId) {
  const index = SEARCH_INDEXES[type];
  if (!index) return;
  const [row] = await transaction.getAll(
    'DELETE FROM searchDocuments WHERE recordId = ? RETURNING documentId',
    [recordId],
  );
  if (row) {
    await transaction.runStatement(`DELETE FROM ${index.table} WHERE rowid = ?`, [row.documentId]);
  }
}

/** Updates the record's index row. Only live records with text have one. */
export async function indexRecord(transaction, type, record) {
  const index = SEARCH_INDEXES[type];
  if (!index) return;
  await removeFromIndex(transaction, type, record.id);
  const text = record.deletedAt ? '' : index.getText(record).trim();
  if (!text) return;
  const { lastInsertRowId } = await transaction.runStatement(
    'INSERT INTO searchDocuments (recordId, sortKey) VALUES (?, ?)',
    [record.id, record[index.sortField]],
  );
  await transaction.runStatement(`INSERT INTO ${index.table} (rowid, tokens) VALUES (?, ?)`, [
    lastInsertRowId,
    tokenizeText(normalizeSearchText(text)),
  ]);
}
