import { useLocalSearchParams } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import { QueryState } from '@/api';
import { StatementButton, TransactionList, useTransactions } from '@/features/activity';
import { getBalanceMinor } from '@/features/balances';
import { getCurrencyName, isCurrencyCode, useTranslation, type CurrencyCode } from '@/i18n';
import {
  Amount,
  CurrencyFlag,
  EmptyView,
  NotFoundScreen,
  radius,
  Screen,
  Skeleton,
  spacing,
  Text,
} from '@/ui';

import { useHome } from './queries';
import { QuickActions } from './QuickActions';

export function CurrencyScreen() {
  const { code } = useLocalSearchParams<{ code: string }>();

  return isCurrencyCode(code) ? <CurrencyBalance currency={code} /> : <NotFoundScreen />;
}

function CurrencyBalance({ currency }: { currency: CurrencyCode }) {
  const { t } = useTranslation();
  const homeQuery = useHome();
  const transactionsQuery = useTransactions({ currency });
  const balances = homeQuery.data?.balances;
  const amountMinor = getBalanceMinor(balances ?? [], currency);
  const exchangeSide = amountMinor > 0 ? 'from' : 'to';

  const actions = [
    { key: 'addFunds', icon: 'add', href: `/add-funds?currency=${currency}` },
    { key: 'send', icon: 'arrow-up', href: `/send?currency=${currency}` },
    { key: 'request', icon: 'arrow-down', href: `/request?currency=${currency}` },
    { key: 'exchange', icon: 'swap-horizontal', href: `/exchange?${exchangeSide}=${currency}` },
    { key: 'withdraw', icon: 'card-outline', href: `/withdraw?currency=${currency}` },
  ] as const;
  const refetch = () => Promise.all([homeQuery.refetch(), transactionsQuery.refetch()]);

  if (homeQuery.isLoadingError) {
    return (
      <Screen title={getCurrencyName(currency)}>
        <QueryState query={{ ...homeQuery, refetch }} />
      </Screen>
    );
  }
  return (
    <Screen
      title={getCurrencyName(currency)}
      scrollable={false}
      action={
        <StatementButton
          filters={{ currency }}
          message={t('home.currency.statementMessage', { currency })}
        />
      }
    >
      <TransactionList
        query={transactionsQuery}
        listCurrency={currency}
        onRefresh={refetch}
        header={
          <>
            <View style={styles.summary}>
              <CurrencyFlag currency={currency} size={56} />
              <View style={styles.balance}>
                <Text variant="subhead" color="textSecondary">
                  {t('home.currency.balance', { currency })}
                </Text>
                {balances ? (
                  <Amount
                    amountMinor={amountMinor}
                    currency={currency}
                    variant="display"
                    align="center"
                  />
                ) : (
                  <Skeleton width={180} height={54} radius={radius.tile} />
                )}
              </View>
            </View>
            <QuickActions
              surface="canvas"
              actions={actions.map(({ key, ...action }) => ({
                ...action,
                label: t(`home.actions.${key}`),
              }))}
            />
          </>
        }
        emptyView={
          <EmptyView
            icon="receipt-outline"
            title={t('home.currency.emptyTitle', { currency })}
            message={t('home.currency.emptyMessage')}
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  summary: { alignItems: 'center', gap: spacing.md },
  balance: { alignSelf: 'stretch', alignItems: 'center' },
});
