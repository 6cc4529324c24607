import { findMatches } from '../../../shared/database/search';

export const RESULT_TYPES = ['entry', 'note', 'photo'];
export const MAX_QUERY_LENGTH = 200;

// The first page is short, so that all three groups are near the top.
export const FIRST_PAGE_SIZE = 6;
const NEXT_PAGE_SIZE = 30;

/** Returns the page of `type` matches that starts at `offset`, with the count of all matches. */
export async function loadSearchPage(database, type, terms, offset) {
  const limit = offset === 0 ? FIRST_PAGE_SIZE : NEXT_PAGE_SIZE;
  const { records, totalCount } = await findMatches(database, type, terms, { offset, limit });
  return {
    terms,
    records,
    totalCount,
    nextOffset: offset + limit < totalCount ? offset + limit : null,
  };
}
