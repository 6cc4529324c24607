export function createEmitter() {
  const listeners = new Set();
  return {
    emitEvent: (event) => Promise.all([...listeners].map((listener) => listener(event))),
    addListener(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
