import { router } from 'expo-router';

import { getCreatedAt, PagedList, type Notification } from '@/api';
import { formatTime, useTranslation } from '@/i18n';
import { openLink } from '@/live';
import { EmptyView, IconButton, IconTile, ListRow, Screen } from '@/ui';

import { CATEGORY_TILES } from './notificationCategories';
import { useNotifications } from './queries';

function renderNotification({ category, title, body, link, createdAt }: Notification) {
  return (
    <ListRow
      leading={<IconTile {...CATEGORY_TILES[category]} />}
      title={title}
      subtitle={[formatTime(createdAt), body].filter(Boolean).join(' · ')}
      onPress={() => openLink(link)}
    />
  );
}

export function InboxScreen() {
  const { t } = useTranslation();
  const query = useNotifications();

  return (
    <Screen
      title={t('profile.inbox.title')}
      scrollable={false}
      action={
        <IconButton
          icon="options-outline"
          accessibilityLabel={t('profile.links.notifications')}
          onPress={() => router.push('/profile/notifications')}
        />
      }
    >
      <PagedList
        query={query}
        renderRow={renderNotification}
        getTimestamp={getCreatedAt}
        emptyView={
          <EmptyView
            icon="file-tray-outline"
            title={t('profile.inbox.emptyTitle')}
            message={t('profile.inbox.emptyMessage')}
          />
        }
      />
    </Screen>
  );
}
