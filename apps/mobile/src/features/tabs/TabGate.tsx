import type { ReactNode } from 'react';

import { QueryState, toApiError, type Tab } from '@/api';
import { Screen } from '@/ui';

import { useTab } from './queries';

interface TabGateProps {
  tabId: string;
  title: string;
  children: (tab: Tab, query: ReturnType<typeof useTab>) => ReactNode;
}

/** Shows a screen of a tab once the tab has loaded, and for as long as the user is a member. */
export function TabGate({ tabId, title, children }: TabGateProps) {
  const query = useTab(tabId);

  if (query.data && toApiError(query.error).code !== 'not_found')
    return children(query.data, query);
  return (
    <Screen title={title}>
      <QueryState query={query} />
    </Screen>
  );
}
