export function FoldersScreen() {
  return null;
}
