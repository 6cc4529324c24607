import { create } from 'zustand';

import { i18n } from '../i18n';

export const useDialogStore = create(() => ({ dialogs: [] }));

/**
 * Queues a dialog. `actions` is a list of `{label, value, variant}`, with Button's variants.
 * Resolves to the chosen action's `value`, or to undefined if the dialog is dismissed.
 */
export function showDialog({ title, message, actions = [{ label: i18n.t('ok') }] }) {
  return new Promise((resolve) => {
    useDialogStore.setState(({ dialogs }) => ({
      dialogs: [...dialogs, { title, message, actions, resolve }],
    }));
  });
}

export function closeDialog(value) {
  const [dialog, ...queuedDialogs] = useDialogStore.getState().dialogs;
  useDialogStore.setState({ dialogs: queuedDialogs });
  dialog?.resolve(value);
}

export async function requestConfirmation({
  title,
  message,
  confirmLabel,
  cancelLabel = i18n.t('cancel'),
  isDestructive = false,
}) {
  const actions = [
    { label: confirmLabel, value: true, variant: isDestructive ? 'danger' : 'primary' },
    { label: cancelLabel, value: false, variant: 'muted' },
  ];
  return (await showDialog({ title, message, actions })) === true;
}
