import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { getErrorMessage } from '../i18n';
import { requestConfirmation } from '../stores/dialogStore';

/** Keeps the screen open until its changes are saved, or the user agrees to discard them. */
export function useUnsavedChangesGuard(autosave) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const hasUnsavedChanges = useStore(autosave.store, ({ status }) =>
    ['saving', 'failed'].includes(status),
  );

  usePreventRemove(hasUnsavedChanges, async ({ data }) => {
    if (!(await autosave.flushSaves())) {
      const shouldDiscard = await requestConfirmation({
        title: t('save.unsavedTitle'),
        message: getErrorMessage(autosave.store.getState().error, t('save.failedMessage')),
        confirmLabel: t('save.discard'),
        cancelLabel: t('save.keepEditing'),
        isDestructive: true,
      });
      if (!shouldDiscard) return;
      autosave.discardSaves();
    }
    navigation.dispatch(data.action);
  });
}
