export function createMemoryTokenStorage() {
  return {};
}
