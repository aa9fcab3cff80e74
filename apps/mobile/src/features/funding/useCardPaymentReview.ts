import {
  createDeposit,
  createWithdrawal,
  previewDeposit,
  previewWithdrawal,
  type Card,
  type Money,
} from '@/api';
import { useTranslation } from '@/i18n';
import { useReview } from '@/review';

import { getCardLabel } from './describeCard';

const OPERATIONS = {
  deposit: { preview: previewDeposit, create: createDeposit },
  withdrawal: { preview: previewWithdrawal, create: createWithdrawal },
};

export type CardPaymentType = keyof typeof OPERATIONS;

export function useCardPaymentReview(type: CardPaymentType): (card: Card, amount: Money) => void {
  const { t } = useTranslation();
  const openReview = useReview();
  const { preview, create } = OPERATIONS[type];

  return (card, amount) => {
    const body = { cardId: card.id, ...amount };
    openReview({
      title: t(`funding.${type}.title`),
      successTitle: t(`funding.${type}.successTitle`),
      loadPreview: async () => (await preview({ body })).data,
      confirm: async ({ idempotencyKey }) => ({
        transaction: (await create({ body: { ...body, idempotencyKey } })).data,
      }),
      getSubtitle: () => t(`funding.${type}.subtitle`, { card: getCardLabel(card) }),
      remedies: { insufficient_balance: null },
    });
  };
}
