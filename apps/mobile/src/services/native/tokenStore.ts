import AsyncStorage from '@react-native-async-storage/async-storage';
import * as SecureStore from 'expo-secure-store';

import type { TokenStore } from '../types';

const TOKEN_KEY = 'dito.token';
// The iOS keychain outlives an uninstall and AsyncStorage does not, so a token without this
// marker belongs to an earlier installation.
const INSTALLATION_MARKER_KEY = 'dito.hasToken';
const OPTIONS = { keychainAccessible: SecureStore.WHEN_UNLOCKED_THIS_DEVICE_ONLY };

export const tokenStore: TokenStore = {
  async readToken() {
    const marker = await AsyncStorage.getItem(INSTALLATION_MARKER_KEY);
    return marker ? SecureStore.getItemAsync(TOKEN_KEY, OPTIONS) : null;
  },

  async writeToken(token) {
    await SecureStore.setItemAsync(TOKEN_KEY, token, OPTIONS);
    await AsyncStorage.setItem(INSTALLATION_MARKER_KEY, 'true');
  },

  async deleteToken() {
    await AsyncStorage.removeItem(INSTALLATION_MARKER_KEY);
    await SecureStore.deleteItemAsync(TOKEN_KEY, OPTIONS);
  },
};
