import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useDebounce } from 'use-debounce';

import {
  completePixSetup,
  detectPixKey,
  getPixOverviewOptions,
  getPixParseOptions,
  getPixParseQueryKey,
  getPixReceiptOptions,
  parsePixMutation,
  updatePixNoteMutation,
  useIdempotentMutation,
  type PixKey,
} from '@/api';

const DETECTION_DELAY_MS = 200;
const PENDING_POLL_INTERVAL_MS = 3_000;

export function usePixOverview() {
  return useQuery(getPixOverviewOptions());
}

export function useCompleteSetup() {
  return useIdempotentMutation({
    mutationFn: (_: void, idempotencyKey) =>
      completePixSetup({ body: { idempotencyKey, acceptsTerms: true } }),
  });
}

/** Returns the keys that `text` can be, once the user has paused. The gateway is not called. */
export function useKeyCandidates(text: string): PixKey[] {
  const [settledText] = useDebounce(text, DETECTION_DELAY_MS);
  const { data } = useQuery({
    queryKey: ['pixKeyCandidates', text],
    queryFn: async () => (await detectPixKey({ body: { pixKey: text } })).data.candidates,
    enabled: text !== '' && text === settledText,
    staleTime: 'static',
    gcTime: 0,
  });
  return data ?? [];
}

/** Resolves a code or a key, and caches the result for the payment screen. */
export function useParsePix() {
  const queryClient = useQueryClient();
  return useMutation({
    ...parsePixMutation(),
    onSuccess: (parse) =>
      queryClient.setQueryData(getPixParseQueryKey({ path: { id: parse.id } }), parse),
    meta: { invalidate: false },
  });
}

export function usePixParse(id: string) {
  return useQuery({
    ...getPixParseOptions({ path: { id } }),
    staleTime: 'static',
    meta: { persist: false },
  });
}

/** Follows a pending payment. Polling covers the time without a WebSocket. */
export function usePixReceipt(id: string) {
  return useQuery({
    ...getPixReceiptOptions({ path: { id } }),
    refetchInterval: ({ state }) =>
      state.data?.transaction.status === 'pending' && PENDING_POLL_INTERVAL_MS,
  });
}

export function useUpdateNote() {
  return useMutation(updatePixNoteMutation());
}
