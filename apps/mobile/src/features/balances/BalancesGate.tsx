import type { ReactNode } from 'react';

import { QueryGate, type Money } from '@/api';
import { MoneyGate } from '@/session';

import { useBalances } from './queries';

interface BalancesGateProps {
  title: string;
  children: (balances: Money[]) => ReactNode;
}

/** A MoneyGate that also waits for the balances, from which a form takes its default currency. */
export function BalancesGate({ title, children }: BalancesGateProps) {
  const query = useBalances();

  return (
    <MoneyGate title={title}>
      <QueryGate title={title} query={query}>
        {children}
      </QueryGate>
    </MoneyGate>
  );
}
