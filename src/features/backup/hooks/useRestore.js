import { useFocusEffect, useNavigation, usePreventRemove } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useBackupController } from './useBackupController';
import { requestConfirmation } from '../../../shared/stores/dialogStore';
import { showToast } from '../../../shared/stores/toastStore';
import { useSessionState } from '../../account/hooks/useAccountSession';
import { useServerMutation } from '../../account/queries/useServerMutation';

const INITIAL_PROGRESS = { phase: 'records', completedCount: 0, totalCount: 0 };

/** Runs a restore with its confirmations, for as long as the calling screen is focused. */
export function useRestore() {
  const { t } = useTranslation('backup');
  const navigation = useNavigation();
  const controller = useBackupController();
  const { account } = useSessionState();
  const abortController = useRef(null);
  const [progress, setProgress] = useState(INITIAL_PROGRESS);

  function confirmRestore(backup, effects) {
    const { trashedCount, overwrittenCount, replacedCount, copiedCount, isAccountChanged } =
      effects;
    const sentences = [
      isAccountChanged && t('restore.confirmAccountChange', { email: account.email }),
      t('restore.confirmMessage'),
      backup.replacedAt && t('restore.confirmDisplacement'),
      trashedCount > 0 && t('restore.confirmTrashed', { count: trashedCount }),
      overwrittenCount > 0 && t('restore.confirmOverwritten', { count: overwrittenCount }),
      replacedCount > 0 && t('restore.confirmReplaced', { count: replacedCount }),
      copiedCount > 0 && t('restore.confirmCopied', { count: copiedCount }),
    ];
    return requestConfirmation({
      title: t('restore.confirmTitle'),
      message: sentences.filter(Boolean).join('\n\n'),
      confirmLabel: t('restore.confirm'),
      isDestructive: overwrittenCount > 0,
    });
  }

  function confirmMissingPhotos(count) {
    return requestConfirmation({
      title: t('restore.missingPhotosTitle', { count }),
      message: t('restore.missingPhotosMessage'),
      confirmLabel: t('restore.confirmMissingPhotos'),
    });
  }

  const mutation = useServerMutation(async (backup) => {
    abortController.current = new AbortController();
    const { signal } = abortController.current;
    setProgress(INITIAL_PROGRESS);
    const callbacks = {
      confirmRestore: (effects) => confirmRestore(backup, effects),
      confirmMissingPhotos,
      onProgress: setProgress,
    };
    return controller.restoreBackup({ backup, signal, ...callbacks }).catch((error) => {
      if (!signal.aborted) throw error;
      showToast(t('restore.stopped'));
      return false;
    });
  });

  const canStop = progress.phase !== 'applying';
  const stopRestore = useCallback(() => abortController.current?.abort(), []);

  // A notification can open an editor on top, which would later save over the restored entry.
  useFocusEffect(useCallback(() => stopRestore, [stopRestore]));

  usePreventRemove(mutation.isPending, async ({ data }) => {
    if (!canStop) return;
    const shouldLeave = await requestConfirmation({
      title: t('restore.leaveTitle'),
      message: t('restore.safetyNote'),
      confirmLabel: t('restore.stop'),
      cancelLabel: t('restore.continue'),
    });
    if (shouldLeave) navigation.dispatch(data.action);
  });

  return {
    progress: mutation.isPending ? progress : null,
    error: mutation.error,
    isComplete: mutation.data === true,
    canStop,
    startRestore: mutation.mutate,
    stopRestore,
  };
}
