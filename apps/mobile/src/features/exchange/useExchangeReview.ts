import { createQuote, createTransaction, previewTransaction, type CreateQuoteRequest } from '@/api';
import { formatMoney, useTranslation } from '@/i18n';
import { useReview } from '@/review';

type Exchange = CreateQuoteRequest & { proposalId?: string };

export function useExchangeReview(): (exchange: Exchange) => void {
  const { t } = useTranslation();
  const openReview = useReview();

  return ({ proposalId, ...terms }) =>
    openReview({
      title: t('exchange.reviewTitle'),
      successTitle: t('exchange.successTitle'),
      loadPreview: async () => {
        const { data: quote } = await createQuote({ body: terms });
        const { data } = await previewTransaction({
          body: { type: 'exchange', quoteId: quote.id },
        });
        return { ...data, fromAmountMinor: quote.fromAmountMinor };
      },
      confirm: async ({ idempotencyKey, preview }) => {
        const { data } = await createTransaction({
          body: { idempotencyKey, type: 'exchange', quoteId: preview.quote?.id, proposalId },
        });
        return { transaction: data };
      },
      getSubtitle: ({ currency }) => t('exchange.toBalance', { currency }),
      getRows: ({ fromAmountMinor, sourceCurrency }) => [
        { label: t('exchange.from'), value: formatMoney(fromAmountMinor, sourceCurrency) },
      ],
    });
}
