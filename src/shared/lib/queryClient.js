import { focusManager, onlineManager, QueryClient } from '@tanstack/react-query';
import { AppState } from 'react-native';

export function createQueryClient() {
  return new QueryClient({ defaultOptions: { mutations: { gcTime: 0 } } });
}

async function refetchChangedQueries(queryClient, changedTypes) {
  const filters = {
    predicate: (query) => query.meta?.recordTypes?.some((type) => changedTypes.has(type)),
  };
  // Invalidation alone would reuse a first fetch that started before the commit.
  await queryClient.cancelQueries(filters);
  await queryClient.invalidateQueries(filters);
}

/** Feeds commits, connectivity and app focus to `queryClient`. Returns the disconnect function. */
export function connectQueryClient(queryClient, { database, network }) {
  const unsubscribeFromDatabase = database.subscribe((changedTypes) =>
    refetchChangedQueries(queryClient, changedTypes),
  );
  const unsubscribeFromNetwork = network.onChange(({ isOnline }) =>
    onlineManager.setOnline(isOnline),
  );
  const appStateSubscription = AppState.addEventListener('change', (state) =>
    focusManager.setFocused(state === 'active'),
  );
  return () => {
    unsubscribeFromDatabase();
    unsubscribeFromNetwork();
    appStateSubscription.remove();
  };
}
