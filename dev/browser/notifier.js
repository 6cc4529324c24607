import { createFakeNotifier } from '../fakes/notifier';

const STORAGE_KEY = 'previewNotifier';
const POLL_INTERVAL_MILLISECONDS = 1000;

/** The fake Notifier on the page's clock. Like an OS schedule, it outlives a restart of the app. */
export function createBrowserNotifier() {
  const notifier = createFakeNotifier(JSON.parse(localStorage.getItem(STORAGE_KEY)));
  notifier.store.subscribe((state) => localStorage.setItem(STORAGE_KEY, JSON.stringify(state)));

  setInterval(() => {
    for (const { id, when } of notifier.store.getState().pending) {
      if (when <= Date.now()) notifier.fireNotification(id);
    }
  }, POLL_INTERVAL_MILLISECONDS);

  return notifier;
}
