import { createStore } from 'zustand/vanilla';

import { createEmitter } from '../lib/emitter';

function omitRequest(requests, id) {
  return requests.filter((request) => request.id !== id);
}

/**
 * An in-memory Notifier. `store` holds the OS's side: `permission`, `promptAnswer` (what the user
 * answers to the permission prompt), `isExact`, and the `pending` and `delivered` requests.
 */
export function createFakeNotifier(initialState) {
  const emitter = createEmitter();
  const store = createStore(() => ({
    permission: 'granted',
    promptAnswer: 'granted',
    isExact: true,
    pending: [],
    delivered: [],
    ...initialState,
  }));

  function removeNotification(id) {
    store.setState(({ pending, delivered }) => ({
      pending: omitRequest(pending, id),
      delivered: omitRequest(delivered, id),
    }));
  }

  function fireNotification(id) {
    const { pending, delivered, permission } = store.getState();
    const request = pending.find((candidate) => candidate.id === id);
    if (!request) throw new Error(`No pending notification has id=${id}`);
    store.setState({
      pending: omitRequest(pending, id),
      delivered: permission === 'granted' ? [...omitRequest(delivered, id), request] : delivered,
    });
  }

  return {
    async schedule(request) {
      if (store.getState().permission !== 'granted') return 'off';
      store.setState(({ pending }) => ({
        pending: [...omitRequest(pending, request.id), request],
      }));
      if (request.when <= Date.now()) fireNotification(request.id);
      return 'scheduled';
    },
    cancel: async (id) => removeNotification(id),
    onAction: emitter.addListener,
    permission: async () => store.getState().permission,
    requestPermission: async () =>
      store.setState(({ promptAnswer }) => ({ permission: promptAnswer })),
    listPendingIds: async () => store.getState().pending.map(({ id }) => id),
    canScheduleExactly: async () => store.getState().isExact,
    openExactAlarmSettings: async () => store.setState({ isExact: true }),

    store,
    fireNotification,
    /** Acts as the user: `action` is 'snooze' or 'open'. */
    sendResponse(id, action) {
      removeNotification(id);
      return emitter.emitEvent({ id, action });
    },
  };
}
