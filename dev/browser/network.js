import { createFakeNetwork } from '../fakes/network';

export const network = createFakeNetwork({ isOnline: navigator.onLine });

for (const eventType of ['online', 'offline']) {
  window.addEventListener(eventType, () => network.setState({ isOnline: navigator.onLine }));
}
