import { useInfiniteQuery, useMutation, useQuery } from '@tanstack/react-query';

import { useServices } from './useServices';
import { showErrorToast } from '../stores/toastStore';

/**
 * Builds the options of a query on the local database. `queryFn` receives `(database, context)`.
 * The query refetches after each commit that changes one of `recordTypes`.
 */
function buildLocalQueryOptions(database, { recordTypes, queryFn, ...options }) {
  return {
    // The default network mode pauses a query while the phone is offline.
    networkMode: 'always',
    staleTime: Infinity,
    retry: false,
    meta: { recordTypes },
    queryFn: (context) => queryFn(database, context),
    ...options,
  };
}

export function useLocalQuery(options) {
  return useQuery(buildLocalQueryOptions(useServices().database, options));
}

export function useLocalInfiniteQuery(options) {
  return useInfiniteQuery(buildLocalQueryOptions(useServices().database, options));
}

/** Fetching a page would cancel a running refetch and leave the loaded pages stale, so it waits. */
export async function loadNextPage(query) {
  if (query.isRefetching) await query.refetch({ cancelRefetch: false });
  if (query.hasNextPage) await query.fetchNextPage({ cancelRefetch: false });
}

/** `mutationFn` receives `(database, variables)`. A failure shows a toast unless `onError` is set. */
export function useLocalMutation(mutationFn, options) {
  const { database } = useServices();
  return useMutation({
    networkMode: 'always',
    mutationFn: (variables) => mutationFn(database, variables),
    onError: showErrorToast,
    ...options,
  });
}
