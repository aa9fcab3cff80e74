import { keepPreviousData, useQuery, useQueryClient } from '@tanstack/react-query';

import {
  acceptSavingsTerms,
  getSavingsHistoryOptions,
  getSavingsOptions,
  getSavingsQueryKey,
  useConnectivity,
  useIdempotentMutation,
} from '@/api';

export const PERIODS = ['month', 'quarter', 'year'] as const;

export type Period = (typeof PERIODS)[number];

export function useSavings() {
  return useQuery(getSavingsOptions());
}

export function useSavingsHistory(period: Period) {
  const isOnline = useConnectivity() === 'online';

  return useQuery({
    ...getSavingsHistoryOptions({ query: { period } }),
    // While offline the previous chart would stay for good and pass for the new period's.
    placeholderData: isOnline ? keepPreviousData : undefined,
  });
}

export function useAcceptTerms() {
  const queryClient = useQueryClient();

  return useIdempotentMutation({
    mutationFn: async (_: void, idempotencyKey) =>
      (await acceptSavingsTerms({ body: { idempotencyKey } })).data,
    onSuccess: (savings) => queryClient.setQueryData(getSavingsQueryKey(), savings),
  });
}
