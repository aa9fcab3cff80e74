import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useScrollToTop } from 'expo-router';
import { useMemo, useRef, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { QueryState } from '@/api';
import { formatDayHeading, useTranslation, type CurrencyCode } from '@/i18n';
import {
  Banner,
  GroupItem,
  SectionHeader,
  SkeletonList,
  spacing,
  useListContentStyle,
  usePullToRefresh,
} from '@/ui';

import { groupByDay, type DayListItem } from './groupByDay';
import type { useTransactions } from './queries';
import { TransactionRow } from './TransactionRow';

type TransactionListProps = {
  query: ReturnType<typeof useTransactions>;
  header: ReactNode;
  /** Shown with the loaded list, above its first day. */
  leadingSection?: ReactNode;
  emptyView: ReactNode;
  listCurrency?: CurrencyCode;
  onRefresh: () => Promise<unknown>;
};

/** Transactions as one card a day, with infinite scroll and every state of their query. */
export function TransactionList({
  query,
  header,
  leadingSection,
  emptyView,
  listCurrency,
  onRefresh,
}: TransactionListProps) {
  const { t } = useTranslation();
  const listRef = useRef<FlashListRef<DayListItem>>(null);
  const contentStyle = useListContentStyle();
  const refreshControl = usePullToRefresh(onRefresh);
  const items = useMemo(() => groupByDay(query.data ?? []), [query.data]);
  useScrollToTop(listRef);

  function loadNextPage() {
    // A refetch in flight is awaited rather than cancelled.
    if (query.hasNextPage) void query.fetchNextPage({ cancelRefetch: false });
  }

  function renderItem({ item }: { item: DayListItem }) {
    if (item.type === 'day') {
      return (
        <SectionHeader title={formatDayHeading(item.isoDate)} size="small" style={styles.day} />
      );
    }
    return (
      <GroupItem isFirst={item.isFirst} isLast={item.isLast}>
        <TransactionRow
          transaction={item.transaction}
          showDay={false}
          listCurrency={listCurrency}
        />
      </GroupItem>
    );
  }

  return (
    <FlashList
      ref={listRef}
      testID="transaction-list"
      data={items}
      renderItem={renderItem}
      keyExtractor={(item) => item.key}
      getItemType={(item) => item.type}
      // Otherwise a new payment is inserted above the viewport, where nobody sees it.
      maintainVisibleContentPosition={{ disabled: true }}
      onEndReached={loadNextPage}
      onEndReachedThreshold={1}
      refreshControl={refreshControl}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={contentStyle}
      ListHeaderComponent={
        <View style={styles.header}>
          {header}
          <QueryState query={query} skeleton={<SkeletonList rowCount={6} />}>
            {(transactions) => (
              <>
                {leadingSection}
                {transactions.length === 0 && emptyView}
              </>
            )}
          </QueryState>
        </View>
      }
      ListFooterComponent={
        <View style={styles.footer}>
          {query.isFetchingNextPage && <SkeletonList rowCount={2} />}
          {query.isFetchNextPageError && !query.isFetching && (
            <Banner
              tone="negative"
              message={t('activity.nextPageFailed')}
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
  day: { paddingTop: spacing.xl, paddingBottom: spacing.md },
  footer: { paddingTop: spacing.lg },
});
