import { Redirect } from 'expo-router';
import type { PropsWithChildren } from 'react';

import { MoneyGate, useCurrentUser } from '@/session';

/** Sends a user who follows a link into a payment before the set-up to the checklist. */
export function PixGate({ title, children }: PropsWithChildren<{ title: string }>) {
  const { pixReady } = useCurrentUser();

  return pixReady ? <MoneyGate title={title}>{children}</MoneyGate> : <Redirect href="/pix" />;
}
