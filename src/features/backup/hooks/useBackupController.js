import { createContext, useContext } from 'react';

export const BackupControllerContext = createContext(null);

/** Returns the object that createBackupController built. */
export function useBackupController() {
  return useContext(BackupControllerContext);
}
