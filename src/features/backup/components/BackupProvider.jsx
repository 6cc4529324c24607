export function BackupProvider({ children }) {
  return children;
}
