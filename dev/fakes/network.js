import { createEmitter } from '../lib/emitter';

export function createFakeNetwork(initialState) {
  const emitter = createEmitter();
  let state = { isOnline: true, isWifi: true, ...initialState };
  return {
    getState: async () => state,
    // NetInfo also reports the current state to a new listener.
    onChange(listener) {
      listener(state);
      return emitter.addListener(listener);
    },
    setState(changes) {
      state = { ...state, ...changes };
      return emitter.emitEvent(state);
    },
  };
}
