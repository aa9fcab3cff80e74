import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import {
  getVerificationOptions,
  getVerificationQueryKey,
  listCountriesOptions,
  submitIdentity,
  UPLOAD_OPTIONS,
  useIdempotentMutation,
} from '@/api';
import { useServices } from '@/services';
import { useCurrentUser } from '@/session';

const CHECK_POLL_INTERVAL_MS = 3_000;

export interface IdentityDetails {
  legalName: string;
  /** An ISO date, or empty. */
  dateOfBirth: string;
  /** An ISO country code, or empty. */
  country: string;
}

export type PhotoName = 'idPhoto' | 'selfie';

export type Identity = IdentityDetails & Record<PhotoName, string>;

/** Polls during the automated check, which covers the time without a WebSocket. */
export function useVerification() {
  const queryClient = useQueryClient();
  const { kycStatus } = useCurrentUser();
  const query = useQuery({
    ...getVerificationOptions(),
    refetchInterval: ({ state }) =>
      state.data?.submission?.state === 'checking' && CHECK_POLL_INTERVAL_MS,
    // It holds a date of birth.
    meta: { persist: false },
  });
  const status = query.data?.status;

  useEffect(() => {
    if (status && status !== kycStatus) void queryClient.invalidateQueries();
  }, [kycStatus, queryClient, status]);

  return query;
}

export function useCountries() {
  return useQuery({ ...listCountriesOptions(), staleTime: 'static', meta: { persist: false } });
}

export function useCountryName(code: string): string | null {
  return useCountries().data?.find((country) => country.code === code)?.name ?? null;
}

export function useSubmitIdentity() {
  const queryClient = useQueryClient();
  const { systemService } = useServices();
  const createPhotoPart = (uri: string) =>
    systemService.createUploadPart({ uri, name: 'photo.jpg', type: 'image/jpeg' });

  return useIdempotentMutation({
    mutationFn: async ({ idPhoto, selfie, ...details }: Identity, idempotencyKey) => {
      const { data } = await submitIdentity({
        ...UPLOAD_OPTIONS,
        body: {
          ...details,
          idempotencyKey,
          idPhoto: await createPhotoPart(idPhoto),
          selfie: await createPhotoPart(selfie),
        },
      });
      return data;
    },
    onSuccess: (verification) => queryClient.setQueryData(getVerificationQueryKey(), verification),
  });
}
