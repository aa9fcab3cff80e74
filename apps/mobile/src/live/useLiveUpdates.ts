import { focusManager, useQueryClient } from '@tanstack/react-query';
import { useEffect, useSyncExternalStore } from 'react';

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

  useEffect(() => {
    if (!token || !isOnline || !isForeground) return;

    function handleEvent(event: LiveEvent) {
      // `ready` refetches too, for the changes that were made while disconnected.
      void refreshQueries(queryClient);
      if (event.type === 'notification') {
        showToast({
          kind: 'info',
          title: event.title,
          message: event.body,
          onPress: () => openLink(event.link),
        });
      }
    }
    return connectLiveUpdates(token, {
      onEvent: handleEvent,
      // Polls while the socket is down, which also reveals a server that has become unreachable.
      onReconnecting: () => void refreshQueries(queryClient),
      onTokenRejected: expireSession,
    });
  }, [expireSession, isForeground, isOnline, queryClient, showToast, token]);
}
