import { useEffect } from 'react';

import { useLocalQuery } from '../../../shared/hooks/useLocalQuery';
import { useServices } from '../../../shared/hooks/useServices';
import { showErrorToast } from '../../../shared/stores/toastStore';
import { openEntrySession } from '../lib/entrySession';

const entryKeys = { session: (date) => ['entrySession', date] };

/**
 * Opens the editor session of `date`. After an external change to the entry, it saves the pending
 * edits of `autosave` and opens a new session.
 */
export function useEntrySession(date, autosave) {
  const { database } = useServices();
  const query = useLocalQuery({
    queryKey: entryKeys.session(date),
    queryFn: () => openEntrySession(database, date),
    gcTime: 0,
    structuralSharing: false,
  });
  const { data: session, refetch } = query;

  useEffect(() => {
    if (!session) return undefined;

    async function reopenIfStale() {
      if ((await session.isStale()) && (await autosave.flushSaves())) await refetch();
    }

    reopenIfStale().catch(showErrorToast);
    return database.subscribe((changedTypes) => {
      if (changedTypes.has('entry')) reopenIfStale().catch(showErrorToast);
    });
  }, [autosave, database, refetch, session]);

  return query;
}
