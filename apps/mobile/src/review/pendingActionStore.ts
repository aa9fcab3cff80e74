import AsyncStorage from '@react-native-async-storage/async-storage';

import type { PendingAction } from './types';

// Keyed by user and kept at sign-out, so an expired session cannot lose an unknown outcome.
function getStorageKey(userId: string): string {
  return `dito.pendingAction.${userId}`;
}

export async function readPendingAction(userId: string): Promise<PendingAction | null> {
  const json = await AsyncStorage.getItem(getStorageKey(userId));
  return json ? JSON.parse(json) : null;
}

export function writePendingAction(userId: string, action: PendingAction): Promise<void> {
  return AsyncStorage.setItem(getStorageKey(userId), JSON.stringify(action));
}

export function deletePendingAction(userId: string): Promise<void> {
  return AsyncStorage.removeItem(getStorageKey(userId));
}
