import { payRequest, previewRequestPayment, type MoneyRequest } from '@/api';
import { buildNoteRows } from '@/features/notes';
import { useTranslation, type CurrencyCode } from '@/i18n';
import { useReview } from '@/review';

export function useRequestPaymentReview(
  request: MoneyRequest,
): (sourceCurrency: CurrencyCode) => void {
  const { t } = useTranslation();
  const openReview = useReview();
  const path = { id: request.id };

  return (sourceCurrency) =>
    openReview({
      title: t('requests.payTitle'),
      successTitle: t('requests.paidTitle'),
      loadPreview: async () =>
        (await previewRequestPayment({ path, body: { sourceCurrency } })).data,
      confirm: async ({ idempotencyKey, preview }) => {
        const body = { idempotencyKey, quoteId: preview.quote?.id };
        return { transaction: (await payRequest({ path, body })).data };
      },
      getRows: () => buildNoteRows(request.note),
    });
}
