import { useCurrentUser, useMoneyLock } from '@/session';
import { EmptyView } from '@/ui';

const APPEARANCES = {
  none: { icon: 'shield-checkmark-outline', tone: 'brand' },
  pending: { icon: 'time-outline', tone: 'warning' },
  rejected: { icon: 'alert-circle-outline', tone: 'negative' },
} as const;

/** Says why money actions are locked until the user is verified, and what to do about it. */
export function VerificationCard() {
  const { kycStatus } = useCurrentUser();
  const lock = useMoneyLock();

  if (kycStatus === 'verified' || lock === null) return null;
  return (
    <EmptyView
      {...APPEARANCES[kycStatus]}
      title={lock.title}
      message={lock.message}
      action={
        lock.action && {
          ...lock.action,
          variant: kycStatus === 'pending' ? 'secondary' : 'primary',
        }
      }
    />
  );
}
