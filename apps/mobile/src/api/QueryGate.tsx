import type { ReactNode } from 'react';

import { Screen } from '@/ui';

import { QueryState, type QueryStateProps } from './QueryState';

interface QueryGateProps<TData> {
  title: string;
  query: QueryStateProps<TData>['query'];
  children: (data: TData) => ReactNode;
}

/** For `children` that render their own Screen. Until there is data, it shows the query's state. */
export function QueryGate<TData>({ title, query, children }: QueryGateProps<TData>) {
  if (query.data !== undefined) return children(query.data);
  return (
    <Screen title={title}>
      <QueryState query={query} />
    </Screen>
  );
}
