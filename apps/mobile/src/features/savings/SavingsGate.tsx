import type { ReactNode } from 'react';

import { QueryState, type Savings } from '@/api';
import { MoneyGate } from '@/session';
import { Screen } from '@/ui';

import { useSavings } from './queries';

type SavingsGateProps = { title: string; children: (savings: Savings) => ReactNode };

/** A MoneyGate that also waits for the user's savings. */
export function SavingsGate({ title, children }: SavingsGateProps) {
  const query = useSavings();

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
