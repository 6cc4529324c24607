import { findRecords } from './records';
import { SEARCH_INDEXES, tokenizeText } from './searchIndex';

// Tokens are base-36 numbers, so no character of a term is read as FTS5 syntax.
function buildMatchExpression(terms) {
  return terms.map((term) => `"${tokenizeText(term)}"`).join(' AND ');
}

/** Counts the live records of `type` that contain all of the normalised `terms`. */
export async function countMatches(database, type, terms) {
  const { table } = SEARCH_INDEXES[type];
  const row = await database.getFirst(
    `SELECT count(*) AS matchCount FROM ${table} WHERE ${table} MATCH ?`,
    [buildMatchExpression(terms)],
  );
  return row.matchCount;
}

/** Returns one page of those records, newest first. */
export async function listMatches(database, type, terms, { offset, limit }) {
  const { table } = SEARCH_INDEXES[type];
  const rows = await database.getAll(
    `SELECT recordId FROM ${table} JOIN searchDocuments ON documentId = ${table}.rowid
     WHERE ${table} MATCH ? ORDER BY sortKey DESC, documentId DESC LIMIT ? OFFSET ?`,
    [buildMatchExpression(terms), limit, offset],
  );
  const ids = rows.map((row) => row.recordId);
  const records = await findRecords(database, type, 'id IN (SELECT value FROM json_each(?))', [
    JSON.stringify(ids),
  ]);
  return records.sort((first, second) => ids.indexOf(first.id) - ids.indexOf(second.id));
}
