import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import { getCreatedAt, PagedList, type Tab, type TabEntrySummary, type TabEvent } from '@/api';
import { useTranslation } from '@/i18n';
import { EmptyView, IconButton, Screen, SegmentedControl } from '@/ui';

import { EntryRow } from './entries/EntryRow';
import { EventRow } from './entries/EventRow';
import { useEntries, useEvents } from './queries';
import { TabGate } from './TabGate';
import { TabOverview } from './TabOverview';

const LIST_NAMES = ['expenses', 'history'] as const;

export function TabScreen() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const [listName, setListName] = useState<(typeof LIST_NAMES)[number]>('expenses');
  const entriesQuery = useEntries(id);
  const eventsQuery = useEvents(id, { enabled: listName === 'history' });
  const listQuery = listName === 'history' ? eventsQuery : entriesQuery;

  function renderRow(tab: Tab, row: TabEntrySummary | TabEvent) {
    const isEvent = 'actorId' in row;
    const entryId = isEvent ? row.entryId : row.id;
    const openEntry = () => router.push(`/tabs/${id}/entries/${entryId}`);

    return isEvent ? (
      <EventRow tab={tab} event={row} onPress={entryId ? openEntry : undefined} />
    ) : (
      <EntryRow tab={tab} entry={row} onPress={openEntry} />
    );
  }

  return (
    <TabGate tabId={id} title={t('tabs.tab')}>
      {(tab, tabQuery) => (
        <Screen
          title={tab.name}
          scrollable={false}
          action={
            <IconButton
              icon="people-outline"
              accessibilityLabel={t('tabs.members.open')}
              onPress={() => router.push(`/tabs/${id}/members`)}
            />
          }
        >
          <PagedList<TabEntrySummary | TabEvent>
            query={listQuery}
            getTimestamp={getCreatedAt}
            renderRow={(row) => renderRow(tab, row)}
            onRefresh={() => Promise.all([tabQuery.refetch(), listQuery.refetch()])}
            header={
              <>
                <TabOverview tab={tab} />
                <SegmentedControl
                  accessibilityLabel={t('tabs.detail.show')}
                  options={LIST_NAMES.map((value) => ({ value, label: t(`tabs.detail.${value}`) }))}
                  value={listName}
                  onChange={setListName}
                />
              </>
            }
            emptyView={
              <EmptyView
                icon="receipt-outline"
                title={t('tabs.detail.emptyTitle')}
                message={t('tabs.detail.emptyMessage')}
              />
            }
          />
        </Screen>
      )}
    </TabGate>
  );
}
