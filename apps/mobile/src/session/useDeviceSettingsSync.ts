import { useMutation } from '@tanstack/react-query';
import { useCalendars, useLocales } from 'expo-localization';
import { useEffect, useEffectEvent } from 'react';

import { updateMeMutation, useConnectivity, type User } from '@/api';

/**
 * Sends the device's time zone, by which recurring transfers run, and its locale, by which the
 * assistant reads amounts.
 */
export function useDeviceSettingsSync(user: User | undefined): void {
  const [{ timeZone }] = useCalendars();
  const [{ languageTag: locale }] = useLocales();
  const canSync = useConnectivity() === 'online' && user !== undefined;
  const { mutate: updateUser } = useMutation(updateMeMutation());

  // A change of `user` does not trigger this, or two devices would overwrite each other forever.
  const syncSettings = useEffectEvent(() => {
    // Separate calls, so that a value the server refuses does not block the other.
    if (timeZone && timeZone !== user?.timeZone) updateUser({ body: { timeZone } });
    if (locale !== user?.locale) updateUser({ body: { locale } });
  });
  useEffect(() => {
    if (canSync) syncSettings();
  }, [canSync, locale, timeZone]);
}
