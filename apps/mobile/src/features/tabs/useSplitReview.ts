import {
  createContactSplit,
  createExpense,
  previewContactSplit,
  previewExpense,
  type SplitPreview,
} from '@/api';
import { formatMoney, i18n, type CurrencyCode } from '@/i18n';
import { useReview, type ReviewRequest } from '@/review';

interface Bill {
  amountMinor: number;
  currency: CurrencyCode;
  description?: string;
  proposalId?: string;
}

/** A bill that the user paid, split equally in a tab or with contacts. */
type Split = Bill & ({ tabId: string; tabName?: string } | { contactIds: string[] });

type SplitCalls = Pick<ReviewRequest<SplitPreview>, 'loadPreview' | 'confirm'>;

function buildShareRows({ shares, tabCurrency }: SplitPreview) {
  return shares.map(({ name, isSelf, amountMinor }) => ({
    label: isSelf ? i18n.t('common.you') : name,
    value: formatMoney(amountMinor, tabCurrency),
  }));
}

function buildTabCalls(id: string, bill: Required<Pick<Bill, 'description'>> & Bill): SplitCalls {
  const body = { ...bill, splitMode: 'equal' } as const;

  return {
    loadPreview: async () => (await previewExpense({ path: { id }, body })).data,
    // The previewed members and conversion are sent back, so a later change cannot alter a share.
    confirm: async ({ idempotencyKey, preview }) => {
      await createExpense({
        path: { id },
        body: {
          ...body,
          idempotencyKey,
          payerId: preview.shares.find((share) => share.isSelf)?.memberId ?? '',
          shares: preview.shares.flatMap(({ memberId }) => (memberId ? [{ memberId }] : [])),
          expectedTabAmountMinor: preview.tabAmountMinor,
        },
      });
      return { rows: buildShareRows(preview) };
    },
  };
}

function buildContactCalls(contactIds: string[], bill: Bill): SplitCalls {
  const body = { ...bill, contactIds };

  return {
    loadPreview: async () => (await previewContactSplit({ body })).data,
    confirm: async ({ idempotencyKey, preview }) => {
      await createContactSplit({ body: { ...body, idempotencyKey } });
      return { rows: buildShareRows(preview) };
    },
  };
}

export function useSplitReview(): (split: Split) => void {
  const openReview = useReview();

  return (split) => {
    const { amountMinor, currency, proposalId } = split;
    const description = split.description || i18n.t('tabs.split.defaultDescription');
    const bill = { amountMinor, currency, description, proposalId };
    const tabName = 'tabId' in split ? split.tabName : undefined;

    openReview({
      title: i18n.t('tabs.split.reviewTitle'),
      successTitle: i18n.t('tabs.form.added'),
      ...('tabId' in split
        ? buildTabCalls(split.tabId, bill)
        : buildContactCalls(split.contactIds, bill)),
      getSubtitle: ({ shares }) => i18n.t('tabs.split.subtitle', { count: shares.length }),
      getRows: (preview) => [
        { label: i18n.t('tabs.form.description'), value: description },
        ...(tabName ? [{ label: i18n.t('tabs.tab'), value: tabName }] : []),
        ...buildShareRows(preview),
      ],
      omittedRows: ['fee', 'total'],
      getFootnote: () => i18n.t('tabs.split.footnote'),
    });
  };
}
