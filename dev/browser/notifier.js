export function createBrowserNotifier() {
  return {};
}
