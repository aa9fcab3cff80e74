import type { Href } from 'expo-router';

import {
  previewSettlement,
  settleTab,
  type SettlementPaymentRequest,
  type SettlementPreview,
  type Tab,
} from '@/api';
import { formatMoney, i18n, type CurrencyCode } from '@/i18n';
import { useReview } from '@/review';

interface Settlement {
  tabId: string;
  tabName?: string;
  sourceCurrency: CurrencyCode;
  /** By default, all of the user's debts in the plan. */
  payments?: SettlementPaymentRequest[];
  proposalId?: string;
  doneHref?: Href;
}

function describeRemainingDebt({ name, netMinor, currency }: Tab): string {
  return netMinor < 0
    ? i18n.t('tabs.settle.stillOwing', { name, amount: formatMoney(-netMinor, currency) })
    : i18n.t('tabs.settle.nowSettled', { name });
}

export function useSettlementReview(): (settlement: Settlement) => void {
  const openReview = useReview();

  return ({ tabId: id, tabName, sourceCurrency, payments, proposalId, doneHref }) =>
    openReview<SettlementPreview>({
      title: i18n.t('tabs.settleUp'),
      successTitle: i18n.t('tabs.settle.successTitle'),
      loadPreview: async () =>
        (await previewSettlement({ path: { id }, body: { sourceCurrency, payments } })).data,
      confirm: async ({ idempotencyKey, preview }) => {
        const reviewedPayments = preview.payments.map(({ memberId, amountMinor, quoteId }) => ({
          memberId,
          amountMinor,
          quoteId,
        }));
        const { data: tab } = await settleTab({
          path: { id },
          body: { idempotencyKey, proposalId, payments: reviewedPayments },
        });
        return { message: describeRemainingDebt(tab) };
      },
      getSubtitle: (preview) =>
        preview.payments.length > 1
          ? i18n.t('tabs.settle.recipientCount', { count: preview.payments.length })
          : undefined,
      getPayments: (preview) => preview.payments,
      getRows: () => (tabName ? [{ label: i18n.t('tabs.tab'), value: tabName }] : []),
      doneHref,
    });
}
