import {
  hashKey,
  useMutation,
  type UseMutationOptions,
  type UseMutationResult,
} from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useRef } from 'react';

import { toApiError } from './errors';

type Options<TData, TVariables> = Omit<
  UseMutationOptions<TData, unknown, TVariables>,
  'mutationFn'
> & {
  mutationFn: (variables: TVariables, idempotencyKey: string) => Promise<TData>;
};

/**
 * `useMutation` for an action that moves no money; one that does goes through `useReview`.
 * Equal variables share one idempotency key until the server answers, so a double tap or a retry
 * after a timeout takes effect once.
 */
export function useIdempotentMutation<TData, TVariables = void>({
  mutationFn,
  ...options
}: Options<TData, TVariables>): UseMutationResult<TData, unknown, TVariables> {
  const unansweredKeys = useRef(new Map<string, string>());

  return useMutation({
    ...options,
    mutationFn: async (variables) => {
      const variablesHash = hashKey([variables]);
      const idempotencyKey = unansweredKeys.current.get(variablesHash) ?? randomUUID();
      unansweredKeys.current.set(variablesHash, idempotencyKey);
      try {
        const data = await mutationFn(variables, idempotencyKey);
        unansweredKeys.current.delete(variablesHash);
        return data;
      } catch (error) {
        if (toApiError(error).isRefusal) unansweredKeys.current.delete(variablesHash);
        throw error;
      }
    },
  });
}
