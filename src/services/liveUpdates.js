export function createLiveUpdates() {
  return {};
}
