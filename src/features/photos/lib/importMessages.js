import { getErrorMessage, i18n } from '../../../shared/i18n';
import { requestConfirmation, showDialog } from '../../../shared/stores/dialogStore';

/** Tells the user how many photos were not added, with each distinct reason. */
export function showImportErrors(errors) {
  if (errors.length === 0) return;
  const reasons = errors.map((error) => getErrorMessage(error, i18n.t('photos:import.notStored')));
  showDialog({
    title: i18n.t('photos:import.failedTitle', { count: errors.length }),
    message: [...new Set(reasons)].join('\n'),
  });
}

/** Explains that `source` has no permission. Resolves to whether to open the system settings. */
export function explainDeniedPermission(source) {
  return requestConfirmation({
    title: i18n.t(`photos:permission.${source}.title`),
    message: i18n.t(`photos:permission.${source}.message`),
    confirmLabel: i18n.t('openSettings'),
    cancelLabel: i18n.t('close'),
  });
}
