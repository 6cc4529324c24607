import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from './useServices';
import { restoreRecord } from '../database/trash/restoreRecord';
import { trashRecord } from '../database/trash/trashRecord';
import { showErrorToast, showToast } from '../stores/toastStore';

/** Returns `(type, id)`, which trashes a record, offers Undo, and resolves to whether it worked. */
export function useTrashWithUndo() {
  const { t } = useTranslation();
  const { database } = useServices();

  return useCallback(
    async (type, id) => {
      try {
        await trashRecord(database, type, id);
      } catch (error) {
        showErrorToast(error);
        return false;
      }
      showToast(t('movedToTrash'), {
        label: t('undo'),
        onPress: () => restoreRecord(database, type, id).catch(showErrorToast),
      });
      return true;
    },
    [database, t],
  );
}
