import { keepPreviousData } from '@tanstack/react-query';

import { loadNextPage, useLocalInfiniteQuery } from '../../../shared/hooks/useLocalQuery';
import { loadSearchPage, RESULT_TYPES } from '../lib/searchPage';

const searchKeys = {
  group: (type, terms) => ['search', type, terms],
};

// Results are cached by their terms, so a slow earlier query cannot replace a later one's.
function useResultPages(type, terms) {
  return useLocalInfiniteQuery({
    queryKey: searchKeys.group(type, terms),
    recordTypes: [type],
    queryFn: (database, { pageParam }) => loadSearchPage(database, type, terms, pageParam),
    initialPageParam: 0,
    getNextPageParam: (page) => page.nextOffset,
    placeholderData: keepPreviousData,
    gcTime: 0,
  });
}

function buildGroup(query, index) {
  const { data, hasNextPage } = query;
  const [{ terms, totalCount }] = data.pages;
  const records = data.pages.flatMap((page) => page.records);
  return {
    type: RESULT_TYPES[index],
    terms,
    totalCount,
    records,
    hasNextPage,
    loadMoreRecords: () => loadNextPage(query),
  };
}

/** Returns a query result whose `data` is the groups that have matches. */
export function useSearchGroups(terms) {
  const queries = [
    useResultPages('entry', terms),
    useResultPages('note', terms),
    useResultPages('photo', terms),
  ];
  const error = queries.find((query) => query.isError)?.error;
  const isLoaded = queries.every((query) => query.data);
  return {
    data: isLoaded ? queries.map(buildGroup).filter((group) => group.totalCount > 0) : undefined,
    isError: Boolean(error),
    error,
    refetch: () => queries.forEach((query) => query.refetch()),
  };
}
