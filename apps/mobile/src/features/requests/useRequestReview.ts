import { createRequest, previewRequest } from '@/api';
import { describeIdentity } from '@/features/contacts';
import { buildNoteRows } from '@/features/notes';
import { useTranslation, type CurrencyCode } from '@/i18n';
import { useReview } from '@/review';

interface NewRequest {
  contactId: string;
  amountMinor: number;
  currency: CurrencyCode;
  note?: string;
  proposalId?: string;
}

export function useRequestReview(): (request: NewRequest) => void {
  const { t } = useTranslation();
  const openReview = useReview();

  return ({ note, proposalId, ...terms }) =>
    openReview({
      title: t('requests.reviewTitle'),
      successTitle: t('requests.successTitle'),
      loadPreview: async () => (await previewRequest({ body: terms })).data,
      confirm: async ({ idempotencyKey }) => {
        const { data } = await createRequest({
          body: { ...terms, note, proposalId, idempotencyKey },
        });
        return { message: t('requests.successMessage', { name: data.counterparty.name }) };
      },
      getSubtitle: ({ recipient }) =>
        recipient ? t('requests.from', { name: recipient.name }) : '',
      getRows: ({ recipient }) => [
        ...(recipient
          ? [{ label: t('requests.verifiedAs'), value: describeIdentity(recipient) }]
          : []),
        ...buildNoteRows(note),
      ],
      omittedRows: ['total'],
    });
}
