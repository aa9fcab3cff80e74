import { BalancesGate } from '@/features/balances';
import { useTranslation } from '@/i18n';

import { CardPaymentForm } from './CardPaymentForm';
import { CardsGate } from './CardsGate';
import type { CardPaymentType } from './useCardPaymentReview';

function CardPaymentScreen({ type }: { type: CardPaymentType }) {
  const { t } = useTranslation();
  const title = t(`funding.${type}.title`);

  return (
    <BalancesGate title={title}>
      {(balances) => (
        <CardsGate title={title}>
          {(cards) => <CardPaymentForm type={type} balances={balances} cards={cards} />}
        </CardsGate>
      )}
    </BalancesGate>
  );
}

export function AddFundsScreen() {
  return <CardPaymentScreen type="deposit" />;
}

export function WithdrawScreen() {
  return <CardPaymentScreen type="withdrawal" />;
}
