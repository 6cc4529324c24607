import { useFocusEffect, useNavigation, usePreventRemove } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useBackupController } from './useBackupController';
import { requestConfirmation } from '../../../shared/stores/dialogStore';
import { showToast } from '../../../shared/stores/toastStore';
import { useServerMutation } from '../../account/queries/useServerMutation';

const INITIAL_PROGRESS = { phase: 'records', completedCount: 0, totalCount: 0 };

/** Runs a restore with its confirmations, for as long as the calling screen is focused. */
export function useRestore() {
  const { t } = useTranslation('backup');
  const navigation = useNavigation();
  const controller = useBackupController();
  const abortController = useRef(null);
  const [progress, setProgress] = useState(INITIAL_PROGRESS);

  function confirmRestore({ trashedCount, overwrittenCount }) {
    const sentences = [
      t('restore.confirmMessage'),
      trashedCount > 0 && t('restore.confirmTrashed', { count: trashedCount }),
      overwrittenCount > 0 && t('restore.confirmOverwritten', { count: overwrittenCount }),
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
    const callbacks = { confirmRestore, confirmMissingPhotos, onProgress: setProgress };
    return controller.restoreBackup({ backup, signal, ...callbacks }).catch((error) => {
      if (!signal.aborted) throw error;
      showToast(t('restore.stopped'));
      return false;
    });
  });

  const stopRestore = useCallback(() => abortController.current?.abort(), []);

  // A notification can open an editor on top, which would later save over the restored entry.
  useFocusEffect(useCallback(() => stopRestore, [stopRestore]));

  usePreventRemove(mutation.isPending, async ({ data }) => {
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
    startRestore: mutation.mutate,
    stopRestore,
  };
}
