import type { ReactNode } from 'react';

import { QueryGate, type Savings } from '@/api';
import { MoneyGate } from '@/session';

import { useSavings } from './queries';

type SavingsGateProps = { title: string; children: (savings: Savings) => ReactNode };

/** A MoneyGate that also waits for the user's savings. */
export function SavingsGate({ title, children }: SavingsGateProps) {
  const query = useSavings();

  return (
    <MoneyGate title={title}>
      <QueryGate title={title} query={query}>
        {children}
      </QueryGate>
    </MoneyGate>
  );
}
