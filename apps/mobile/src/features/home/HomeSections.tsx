import { router } from 'expo-router';

import type { Home } from '@/api';
import { RequestRow, TransactionRow } from '@/features/activity';
import { FailedSchedules } from '@/features/recurring';
import { SavingsCard } from '@/features/savings';
import { useTranslation } from '@/i18n';
import { useMoneyLock } from '@/session';
import { EmptyView, Group, IconTile, ListRow, Section } from '@/ui';

import { BalanceCards } from './BalanceCards';

export function HomeSections({ home, isHidden }: { home: Home; isHidden: boolean }) {
  const { t } = useTranslation();
  const lock = useMoneyLock();
  const { balances, incomingRequests, incomingRequestCount, latestTransactions } = home;
  const seeAll = { label: t('common.seeAll'), onPress: () => router.navigate('/activity') };

  return (
    <>
      <FailedSchedules schedules={home.failedSchedules} isAmountHidden={isHidden} />
      {incomingRequests.length > 0 && (
        <Section
          title={t('home.requests')}
          action={incomingRequestCount > incomingRequests.length ? seeAll : undefined}
        >
          <Group>
            {incomingRequests.map((request) => (
              <RequestRow key={request.id} request={request} isAmountHidden={isHidden} />
            ))}
          </Group>
        </Section>
      )}
      {balances.length > 0 && (
        <Section title={t('home.balances')}>
          <BalanceCards balances={balances} isHidden={isHidden} />
        </Section>
      )}
      {balances.length === 0 && lock?.reason !== 'unverified' && (
        <EmptyView
          icon="wallet-outline"
          title={t('home.noBalances.title')}
          message={t('home.noBalances.message')}
          action={{
            label: t('home.noBalances.action'),
            disabled: lock !== null,
            onPress: () => router.push('/add-funds'),
          }}
        />
      )}
      <SavingsCard
        balanceMinor={home.savingsMinor}
        rateBps={home.savingsRateBps}
        isAmountHidden={isHidden}
      />
      <Section
        title={t('home.recentActivity')}
        action={latestTransactions.length > 0 ? seeAll : undefined}
      >
        <Group>
          {latestTransactions.map((transaction) => (
            <TransactionRow
              key={transaction.id}
              transaction={transaction}
              isAmountHidden={isHidden}
            />
          ))}
          {latestTransactions.length === 0 && (
            <ListRow
              title={t('home.noActivity.title')}
              subtitle={t('home.noActivity.message')}
              leading={<IconTile icon="receipt-outline" />}
            />
          )}
        </Group>
      </Section>
    </>
  );
}
