export function createNotifier() {
  return {};
}
