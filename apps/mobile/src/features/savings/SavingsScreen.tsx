import { router } from 'expo-router';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { QueryState, type Savings } from '@/api';
import { formatPercent, useTranslation } from '@/i18n';
import { useMoneyLock } from '@/session';
import {
  Amount,
  Badge,
  Button,
  ButtonRow,
  radius,
  Screen,
  Skeleton,
  SkeletonList,
  spacing,
  Text,
} from '@/ui';

import { Benefits } from './Benefits';
import { ChartCard } from './ChartCard';
import { SAVINGS_CURRENCY } from './currency';
import { InterestSection } from './InterestSection';
import { useSavings, useSavingsHistory, type Period } from './queries';
import { SavingsActivity } from './SavingsActivity';
import { IneligibilityBanner, RateChangeBanner } from './SavingsBanners';
import { TermsLink } from './TermsLink';

export function SavingsScreen() {
  const { t } = useTranslation();
  const [period, setPeriod] = useState<Period>('quarter');
  const query = useSavings();
  const historyQuery = useSavingsHistory(period);
  const transactions = historyQuery.data?.latestTransactions ?? [];

  return (
    <Screen
      title={t('savings.title')}
      onRefresh={() => Promise.all([query.refetch(), historyQuery.refetch()])}
      footer={query.data && <SavingsActions savings={query.data} />}
    >
      <QueryState query={query} skeleton={<SavingsSkeleton />}>
        {(savings) => (
          <>
            <Summary savings={savings} />
            <IneligibilityBanner savings={savings} />
            <RateChangeBanner savings={savings} />
            {savings.balanceMinor > 0 || savings.accruedMinor > 0 || transactions.length > 0 ? (
              <>
                <ChartCard query={historyQuery} period={period} onPeriodChange={setPeriod} />
                <InterestSection savings={savings} />
                <SavingsActivity transactions={transactions} />
              </>
            ) : (
              <Benefits />
            )}
            <TermsLink url={savings.termsUrl} />
          </>
        )}
      </QueryState>
    </Screen>
  );
}

function Summary({ savings }: { savings: Savings }) {
  const { t } = useTranslation();

  return (
    <View style={styles.summary}>
      <Text variant="subhead" color="textSecondary">
        {t('savings.balance')}
      </Text>
      <Amount
        testID="savings-balance"
        variant="display"
        align="center"
        amountMinor={savings.balanceMinor}
        currency={SAVINGS_CURRENCY}
      />
      <Badge
        tone="brand"
        icon="leaf"
        label={t('savings.variableRate', { rate: formatPercent(savings.currentRateBps) })}
      />
    </View>
  );
}

function SavingsActions({ savings }: { savings: Savings }) {
  const { t } = useTranslation();
  const isLocked = useMoneyLock() !== null;

  return (
    <ButtonRow>
      <Button
        label={t('savings.deposit')}
        disabled={isLocked || savings.ineligibilityCode !== null}
        onPress={() => router.push('/savings/deposit')}
      />
      <Button
        label={t('savings.withdraw')}
        variant="secondary"
        disabled={isLocked || savings.balanceMinor === 0}
        onPress={() => router.push('/savings/withdraw')}
      />
    </ButtonRow>
  );
}

function SavingsSkeleton() {
  return (
    <>
      <View style={styles.summary}>
        <Skeleton width={120} />
        <Skeleton width={200} height={54} radius={radius.tile} />
        <Skeleton width={160} height={24} radius={radius.tile} />
      </View>
      <Skeleton height={260} radius={radius.card} />
      <SkeletonList />
    </>
  );
}

const styles = StyleSheet.create({
  summary: { alignItems: 'center', gap: spacing.xs },
});
