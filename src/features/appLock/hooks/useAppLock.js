import { createContext, useContext } from 'react';
import { useStore } from 'zustand';

export const AppLockContext = createContext(null);

/** Returns the state and the actions of the store that AppLockGate provides. */
export function useAppLock() {
  return useStore(useContext(AppLockContext));
}
