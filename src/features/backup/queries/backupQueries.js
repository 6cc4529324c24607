import { useQuery } from '@tanstack/react-query';

import {
  countPendingChanges,
  listChanges,
  listRejectedChanges,
} from '../../../shared/database/outbox';
import { countLiveRecords } from '../../../shared/database/recordCounts';
import { RECORD_TYPES } from '../../../shared/database/recordTypes';
import { useLocalQuery } from '../../../shared/hooks/useLocalQuery';
import { showErrorToast } from '../../../shared/stores/toastStore';
import { useSessionState } from '../../account/hooks/useAccountSession';
import { useServerMutation } from '../../account/queries/useServerMutation';
import { useBackupController } from '../hooks/useBackupController';
import { getBackupState } from '../lib/backupState';

const MAX_LISTED_REJECTION_COUNT = 20;

const backupKeys = {
  state: ['backup', 'state'],
  overview: ['backup', 'overview'],
  snapshot: (accountId) => ['backup', 'snapshot', accountId],
};

export function useBackupState() {
  return useLocalQuery({
    queryKey: backupKeys.state,
    recordTypes: ['deviceState'],
    queryFn: getBackupState,
  });
}

export function useBackupOverview() {
  return useLocalQuery({
    queryKey: backupKeys.overview,
    recordTypes: ['deviceState', 'outbox', ...Object.keys(RECORD_TYPES)],
    // A cached result could say "backed up" after an edit.
    gcTime: 0,
    queryFn: async (database) => {
      const [state, pendingCount, photoChanges, rejectedChanges, recordCounts] = await Promise.all([
        getBackupState(database),
        countPendingChanges(database),
        listChanges(database, { filter: 'needsFileUpload', limit: 1 }),
        listRejectedChanges(database, MAX_LISTED_REJECTION_COUNT),
        countLiveRecords(database),
      ]);
      const hasPendingPhotoFiles = photoChanges.length > 0;
      return { state, pendingCount, hasPendingPhotoFiles, rejectedChanges, recordCounts };
    },
  });
}

/** Its data is null if the account has no backup. */
export function useSnapshot() {
  const { api, account } = useSessionState();
  return useQuery({
    queryKey: backupKeys.snapshot(account?.id),
    queryFn: () => api.getSnapshot(),
    enabled: Boolean(api),
    meta: { serverEvent: 'backup_updated' },
    networkMode: 'always',
    refetchOnReconnect: true,
    retry: false,
    gcTime: 0,
  });
}

/** Returns the mutation of the controller's `commandName`. A failure shows a toast. */
export function useBackupCommand(commandName, options) {
  return useServerMutation(useBackupController()[commandName], {
    onError: showErrorToast,
    ...options,
  });
}
