import type { ReactNode } from 'react';

import { QueryState, type Money } from '@/api';
import { MoneyGate } from '@/session';
import { Screen } from '@/ui';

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
      {query.data ? (
        children(query.data)
      ) : (
        <Screen title={title}>
          <QueryState query={query} />
        </Screen>
      )}
    </MoneyGate>
  );
}
