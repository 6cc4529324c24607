import * as SecureStore from 'expo-secure-store';

import { tokenStorage } from './tokenStorage';

jest.mock('expo-secure-store', () => {
  const values = new Map();
  return {
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1,
    getItemAsync: async (key) => values.get(key) ?? null,
    setItemAsync: jest.fn(async (key, value) => void values.set(key, value)),
    deleteItemAsync: async (key) => void values.delete(key),
  };
});

test('returns the stored token until it is deleted', async () => {
  await tokenStorage.setToken('secret');
  expect(await tokenStorage.getToken()).toBe('secret');

  await tokenStorage.deleteToken();

  expect(await tokenStorage.getToken()).toBeNull();
});

test('stores the token under a valid key, for this device only', async () => {
  await tokenStorage.setToken('secret');

  expect(SecureStore.setItemAsync).toHaveBeenCalledWith(
    expect.stringMatching(/^[\w.-]+$/),
    'secret',
    {
      keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    },
  );
});
