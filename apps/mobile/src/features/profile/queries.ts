import { useInfiniteQuery, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import {
  flattenPages,
  getLimitsOptions,
  getMeQueryKey,
  getNotificationSettingsOptions,
  getNotificationSettingsQueryKey,
  listNotificationsInfiniteOptions,
  listSessionsOptions,
  PAGINATION,
  revokeSession,
  updateMe,
  updateNotificationSettings,
  type PatchedNotificationSettingsRequest,
  type PatchedUpdateMeRequest,
} from '@/api';

export function useUpdateProfile() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (body: PatchedUpdateMeRequest) => updateMe({ body }),
    onSuccess: ({ data: user }) => queryClient.setQueryData(getMeQueryKey(), user),
  });
}

export function useNotifications() {
  return useInfiniteQuery({
    ...listNotificationsInfiniteOptions(),
    ...PAGINATION,
    select: flattenPages,
  });
}

export function useNotificationSettings() {
  return useQuery(getNotificationSettingsOptions());
}

export function useUpdateNotificationSettings() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (body: PatchedNotificationSettingsRequest) => updateNotificationSettings({ body }),
    onSuccess: ({ data }) => queryClient.setQueryData(getNotificationSettingsQueryKey(), data),
    // One at a time, so that the last tap is also the last write.
    scope: { id: 'notificationSettings' },
  });
}

export function useDevices() {
  // Signing in on another device sends no live event.
  return useQuery({ ...listSessionsOptions(), staleTime: 0 });
}

export function useRevokeDevice() {
  return useMutation({ mutationFn: (id: string) => revokeSession({ path: { id } }) });
}

export function useLimits() {
  return useQuery(getLimitsOptions());
}
