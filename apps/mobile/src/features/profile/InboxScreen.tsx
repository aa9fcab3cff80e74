import { FlashList } from '@shopify/flash-list';
import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import { OfflineBanner, QueryState } from '@/api';
import { formatRecentTime, useTranslation } from '@/i18n';
import { openLink } from '@/live';
import {
  EmptyView,
  GroupItem,
  IconButton,
  IconTile,
  ListRow,
  Screen,
  spacing,
  useListContentStyle,
  usePullToRefresh,
} from '@/ui';

import { CATEGORY_TILES } from './notificationCategories';
import { useNotifications } from './queries';

export function InboxScreen() {
  const { t } = useTranslation();
  const contentStyle = useListContentStyle();
  const query = useNotifications();
  const refreshControl = usePullToRefresh(query.refetch);
  const notifications = query.data ?? [];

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
      <FlashList
        data={notifications}
        keyExtractor={({ id }) => id}
        renderItem={({ item: { category, title, body, link, createdAt }, index }) => (
          <GroupItem isFirst={index === 0} isLast={index === notifications.length - 1}>
            <ListRow
              leading={<IconTile {...CATEGORY_TILES[category]} />}
              label={formatRecentTime(createdAt)}
              title={title}
              subtitle={body || undefined}
              onPress={() => openLink(link)}
            />
          </GroupItem>
        )}
        ListHeaderComponent={
          <View style={styles.header}>
            {notifications.length > 0 && <OfflineBanner query={query} />}
          </View>
        }
        ListEmptyComponent={
          <View style={styles.empty}>
            <QueryState query={query}>
              {() => (
                <EmptyView
                  icon="file-tray-outline"
                  title={t('profile.inbox.emptyTitle')}
                  message={t('profile.inbox.emptyMessage')}
                />
              )}
            </QueryState>
          </View>
        }
        onEndReached={() => {
          if (query.hasNextPage && !query.isFetching) void query.fetchNextPage();
        }}
        maintainVisibleContentPosition={{ disabled: true }}
        refreshControl={refreshControl}
        contentContainerStyle={contentStyle}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: spacing.sm },
  empty: { gap: spacing.lg },
});
