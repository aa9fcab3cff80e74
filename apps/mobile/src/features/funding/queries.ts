import { useMutation, useQuery } from '@tanstack/react-query';

import { linkCard, listCardsOptions, removeCard, useIdempotentMutation } from '@/api';

import type { CardDetails } from './cardInput';

export function useCards() {
  return useQuery(listCardsOptions());
}

export function useLinkCard() {
  return useIdempotentMutation({
    mutationFn: (details: CardDetails, idempotencyKey) =>
      linkCard({ body: { ...details, idempotencyKey } }),
    // The mutation's variables hold the card number, so they leave memory with the form.
    gcTime: 0,
  });
}

export function useRemoveCard() {
  return useMutation({ mutationFn: (id: string) => removeCard({ path: { id } }) });
}
