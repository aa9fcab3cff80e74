import NetInfo from '@react-native-community/netinfo';
import { onlineManager } from '@tanstack/react-query';
import { isAxiosError, isCancel } from 'axios';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import { http } from './client';

export type Connectivity = 'online' | 'offline' | 'unreachable';

const PROBE_PATH = '/health';
const PROBE_TIMEOUT_MS = 5_000;
const PROBE_INTERVAL_MS = 3_000;

let connectivity: Connectivity = 'online';
const listeners = new Set<() => void>();

function setConnectivity(value: Connectivity): void {
  connectivity = value;
  // Queries pause while this is false and refetch when it turns true.
  onlineManager.setOnline(value === 'online');
  listeners.forEach((listener) => listener());
}

function subscribe(listener: () => void): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

/** `offline`: the device has no network. `unreachable`: it has one, but the server is silent. */
export function useConnectivity(): Connectivity {
  return useSyncExternalStore(subscribe, () => connectivity);
}

/** Keeps `useConnectivity` current until the returned function is called. */
export function monitorConnectivity(): () => void {
  let isProbing = false;
  let isStopped = false;
  let probeTimer: ReturnType<typeof setTimeout> | undefined;

  // One lost request proves little, so only a failed probe marks the server unreachable.
  async function probeServer() {
    if (isProbing) return;
    clearTimeout(probeTimer);
    isProbing = true;
    const isReachable = await http.get(PROBE_PATH, { timeout: PROBE_TIMEOUT_MS }).then(
      () => true,
      () => false,
    );
    isProbing = false;
    if (isStopped || connectivity === 'offline') return;
    setConnectivity(isReachable ? 'online' : 'unreachable');
    if (!isReachable) probeTimer = setTimeout(probeServer, PROBE_INTERVAL_MS);
  }

  const interceptorId = http.interceptors.response.use(undefined, (error: unknown) => {
    if (isServerSilent(error)) void probeServer();
    throw error;
  });

  // NetInfo's own reachability check polls a third party, and says nothing about this server.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  setConnectivity('online');
  const unsubscribeFromNetInfo = NetInfo.addEventListener(({ isConnected }) => {
    if (isConnected === false) setConnectivity('offline');
    else if (connectivity === 'offline') setConnectivity('online');
  });

  // iOS reports no network change that happens while the app is in the background.
  const appStateSubscription = AppState.addEventListener('change', (state) => {
    if (state === 'active') void NetInfo.refresh();
  });

  return () => {
    appStateSubscription.remove();
    isStopped = true;
    clearTimeout(probeTimer);
    http.interceptors.response.eject(interceptorId);
    unsubscribeFromNetInfo();
  };
}

function isServerSilent(error: unknown): boolean {
  if (!isAxiosError(error) || isCancel(error)) return false;
  // A reverse proxy answers 502 to 504 for a server that is down.
  return !error.response || error.response.status >= 502;
}
