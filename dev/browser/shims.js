// React Native APIs that react-native-web lacks.
import { Appearance, AppState, BackHandler, TextInput } from 'react-native';

import { createEmitter } from '../lib/emitter';

Appearance.setColorScheme = (colorScheme) => {
  document.documentElement.style.colorScheme = colorScheme;
};

TextInput.State.currentlyFocusedInput = TextInput.State.currentlyFocusedField;

// The Escape key acts as Android's back button.
const backHandlers = new Set();
BackHandler.addEventListener = (_, handler) => {
  backHandlers.add(handler);
  return { remove: () => backHandlers.delete(handler) };
};
window.addEventListener(
  'keydown',
  (event) => {
    if (event.key === 'Escape') [...backHandlers].reverse().some((handler) => handler());
  },
  { capture: true },
);

const appStateEmitter = createEmitter();
let appState = 'active';
Object.defineProperty(AppState, 'currentState', { get: () => appState });
AppState.addEventListener = (type, listener) => ({
  remove: type === 'change' ? appStateEmitter.addListener(listener) : () => {},
});

export function setAppState(nextState) {
  appState = nextState;
  return appStateEmitter.emitEvent(nextState);
}

document.addEventListener('visibilitychange', () =>
  setAppState(document.hidden ? 'background' : 'active'),
);

// Focusing a field in a sheet that is still sliding in would scroll the sheet's clipped container.
HTMLInputElement.prototype.focus = function focus() {
  HTMLElement.prototype.focus.call(this, { preventScroll: true });
};
