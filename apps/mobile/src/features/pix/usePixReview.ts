import { createPixPayment, getPixParse, previewPixPayment } from '@/api';
import { buildNoteRows } from '@/features/notes';
import { useTranslation } from '@/i18n';
import { useReview } from '@/review';

import { ADD_FUNDS_HREF, EXCHANGE_TO_USD_HREF, getReceiptHref } from './links';

export interface PixPayment {
  parseId: string;
  /** Defaults to the code's amount. */
  brlMinor?: number;
  note?: string;
  proposalId?: string;
}

export function usePixReview(): (payment: PixPayment) => void {
  const { t } = useTranslation();
  const openReview = useReview();

  return ({ parseId, brlMinor, note, proposalId }) =>
    openReview({
      title: t('pix.payment.title'),
      successTitle: t('pix.review.successTitle'),
      loadPreview: async ({ isOverridden: allowDuplicate }) => {
        const [{ data: preview }, { data: parse }] = await Promise.all([
          previewPixPayment({ body: { parseId, brlMinor, allowDuplicate } }),
          getPixParse({ path: { id: parseId } }),
        ]);
        const recipient = {
          name: parse.payeeName,
          verifiedName: parse.institutionName,
          handle: '',
        };
        return { ...preview, recipient, parse, allowDuplicate };
      },
      confirm: async ({ idempotencyKey, preview: { quote, allowDuplicate } }) => {
        // A payment from USD to BRL always has a quote.
        const quoteId = quote!.id;
        const { data } = await createPixPayment({
          body: { idempotencyKey, parseId, brlMinor, quoteId, note, proposalId, allowDuplicate },
        });
        return {
          transaction: data,
          detailsLink: { label: t('pix.review.showReceipt'), href: getReceiptHref(data.id) },
        };
      },
      getRows: ({ parse }) => [
        { label: t('pix.key.label'), value: parse.maskedKey },
        ...buildNoteRows(note),
      ],
      getFootnote: () => t('pix.review.footnote'),
      remedies: {
        insufficient_balance: [
          { label: t('review.addFunds'), href: ADD_FUNDS_HREF },
          { label: t('pix.exchangeToUsd'), href: EXCHANGE_TO_USD_HREF },
        ],
      },
      override: { refusalCode: 'pix_duplicate', label: t('pix.review.payAgain') },
    });
}
