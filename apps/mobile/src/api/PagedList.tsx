import { FlashList, type FlashListRef } from '@shopify/flash-list';
import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import { useScrollToTop } from 'expo-router';
import { useMemo, useRef, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatDayHeading, useTranslation } from '@/i18n';
import {
  Banner,
  GroupItem,
  SectionHeader,
  SkeletonList,
  spacing,
  useListContentStyle,
  usePullToRefresh,
} from '@/ui';

import { buildListItems, type ListItem } from './listItems';
import { OfflineBanner } from './OfflineBanner';
import { QueryState } from './QueryState';

export interface PagedListProps<Row> {
  query: UseInfiniteQueryResult<Row[], unknown>;
  renderRow: (row: Row) => ReactNode;
  /** Groups the rows into one card a day. Define it outside the component. */
  getTimestamp?: (row: Row) => string;
  header?: ReactNode;
  /** Shown with the loaded list, above its first row. */
  leadingSection?: ReactNode;
  emptyView?: ReactNode;
  onRefresh?: () => Promise<unknown>;
  testID?: string;
}

export function getCreatedAt(row: { createdAt: string }): string {
  return row.createdAt;
}

/** A screen's list of rows in cards, with infinite scroll and every state of its query. */
export function PagedList<Row extends { id: string }>({
  query,
  renderRow,
  getTimestamp,
  header,
  leadingSection,
  emptyView,
  onRefresh = query.refetch,
  testID,
}: PagedListProps<Row>) {
  const { t } = useTranslation();
  const listRef = useRef<FlashListRef<ListItem<Row>>>(null);
  const contentStyle = useListContentStyle();
  const refreshControl = usePullToRefresh(onRefresh);
  const items = useMemo(
    () => buildListItems(query.data ?? [], getTimestamp),
    [query.data, getTimestamp],
  );
  useScrollToTop(listRef);

  function loadNextPage() {
    // A refetch in flight is awaited rather than cancelled.
    if (query.hasNextPage) void query.fetchNextPage({ cancelRefetch: false });
  }

  function renderItem({ item }: { item: ListItem<Row> }) {
    if (item.type === 'day') {
      return (
        <SectionHeader title={formatDayHeading(item.isoDate)} size="small" style={styles.day} />
      );
    }
    return (
      <GroupItem isFirst={item.isFirst} isLast={item.isLast}>
        {renderRow(item.row)}
      </GroupItem>
    );
  }

  return (
    <FlashList
      ref={listRef}
      testID={testID}
      data={items}
      renderItem={renderItem}
      keyExtractor={(item) => item.key}
      getItemType={(item) => item.type}
      // Otherwise a new row is inserted above the viewport, where nobody sees it.
      maintainVisibleContentPosition={{ disabled: true }}
      onEndReached={loadNextPage}
      onEndReachedThreshold={1}
      refreshControl={refreshControl}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={contentStyle}
      ListHeaderComponent={
        <View style={[styles.header, !getTimestamp && styles.ungroupedHeader]}>
          <OfflineBanner query={query} />
          {header}
          {query.data ? (
            leadingSection
          ) : (
            <QueryState query={query} skeleton={<SkeletonList rowCount={6} />} />
          )}
          {query.data?.length === 0 && emptyView}
        </View>
      }
      ListFooterComponent={
        <View style={styles.footer}>
          {query.isFetchingNextPage && <SkeletonList rowCount={2} />}
          {query.isFetchNextPageError && !query.isFetching && (
            <Banner
              tone="negative"
              message={t('api.nextPageFailed')}
              action={{ label: t('common.retry'), onPress: loadNextPage }}
            />
          )}
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.xl, paddingTop: spacing.sm },
  ungroupedHeader: { paddingBottom: spacing.md },
  day: { paddingTop: spacing.xl, paddingBottom: spacing.md },
  footer: { paddingTop: spacing.lg },
});
