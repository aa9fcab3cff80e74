import AsyncStorage from '@react-native-async-storage/async-storage';

import { tokenStore } from './tokenStore';

jest.mock('expo-secure-store', () => {
  const keychain = new Map();
  return {
    getItemAsync: async (key) => keychain.get(key) ?? null,
    setItemAsync: async (key, value) => keychain.set(key, value),
    deleteItemAsync: async (key) => keychain.delete(key),
  };
});

beforeEach(() => tokenStore.writeToken('secret'));

it('reads the token that was written', async () => {
  expect(await tokenStore.readToken()).toBe('secret');
});

it('reads no token after it is deleted', async () => {
  await tokenStore.deleteToken();

  expect(await tokenStore.readToken()).toBeNull();
});

it('ignores a token that an earlier installation left in the keychain', async () => {
  await AsyncStorage.clear();

  expect(await tokenStore.readToken()).toBeNull();
});
