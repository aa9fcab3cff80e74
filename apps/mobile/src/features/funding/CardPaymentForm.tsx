import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import type { Card, Money } from '@/api';
import { chooseCurrency, getBalanceMinor } from '@/features/balances';
import { formatAmountParameter, formatMoney, parseAmount, useTranslation } from '@/i18n';
import { ReviewButton } from '@/review';
import { Button, CurrencyAmountInput, Screen } from '@/ui';

import { CardChoiceRow } from './CardChoiceRow';
import { SuggestedAmounts } from './SuggestedAmounts';
import { useCardPaymentReview, type CardPaymentType } from './useCardPaymentReview';

interface CardPaymentFormProps {
  type: CardPaymentType;
  balances: Money[];
  /** Newest first. */
  cards: Card[];
}

export function CardPaymentForm({ type, balances, cards }: CardPaymentFormProps) {
  const { t } = useTranslation();
  const reviewPayment = useCardPaymentReview(type);
  const params = useLocalSearchParams<{ currency?: string; amountMinor?: string }>();
  const [currency, setCurrency] = useState(() =>
    chooseCurrency({ requested: params.currency, balances }),
  );
  const [amountText, setAmountText] = useState(() =>
    formatAmountParameter(params.amountMinor, currency),
  );
  const [chosenCardId, setChosenCardId] = useState<string | null>(null);

  const isDeposit = type === 'deposit';
  const card =
    cards.find(({ id }) => id === chosenCardId) ?? cards.find(({ isExpired }) => !isExpired);
  const { amountMinor } = parseAmount(amountText, currency);
  const balanceMinor = getBalanceMinor(balances, currency);
  const balanceHint = t('funding.deposit.balance', { amount: formatMoney(balanceMinor, currency) });

  function addCard() {
    // With no choice, the newest card is used, which on return is the one just added.
    setChosenCardId(null);
    router.push('/cards/new');
  }

  const footer = card ? (
    <ReviewButton
      disabled={amountMinor === null}
      onPress={() => amountMinor && reviewPayment(card, { amountMinor, currency })}
    />
  ) : (
    <Button label={t('funding.addCard')} onPress={addCard} />
  );

  return (
    <Screen title={t(`funding.${type}.title`)} footer={footer}>
      <CurrencyAmountInput
        autoFocus={amountText === ''}
        value={amountText}
        onChangeText={setAmountText}
        currency={currency}
        onCurrencyChange={setCurrency}
        balances={balances}
        availableMinor={isDeposit ? undefined : balanceMinor}
        hint={isDeposit ? balanceHint : undefined}
      />
      {isDeposit && (
        <SuggestedAmounts currency={currency} value={amountText} onSelect={setAmountText} />
      )}
      <CardChoiceRow
        label={t(`funding.${type}.card`)}
        cards={cards}
        card={card}
        onSelect={setChosenCardId}
        onAdd={addCard}
      />
    </Screen>
  );
}
