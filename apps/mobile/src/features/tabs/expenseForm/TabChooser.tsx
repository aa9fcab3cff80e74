import { useState } from 'react';

import { PagedList } from '@/api';
import { useTranslation } from '@/i18n';
import { EmptyView, Group, IconTile, ListRow, Screen, SectionHeader } from '@/ui';

import { NewTabFlow } from '../NewTabFlow';
import { useTabs } from '../queries';
import { TabRow } from '../TabRow';

/** A screen that chooses the tab of a new expense, or creates one. */
export function TabChooser({ onSelect }: { onSelect: (tabId: string) => void }) {
  const { t } = useTranslation();
  const query = useTabs();
  const [isCreating, setIsCreating] = useState(false);
  const startCreating = () => setIsCreating(true);

  if (isCreating) return <NewTabFlow onCreated={onSelect} onCancel={() => setIsCreating(false)} />;
  return (
    <Screen title={t('tabs.addExpense')} scrollable={false}>
      <PagedList
        query={query}
        renderRow={(tab) => <TabRow tab={tab} onPress={() => onSelect(tab.id)} />}
        header={
          Boolean(query.data?.length) && (
            <>
              <Group>
                <ListRow
                  title={t('tabs.newTab')}
                  leading={<IconTile icon="add" tone="brand" />}
                  onPress={startCreating}
                />
              </Group>
              <SectionHeader title={t('tabs.form.chooseTab')} />
            </>
          )
        }
        emptyView={
          <EmptyView
            icon="people-outline"
            title={t('tabs.form.noTabsTitle')}
            message={t('tabs.list.emptyMessage')}
            action={{ label: t('tabs.list.start'), onPress: startCreating }}
          />
        }
      />
    </Screen>
  );
}
