export function createLiveUpdates(apiUrl) {
  return {
    /** Calls `onEvent` with the name of each server event. Returns the disconnect function. */
    connect(token, onEvent) {
      // Loaded here, so that a launch with no account never evaluates the client.
      const { io } = require('socket.io-client');
      const socket = io(apiUrl, {
        auth: { token },
        transports: ['websocket'],
        forceNew: true,
        reconnectionDelayMax: 60_000,
      });
      socket.onAny((eventName) => onEvent(eventName));
      return () => void socket.disconnect();
    },
  };
}
