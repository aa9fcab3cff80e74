import type { TabSummary } from '@/api';
import { formatRelativeDay, useTranslation } from '@/i18n';
import { ListRow } from '@/ui';

import { RowNet } from './Net';
import { TopicTile } from './TopicTile';

export function TabRow({ tab, onPress }: { tab: TabSummary; onPress: () => void }) {
  const { t } = useTranslation();
  const people = t('tabs.peopleCount', { count: tab.memberCount });

  return (
    <ListRow
      title={tab.name}
      subtitle={`${people} · ${formatRelativeDay(tab.lastActivityAt)}`}
      leading={<TopicTile text={tab.name} fallbackIcon="people-outline" />}
      trailing={<RowNet netMinor={tab.netMinor} currency={tab.currency} isOwn />}
      onPress={onPress}
    />
  );
}
