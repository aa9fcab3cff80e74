import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { QueryGate, type Tab, type TabEntry } from '@/api';

import { useEntry } from '../queries';
import { TabGate } from '../TabGate';

interface EntryGateProps {
  title: string;
  children: (tab: Tab, entry: TabEntry, refetch: () => Promise<unknown>) => ReactNode;
}

/** Loads the tab and the entry that the route names. */
export function EntryGate({ title, children }: EntryGateProps) {
  const { id, entryId } = useLocalSearchParams<{ id: string; entryId: string }>();
  const query = useEntry(id, entryId);

  return (
    <TabGate tabId={id} title={title}>
      {(tab) => (
        <QueryGate title={title} query={query}>
          {(entry) => children(tab, entry, query.refetch)}
        </QueryGate>
      )}
    </TabGate>
  );
}
