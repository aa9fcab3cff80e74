import { hashKey, skipToken, useQuery } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useDebounce } from 'use-debounce';

import { createQuote, type CreateQuoteRequest, type Quote } from '@/api';

const QUOTE_DELAY_MS = 300;

export interface LiveQuote {
  /** Undefined until a quote for the current terms has arrived. */
  quote: Quote | undefined;
  deadlineMs: number;
  error: unknown;
  refetch: () => void;
}

/** Quotes `terms` after a pause in typing, and again whenever the quote expires. */
export function useLiveQuote(terms: CreateQuoteRequest | null): LiveQuote {
  const termsHash = hashKey([terms]);
  const [settledHash] = useDebounce(termsHash, QUOTE_DELAY_MS);
  const isFocused = useIsFocused();
  const query = useQuery({
    queryKey: ['liveQuote', termsHash],
    queryFn: terms ? async () => (await createQuote({ body: terms })).data : skipToken,
    enabled: isFocused && termsHash === settledHash,
    refetchInterval: ({ state }) => (state.data ? state.data.expiresInSeconds * 1000 : false),
    staleTime: 0,
    gcTime: 0,
  });

  return {
    quote: query.data,
    deadlineMs: query.dataUpdatedAt + (query.data?.expiresInSeconds ?? 0) * 1000,
    error: query.error,
    refetch: () => void query.refetch(),
  };
}
