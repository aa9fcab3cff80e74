import { useState, type PropsWithChildren } from 'react';

import { EmptyView, Screen } from '@/ui';

import { useMoneyLock } from './useMoneyLock';

/**
 * Shows why money actions are locked in place of a money screen. A screen that is already open
 * stays when the connection drops, so that its input is kept; Review then disables Confirm.
 */
export function MoneyGate({ title, children }: PropsWithChildren<{ title: string }>) {
  const lock = useMoneyLock();
  const [hasOpened, setHasOpened] = useState(false);
  if (!lock && !hasOpened) setHasOpened(true);

  if (!lock || (hasOpened && lock.reason === 'offline')) return children;
  return (
    <Screen title={title}>
      <EmptyView
        tone={lock.reason === 'offline' ? 'warning' : 'brand'}
        icon={lock.reason === 'offline' ? 'cloud-offline-outline' : 'lock-closed-outline'}
        title={lock.title}
        message={lock.message}
        action={lock.action}
      />
    </Screen>
  );
}
