import { useNavigation } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { getEntry, moveEntry } from '../../../shared/database/entries';
import { useDateFormat } from '../../../shared/hooks/useDateFormat';
import { useServices } from '../../../shared/hooks/useServices';
import { useTrashWithUndo } from '../../../shared/hooks/useTrashWithUndo';
import { getErrorMessage } from '../../../shared/i18n';
import { showErrorToast, showToast } from '../../../shared/stores/toastStore';

/** Returns the actions on the whole entry of `date`. */
export function useEntryActions({ date, autosave, isImportingPhotos }) {
  const { t } = useTranslation('diary');
  const { formatDate } = useDateFormat();
  const { database } = useServices();
  const navigation = useNavigation();
  const trashWithUndo = useTrashWithUndo();
  const isRunningRef = useRef(false);

  // A pending save or photo would create a new entry on the date that the action has just emptied.
  async function getSavedEntry() {
    if (isImportingPhotos) return { refusal: t('photos:import.busy') };
    if (!(await autosave.flushSaves())) {
      return { refusal: getErrorMessage(autosave.store.getState().error, t('save.failedMessage')) };
    }
    const entry = await getEntry(database, date);
    return entry ? { entry } : { refusal: t('noEntry') };
  }

  /** Calls `action(entry)` once everything is saved, or tells the user why it cannot. */
  async function runWithSavedEntry(action) {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    try {
      const { entry, refusal } = await getSavedEntry();
      if (entry) await action(entry);
      else showToast(refusal);
    } catch (error) {
      showErrorToast(error);
    } finally {
      isRunningRef.current = false;
    }
  }

  return {
    runWithSavedEntry,

    deleteEntry: () =>
      runWithSavedEntry(async (entry) => {
        if (await trashWithUndo('entry', entry.id)) navigation.goBack();
      }),

    moveEntryTo: (targetDate) =>
      runWithSavedEntry(async () => {
        await moveEntry(database, date, targetDate);
        // popTo returns to an open editor of targetDate, or else replaces this screen.
        navigation.popTo('DayEntry', { date: targetDate });
        showToast(t('move.done', { date: formatDate(targetDate, 'fullDate') }));
      }),
  };
}
