import { createContext, useContext } from 'react';
import { useStore } from 'zustand';

export const AccountSessionContext = createContext(null);

/** Returns the object that createAccountSession built. */
export function useAccountSession() {
  return useContext(AccountSessionContext);
}

export function useSessionState() {
  return useStore(useAccountSession().store);
}
