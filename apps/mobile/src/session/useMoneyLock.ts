import { router } from 'expo-router';

import { useConnectivity } from '@/api';
import { useTranslation } from '@/i18n';
import type { Action } from '@/ui';

import { useCurrentUser } from './CurrentUserProvider';

export interface MoneyLock {
  reason: 'offline' | 'unverified';
  title: string;
  message: string;
  /** What the user can do about it. */
  action?: Action;
}

/** Returns why the user cannot move money now, or null if they can. */
export function useMoneyLock(): MoneyLock | null {
  const { t } = useTranslation();
  const { kycStatus } = useCurrentUser();
  const connectivity = useConnectivity();

  if (kycStatus !== 'verified') {
    return {
      reason: 'unverified',
      title: t(`session.locked.${kycStatus}.title`),
      message: t(`session.locked.${kycStatus}.message`),
      action: {
        label: t(`session.locked.${kycStatus}.action`),
        onPress: () => router.push('/onboarding'),
      },
    };
  }
  if (connectivity !== 'online') {
    return {
      reason: 'offline',
      title: t(`api.${connectivity}`),
      message: t('session.needsConnection'),
    };
  }
  return null;
}
