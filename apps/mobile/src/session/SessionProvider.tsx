import { useIsRestoring, useQueryClient } from '@tanstack/react-query';
import {
  createContext,
  use,
  useCallback,
  useEffect,
  useMemo,
  useRef,
  useState,
  type PropsWithChildren,
} from 'react';

import {
  getMeQueryKey,
  setBearerToken,
  signOut as revokeToken,
  subscribeToTokenRejection,
  type User,
} from '@/api';
import { i18n } from '@/i18n';
import { useServices } from '@/services';
import { useToast } from '@/ui';

import { useDeferredLink } from './useDeferredLink';

interface Session {
  /** Null while signed out. */
  token: string | null;
  signIn: (token: string, user: User) => Promise<void>;
  /** Revokes the token and removes the user's data from the device. Works offline. */
  signOut: () => void;
  /** Signs out with a notice, for a token that the server no longer accepts. */
  expireSession: () => void;
  /** Returns, once, the screens to open on top of Home after signing in. */
  takeEntryPaths: () => string[];
}

const SessionContext = createContext<Session | null>(null);

export function useSession(): Session {
  const session = use(SessionContext);
  if (!session) throw new Error('useSession requires a SessionProvider ancestor');
  return session;
}

/** Renders nothing until the token and the query cache have been read from storage. */
export function SessionProvider({ children }: PropsWithChildren) {
  const { tokenStore, pushService } = useServices();
  const queryClient = useQueryClient();
  const isRestoringCache = useIsRestoring();
  const showToast = useToast();
  const [token, setToken] = useState<string | null>();
  const [entryPaths] = useState<string[]>([]);
  const hasToken = useRef(false);
  const takeDeferredLink = useDeferredLink(token === undefined ? undefined : token !== null);

  const applyToken = useCallback((nextToken: string | null) => {
    hasToken.current = nextToken !== null;
    setBearerToken(nextToken);
    setToken(nextToken);
  }, []);

  const endSession = useCallback(() => {
    applyToken(null);
    void Promise.allSettled([tokenStore.deleteToken(), pushService.unregister()]);
  }, [applyToken, pushService, tokenStore]);

  const expireSession = useCallback(() => {
    // A rejection can arrive between signing out and the render that unsubscribes from it.
    if (!hasToken.current) return;
    endSession();
    showToast({ kind: 'error', message: i18n.t('session.expired') });
  }, [endSession, showToast]);

  useEffect(() => {
    tokenStore.readToken().then(applyToken, () => applyToken(null));
  }, [applyToken, tokenStore]);

  useEffect(() => {
    if (token) return subscribeToTokenRejection(token, expireSession);
  }, [expireSession, token]);

  // An effect, so that the signed-in screens have unmounted and cannot refill the cache.
  useEffect(() => {
    if (token === null && !isRestoringCache) queryClient.clear();
  }, [isRestoringCache, queryClient, token]);

  const session = useMemo<Session>(
    () => ({
      token: token ?? null,
      async signIn(nextToken, user) {
        await tokenStore.writeToken(nextToken);
        queryClient.setQueryData(getMeQueryKey(), user);
        const deferredLink = takeDeferredLink();
        if (user.kycStatus === 'none') entryPaths.push('/onboarding');
        if (deferredLink && deferredLink !== '/onboarding') entryPaths.unshift(deferredLink);
        applyToken(nextToken);
      },
      signOut() {
        // Offline, the server keeps the token until it expires or another device revokes it.
        void revokeToken({ throwOnError: false });
        endSession();
      },
      expireSession,
      takeEntryPaths: () => entryPaths.splice(0),
    }),
    [
      applyToken,
      endSession,
      entryPaths,
      expireSession,
      queryClient,
      takeDeferredLink,
      token,
      tokenStore,
    ],
  );

  if (token === undefined || isRestoringCache) return null;
  return <SessionContext value={session}>{children}</SessionContext>;
}
