import { i18n } from '../../../shared/i18n';
import { updateSettings } from '../../../shared/stores/settingsStore';
import { showToast } from '../../../shared/stores/toastStore';

/** Applies a setting at once, and shows a toast if storing it fails. */
export function changeSetting(key, value) {
  updateSettings({ [key]: value }).catch(() => showToast(i18n.t('save.failedMessage')));
}
