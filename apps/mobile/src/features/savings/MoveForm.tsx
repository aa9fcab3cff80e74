import { useState } from 'react';

import type { Savings } from '@/api';
import { getBalanceMinor, useBalances } from '@/features/balances';
import { formatPercent, parseAmount, useTranslation } from '@/i18n';
import { ReviewButton } from '@/review';
import { CurrencyAmountInput, CurrencyFlag, Group, IconTile, ListRow, Screen } from '@/ui';

import { formatSavingsAmount, SAVINGS_CURRENCY } from './currency';
import { useSavingsReview, type SavingsMove } from './useSavingsReview';

type MoveFormProps = { direction: SavingsMove['direction']; savings: Savings };

export function MoveForm({ direction, savings }: MoveFormProps) {
  const { t } = useTranslation();
  const reviewMove = useSavingsReview('/savings');
  const { data: balances } = useBalances();
  const [amountText, setAmountText] = useState('');
  const { amountMinor } = parseAmount(amountText, SAVINGS_CURRENCY);
  const walletMinor = balances && getBalanceMinor(balances, SAVINGS_CURRENCY);
  const isDeposit = direction === 'deposit';

  const walletRow = {
    title: t('savings.moves.wallet'),
    subtitle: walletMinor === undefined ? undefined : formatSavingsAmount(walletMinor),
    leading: <CurrencyFlag currency={SAVINGS_CURRENCY} />,
  };
  const rate = t('savings.yearlyRate', { rate: formatPercent(savings.currentRateBps) });
  const savingsRow = {
    title: t('savings.title'),
    subtitle: `${formatSavingsAmount(savings.balanceMinor)} · ${rate}`,
    leading: <IconTile icon="leaf" tone="brand" />,
  };

  return (
    <Screen
      title={t(`savings.moves.${direction}.title`)}
      footer={
        <ReviewButton
          disabled={amountMinor === null}
          onPress={() => amountMinor && reviewMove({ direction, amountMinor })}
        />
      }
    >
      <CurrencyAmountInput
        autoFocus
        value={amountText}
        onChangeText={setAmountText}
        currency={SAVINGS_CURRENCY}
        availableMinor={isDeposit ? walletMinor : savings.balanceMinor}
      />
      <Group>
        <ListRow label={t('savings.moves.from')} {...(isDeposit ? walletRow : savingsRow)} />
        <ListRow label={t('savings.moves.to')} {...(isDeposit ? savingsRow : walletRow)} />
      </Group>
    </Screen>
  );
}
