import { keepPreviousData, useInfiniteQuery, useMutation, useQuery } from '@tanstack/react-query';

import {
  createContact,
  flattenPages,
  getContactOptions,
  listContactsInfiniteOptions,
  lookUpHandle,
  PAGINATION,
  removeContact,
  updateContact,
  useIdempotentMutation,
} from '@/api';

export interface ContactValues {
  identifier: string;
  name: string;
}

export function useContacts(search: string) {
  return useInfiniteQuery({
    ...listContactsInfiniteOptions({ query: { search } }),
    ...PAGINATION,
    select: flattenPages,
    placeholderData: keepPreviousData,
  });
}

export function useContact(id: string) {
  return useQuery(getContactOptions({ path: { id } }));
}

export function useHandleOwner(handle: string) {
  return useQuery({
    queryKey: ['handleOwner', handle],
    queryFn: async () => (await lookUpHandle({ body: { handle } })).data,
    // Lookups are throttled, and a handle must not change its owner while the form is open.
    staleTime: 'static',
    gcTime: 0,
  });
}

export function useCreateContact() {
  return useIdempotentMutation({
    mutationFn: async (values: ContactValues, idempotencyKey) =>
      (await createContact({ body: { ...values, idempotencyKey } })).data,
  });
}

export function useUpdateContact(id: string) {
  return useMutation({
    mutationFn: async (body: ContactValues) => (await updateContact({ path: { id }, body })).data,
  });
}

export function useRemoveContact(id: string) {
  return useMutation({ mutationFn: () => removeContact({ path: { id } }) });
}
