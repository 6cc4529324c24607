import debounce from 'lodash.debounce';
import { createStore } from 'zustand/vanilla';

import { UserFacingError } from './errors';
import { createSerialQueue } from './serialQueue';

const SAVE_DELAY_MILLISECONDS = 1000;
const MAX_SAVE_DELAY_MILLISECONDS = 5000;
const RETRY_DELAY_MILLISECONDS = 5000;

/**
 * Saves an editor's changes. Each field has at most one pending save, and a failure of one field
 * does not block the others. `store` holds `status` (idle, saving, saved or failed) and `error`.
 */
export function createAutosave() {
  const store = createStore(() => ({ status: 'idle', error: null }));
  const pendingSaves = new Map();
  const enqueueTask = createSerialQueue();
  const flushAfterDelay = debounce(flushSaves, SAVE_DELAY_MILLISECONDS, {
    maxWait: MAX_SAVE_DELAY_MILLISECONDS,
  });
  let retryTimer;

  async function runPendingSaves() {
    clearTimeout(retryTimer);
    if (pendingSaves.size === 0) return true;
    const errors = [];
    for (const [field, saveField] of [...pendingSaves]) {
      try {
        await saveField();
        if (pendingSaves.get(field) === saveField) pendingSaves.delete(field);
      } catch (error) {
        errors.push(error);
      }
    }
    if (errors.length === 0) {
      store.setState({ status: pendingSaves.size > 0 ? 'saving' : 'saved', error: null });
      return true;
    }
    store.setState({ status: 'failed', error: errors[0] });
    // A refused value is refused again until the user changes it, so it is not retried.
    if (errors.some((error) => !(error instanceof UserFacingError))) {
      retryTimer = setTimeout(flushSaves, RETRY_DELAY_MILLISECONDS);
    }
    return false;
  }

  /** Saves now. Resolves to whether every pending save succeeded. */
  function flushSaves() {
    return enqueueTask(runPendingSaves);
  }

  function scheduleSave(field, saveField) {
    pendingSaves.set(field, saveField);
    if (store.getState().status !== 'failed') store.setState({ status: 'saving' });
    flushAfterDelay();
  }

  function discardSaves() {
    pendingSaves.clear();
    store.setState({ status: 'idle', error: null });
  }

  return { store, scheduleSave, flushSaves, discardSaves };
}
