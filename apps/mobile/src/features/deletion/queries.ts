import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import {
  getDeletionOptions,
  getDeletionQueryKey,
  requestDeletion,
  useIdempotentMutation,
  withdrawDeletionRequest,
} from '@/api';
import { useTranslation } from '@/i18n';
import { useSession } from '@/session';
import { useToast } from '@/ui';

export function useDeletion() {
  // The confirmation's wording depends on the blockers, so they are refetched on every visit.
  return useQuery({ ...getDeletionOptions(), staleTime: 0, meta: { persist: false } });
}

/** Signs out if the account closed. */
export function useRequestDeletion() {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  const showToast = useToast();
  const { signOut } = useSession();

  return useIdempotentMutation({
    mutationFn: (_: void, idempotencyKey) => requestDeletion({ body: { idempotencyKey } }),
    onSuccess: ({ data: deletion }) => {
      if (deletion.isClosed) {
        signOut();
        showToast({ message: t('deletion.closed') });
      } else {
        queryClient.setQueryData(getDeletionQueryKey(), deletion);
      }
    },
    // A refetch with the revoked token would report an expired session.
    meta: { invalidate: false },
  });
}

export function useWithdrawDeletionRequest() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () => withdrawDeletionRequest(),
    onSuccess: ({ data: deletion }) => queryClient.setQueryData(getDeletionQueryKey(), deletion),
  });
}
