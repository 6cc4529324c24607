import { decodeRow, RECORD_TYPES } from './recordTypes';
import { SEARCH_INDEXES, tokenizeText } from './searchIndex';

// Tokens are base-36 numbers, so no character of a term is read as FTS5 syntax.
function buildMatchExpression(terms) {
  return terms.map((term) => `"${tokenizeText(term)}"`).join(' AND ');
}

/**
 * Returns one page of the live `records` of `type` that contain all of the normalised `terms`,
 * newest first, and the `totalCount` of such records (0 for an empty page).
 */
export async function findMatches(database, type, terms, { offset, limit }) {
  const indexTable = SEARCH_INDEXES[type].table;
  // Phrase matching is the costly step, so the count and the page share one evaluation of it.
  // A bare parameter as LIMIT would make SQLite compile the statement again once it is bound.
  const rows = await database.getAll(
    `WITH matches AS MATERIALIZED (
       SELECT rowid AS documentId FROM ${indexTable} WHERE ${indexTable} MATCH ?
     ), page AS (
       SELECT * FROM matches CROSS JOIN searchDocuments USING (documentId)
       ORDER BY sortKey DESC, documentId DESC LIMIT (? + 0) OFFSET ?
     )
     SELECT records.*, (SELECT count(*) FROM matches) AS totalCount
     FROM page CROSS JOIN ${RECORD_TYPES[type].table} AS records ON id = recordId
     ORDER BY sortKey DESC, documentId DESC`,
    [buildMatchExpression(terms), limit, offset],
  );
  return {
    records: rows.map(({ totalCount, ...row }) => decodeRow(row)),
    totalCount: rows[0]?.totalCount ?? 0,
  };
}
