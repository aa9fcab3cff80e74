import { createTransaction, previewTransaction } from '@/api';
import { buildNoteRows } from '@/features/notes';
import { useTranslation, type CurrencyCode } from '@/i18n';
import { useReview } from '@/review';

/** `amountMinor` and `currency` are what the recipient gets. */
export interface Send {
  contactId: string;
  amountMinor: number;
  currency: CurrencyCode;
  sourceCurrency: CurrencyCode;
  note?: string;
  proposalId?: string;
}

export function useSendReview(): (send: Send) => void {
  const { t } = useTranslation();
  const openReview = useReview();

  return ({ sourceCurrency, ...send }) =>
    openReview({
      title: t('send.reviewTitle'),
      successTitle: t('send.successTitle'),
      loadPreview: async () =>
        (await previewTransaction({ body: { ...send, type: 'send', sourceCurrency } })).data,
      confirm: async ({ idempotencyKey, preview }) => {
        const { data } = await createTransaction({
          body: { ...send, type: 'send', idempotencyKey, quoteId: preview.quote?.id },
        });
        return { transaction: data };
      },
      getRows: () => buildNoteRows(send.note),
    });
}
