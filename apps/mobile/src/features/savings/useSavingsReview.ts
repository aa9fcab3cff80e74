import type { Href } from 'expo-router';

import {
  createSavingsDeposit,
  createSavingsWithdrawal,
  previewSavingsDeposit,
  previewSavingsWithdrawal,
  type SavingsPreview,
} from '@/api';
import { formatPercent, i18n, useTranslation } from '@/i18n';
import { useReview, type ReviewRow } from '@/review';

import { formatSavingsAmount } from './currency';

const OPERATIONS = {
  deposit: { preview: previewSavingsDeposit, create: createSavingsDeposit },
  withdrawal: { preview: previewSavingsWithdrawal, create: createSavingsWithdrawal },
};

export interface SavingsMove {
  direction: keyof typeof OPERATIONS;
  /** In USD. */
  amountMinor: number;
  proposalId?: string;
}

function buildRows({ rateBps, savingsAfterMinor, balanceAfterMinor }: SavingsPreview): ReviewRow[] {
  const rate = i18n.t('savings.variableRate', { rate: formatPercent(rateBps) });
  const rateRow = { label: i18n.t('savings.interest.rate'), value: rate };
  if (balanceAfterMinor === null || balanceAfterMinor < 0 || savingsAfterMinor < 0) {
    return [rateRow];
  }
  return [
    rateRow,
    { label: i18n.t('savings.moves.savingsAfter'), value: formatSavingsAmount(savingsAfterMinor) },
    { label: i18n.t('savings.moves.walletAfter'), value: formatSavingsAmount(balanceAfterMinor) },
  ];
}

function describeEstimate(preview: SavingsPreview): string | undefined {
  if (preview.refusalCode !== null || preview.yearlyInterestMinor === 0) return undefined;
  return i18n.t('savings.moves.estimate', {
    balance: formatSavingsAmount(preview.savingsAfterMinor),
    interest: formatSavingsAmount(preview.yearlyInterestMinor),
  });
}

/** If the terms are not accepted yet, Review leads to them and reopens afterwards. */
export function useSavingsReview(doneHref?: Href): (move: SavingsMove) => void {
  const { t } = useTranslation();
  const openReview = useReview();

  return ({ direction, amountMinor, proposalId }) =>
    openReview({
      title: t(`savings.moves.${direction}.title`),
      successTitle: t(`savings.moves.${direction}.successTitle`),
      loadPreview: async () =>
        (await OPERATIONS[direction].preview({ body: { amountMinor } })).data,
      confirm: async ({ idempotencyKey }) => {
        const { data } = await OPERATIONS[direction].create({
          body: { amountMinor, proposalId, idempotencyKey },
        });
        return { transaction: data };
      },
      getSubtitle: () => t(`savings.moves.${direction}.subtitle`),
      getRows: buildRows,
      omittedRows: ['total', 'balanceAfter'],
      getFootnote: describeEstimate,
      remedies: {
        savings_terms_required: { label: t('savings.terms.remedy'), href: '/savings/terms' },
      },
      doneHref,
    });
}
