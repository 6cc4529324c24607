import { create } from 'zustand';

import { getErrorMessage } from '../i18n';

export const useToastStore = create(() => ({ toast: null }));

/** `action` is an optional `{label, onPress}`. */
export function showToast(message, action) {
  useToastStore.setState({ toast: { message, action } });
}

export function showErrorToast(error) {
  showToast(getErrorMessage(error));
}

export function hideToast() {
  useToastStore.setState({ toast: null });
}
