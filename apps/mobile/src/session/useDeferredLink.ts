import { addEventListener, getLinkingURL } from 'expo-linking';
import { useCallback, useEffect, useRef } from 'react';

const URL_PREFIX = /^(dito:\/\/\/?|https?:\/\/[^/]+\/?|exp:\/\/[^/]+\/--\/)/;
const IGNORED_PATH = /^\/(welcome|sign-in|result|expo-development-client)?([/?]|$)/;

/** Returns the route of a deep link, or null if it names no screen worth opening later. */
export function parseDeepLink(url: string | null): string | null {
  if (!url || !URL_PREFIX.test(url)) return null;
  const path = url.replace(URL_PREFIX, '/');
  return IGNORED_PATH.test(path) ? null : path;
}

/**
 * Remembers the latest link opened while signed out, which the route guard discards, and returns
 * a function that takes it. `isSignedIn` is undefined until the stored token has been read.
 */
export function useDeferredLink(isSignedIn: boolean | undefined): () => string | null {
  const link = useRef(parseDeepLink(getLinkingURL()));

  useEffect(() => {
    if (isSignedIn) {
      link.current = null;
      return;
    }
    const subscription = addEventListener('url', ({ url }) => {
      link.current = parseDeepLink(url) ?? link.current;
    });
    return () => subscription.remove();
  }, [isSignedIn]);

  return useCallback(() => link.current, []);
}
