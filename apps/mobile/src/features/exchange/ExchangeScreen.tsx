import { useLocalSearchParams } from 'expo-router';

import { useTranslation } from '@/i18n';
import { BalancesGate, chooseCurrency } from '@/features/balances';

import { ExchangeForm } from './ExchangeForm';

export function ExchangeScreen() {
  const { t } = useTranslation();
  const params = useLocalSearchParams<{ from?: string; to?: string }>();

  return (
    <BalancesGate title={t('exchange.title')}>
      {(balances) => {
        const from = chooseCurrency({ requested: params.from, excluded: params.to, balances });
        const to = chooseCurrency({ requested: params.to, excluded: from, balances });
        return <ExchangeForm balances={balances} initialPair={{ from, to }} />;
      }}
    </BalancesGate>
  );
}
