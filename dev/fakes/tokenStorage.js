export function createMemoryTokenStorage(initialToken = null) {
  let storedToken = initialToken;
  return {
    getToken: async () => storedToken,
    setToken: async (token) => void (storedToken = token),
    deleteToken: async () => void (storedToken = null),
  };
}
