import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import { PagedList, type NetSummary } from '@/api';
import { useTranslation } from '@/i18n';
import { useMoneyLock } from '@/session';
import { Amount, Card, EmptyView, IconButton, Screen, SectionHeader, spacing, Text } from '@/ui';

import { LargeNet } from './Net';
import { useNetSummary, useTabs } from './queries';
import { TabRow } from './TabRow';

function openNewTab() {
  router.push('/tabs/new');
}

export function TabsScreen() {
  const { t } = useTranslation();
  const lock = useMoneyLock();
  const query = useTabs();
  const { data: summary } = useNetSummary();

  const header = Boolean(query.data?.length) && (
    <>
      {summary && <SummaryCard summary={summary} />}
      <SectionHeader title={t('tabs.list.yourTabs')} />
    </>
  );
  const emptyView =
    lock?.reason === 'unverified' ? (
      <EmptyView
        icon="lock-closed-outline"
        title={lock.title}
        message={lock.message}
        action={lock.action}
      />
    ) : (
      <EmptyView
        icon="people-outline"
        title={t('tabs.list.emptyTitle')}
        message={t('tabs.list.emptyMessage')}
        action={{ label: t('tabs.list.start'), disabled: lock !== null, onPress: openNewTab }}
      />
    );

  return (
    <Screen
      title={t('tabs.title')}
      scrollable={false}
      action={
        <IconButton
          icon="add"
          variant="card"
          accessibilityLabel={t('tabs.newTab')}
          disabled={lock !== null}
          onPress={openNewTab}
        />
      }
    >
      <PagedList
        query={query}
        header={header}
        emptyView={emptyView}
        renderRow={(tab) => <TabRow tab={tab} onPress={() => router.push(`/tabs/${tab.id}`)} />}
      />
    </Screen>
  );
}

function SummaryCard({ summary }: { summary: NetSummary }) {
  const { t } = useTranslation();
  const { currency, netMinor, owedMinor, owingMinor } = summary;
  const totals = [
    { label: t('tabs.net.ownCredit'), amountMinor: owedMinor },
    { label: t('tabs.net.ownDebt'), amountMinor: owingMinor },
  ];

  return (
    <Card style={styles.summary}>
      <LargeNet label={t('tabs.list.overall')} netMinor={netMinor} currency={currency} />
      <View style={styles.totals}>
        {totals.map(({ label, amountMinor }) => (
          <View key={label} accessible style={styles.total}>
            <Text variant="footnote" color="textSecondary">
              {label}
            </Text>
            <Amount amountMinor={amountMinor} currency={currency} />
          </View>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.md },
  totals: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  total: { flexGrow: 1, minWidth: '45%' },
});
