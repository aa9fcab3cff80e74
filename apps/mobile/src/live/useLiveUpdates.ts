import { focusManager, useQueryClient } from '@tanstack/react-query';
import { usePathname } from 'expo-router';
import { useEffect, useEffectEvent, useSyncExternalStore } from 'react';

import { refreshQueries, useConnectivity } from '@/api';
import { useSession } from '@/session';
import { useToast } from '@/ui';

import { connectLiveUpdates, type LiveEvent } from './connectLiveUpdates';
import { openLink } from './openLink';

/** Refetches what is on screen whenever the server reports a change, and shows notifications. */
export function useLiveUpdates(): void {
  const { token, expireSession } = useSession();
  const queryClient = useQueryClient();
  const showToast = useToast();
  const isOnline = useConnectivity() === 'online';
  const isForeground = useSyncExternalStore(focusManager.subscribe, () => focusManager.isFocused());
  const pathname = usePathname();

  const handleEvent = useEffectEvent((event: LiveEvent) => {
    // `ready` refetches too, for the changes that were made while disconnected.
    void refreshQueries(queryClient);
    // The screen that a notification links to shows the same news after the refetch.
    if (event.type === 'notification' && event.link !== pathname) {
      showToast({
        kind: 'info',
        title: event.title,
        message: event.body,
        onPress: () => openLink(event.link),
      });
    }
  });

  useEffect(() => {
    if (!token || !isOnline || !isForeground) return;

    return connectLiveUpdates(token, {
      onEvent: handleEvent,
      // Polls while the socket is down, which also reveals a server that has become unreachable.
      onReconnecting: () => void refreshQueries(queryClient),
      onTokenRejected: expireSession,
    });
  }, [expireSession, isForeground, isOnline, queryClient, token]);
}
