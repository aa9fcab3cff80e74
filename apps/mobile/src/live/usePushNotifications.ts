import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';

import { registerPushToken, useConnectivity } from '@/api';
import { useServices } from '@/services';

import { openLink } from './openLink';
import { usePushPermission } from './usePushPermission';

/** Registers the device once notifications are permitted, and opens the tapped ones. */
export function usePushNotifications(): void {
  const { pushService } = useServices();
  const { permission } = usePushPermission();
  const isOnline = useConnectivity() === 'online';
  const { mutate: registerDevice } = useMutation({
    mutationFn: async () => registerPushToken({ body: await pushService.getToken() }),
    meta: { invalidate: false },
  });

  // Repeated at each launch and reconnection, because the platform can replace the token.
  useEffect(() => {
    if (permission === 'granted' && isOnline) registerDevice();
  }, [isOnline, permission, registerDevice]);

  useEffect(() => pushService.subscribeToTaps(openLink), [pushService]);
}
