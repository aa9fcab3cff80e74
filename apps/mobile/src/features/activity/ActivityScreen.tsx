import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDebounce } from 'use-debounce';

import { useTranslation } from '@/i18n';
import { EmptyView, Screen, SearchField, spacing } from '@/ui';

import { FilterBar } from './FilterBar';
import { buildFilters, parseFilterParams, type FilterSelection } from './filters';
import { OpenRequests } from './OpenRequests';
import { useOpenRequests, useTransactions } from './queries';
import { StatementButton } from './StatementButton';
import { TransactionList } from './TransactionList';

const SEARCH_DELAY_MS = 250;

export function ActivityScreen() {
  const params = useLocalSearchParams<Record<string, string>>();

  // A tab stays mounted, so a link with other filters has to reset its state.
  return (
    <FilteredActivity
      key={JSON.stringify(params)}
      initialSearch={String(params.search ?? '')}
      initialSelection={parseFilterParams(params)}
    />
  );
}

type FilteredActivityProps = { initialSearch: string; initialSelection: FilterSelection };

function FilteredActivity({ initialSearch, initialSelection }: FilteredActivityProps) {
  const { t } = useTranslation();
  const [search, setSearch] = useState(initialSearch);
  const [selection, setSelection] = useState(initialSelection);
  const [debouncedSearch] = useDebounce(search, SEARCH_DELAY_MS);
  const filters = buildFilters(selection, debouncedSearch);
  const isFiltered = Object.values(filters).some((value) => value !== undefined);
  const transactionsQuery = useTransactions(filters);
  const requestsQuery = useOpenRequests();

  function clearFilters() {
    setSearch('');
    setSelection({});
  }

  return (
    <Screen
      title={t('activity.title')}
      scrollable={false}
      action={
        <StatementButton
          variant="card"
          filters={filters}
          message={t(`activity.statement.${isFiltered ? 'messageFiltered' : 'messageAll'}`)}
        />
      }
    >
      <TransactionList
        query={transactionsQuery}
        listCurrency={selection.currency}
        onRefresh={() => Promise.all([transactionsQuery.refetch(), requestsQuery.refetch()])}
        header={
          <View style={styles.controls}>
            <SearchField
              value={search}
              onChangeText={setSearch}
              placeholder={t('activity.searchPlaceholder')}
            />
            <FilterBar selection={selection} onChange={setSelection} />
          </View>
        }
        leadingSection={!isFiltered && <OpenRequests query={requestsQuery} />}
        emptyView={
          isFiltered ? (
            <EmptyView
              icon="search-outline"
              tone="neutral"
              title={t('activity.noMatches.title')}
              message={t('activity.noMatches.message')}
              action={{
                label: t('activity.filters.clear'),
                variant: 'secondary',
                onPress: clearFilters,
              }}
            />
          ) : (
            <EmptyView
              icon="receipt-outline"
              title={t('activity.empty.title')}
              message={t('activity.empty.message')}
              action={{
                label: t('activity.empty.action'),
                onPress: () => router.push('/add-funds'),
              }}
            />
          )
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  controls: { gap: spacing.md },
});
