import { useQuery } from '@tanstack/react-query';

import {
  cancelRequest,
  declineRequest,
  getRequestOptions,
  remindRequest,
  useIdempotentMutation,
} from '@/api';

const OPERATIONS = { cancel: cancelRequest, decline: declineRequest, remind: remindRequest };

export function useMoneyRequest(id: string) {
  return useQuery(getRequestOptions({ path: { id } }));
}

export function useRequestAction(id: string, action: keyof typeof OPERATIONS) {
  return useIdempotentMutation({
    mutationFn: (_: void, idempotencyKey) =>
      OPERATIONS[action]({ path: { id }, body: { idempotencyKey } }),
  });
}
