import { useMutation, useQuery } from '@tanstack/react-query';

import { useServices, type PushPermission } from '@/services';

interface PushPermissionState {
  /** Undefined until it has been read. */
  permission: PushPermission | undefined;
  /** Shows the system prompt, or the system settings once the prompt has been denied. */
  requestPermission: () => void;
}

export function usePushPermission(): PushPermissionState {
  const { pushService, systemService } = useServices();
  // As a query, it is read again on return from the system settings.
  const { data: permission } = useQuery({
    queryKey: ['pushPermission'],
    queryFn: () => pushService.getPermission(),
    networkMode: 'always',
  });
  const { mutate } = useMutation({
    mutationFn: async () => {
      if (permission === 'denied') await systemService.openSettings();
      else await pushService.requestPermission();
    },
  });

  return { permission, requestPermission: () => mutate() };
}
