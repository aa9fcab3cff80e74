import type { Proposal } from '@/api';
import { buildNoteRows } from '@/features/notes';
import { formatDate, formatMoney, formatRate, i18n } from '@/i18n';
import type { ReviewRow } from '@/review';

const MAX_LISTED_NAME_COUNT = 4;

function joinNames(names: string[]): string {
  if (names.length > MAX_LISTED_NAME_COUNT) {
    const listedNames = names.slice(0, MAX_LISTED_NAME_COUNT - 1);
    const count = names.length - listedNames.length;
    return i18n.t('assistant.proposal.moreNames', { names: listedNames.join(', '), count });
  }
  const [name = ''] = names.slice(-1);
  if (names.length < 2) return name;
  return i18n.t('assistant.proposal.lastName', {
    names: names.slice(0, -1).join(', '),
    name,
  });
}

/** The line under the amount: who or what is at the other end. */
export function describeCounterparty(proposal: Proposal): string {
  const { action, recipients, details, currency, sourceCurrency } = proposal;
  const name = joinNames(recipients.map((recipient) => recipient.name));
  switch (action) {
    case 'request':
      return i18n.t('assistant.proposal.from', { name });
    case 'split':
      return i18n.t('assistant.proposal.with', { name });
    case 'exchange':
      return i18n.t('assistant.proposal.currencyPair', {
        from: sourceCurrency,
        to: details.toCurrency ?? currency,
      });
    case 'savings_in':
      return i18n.t('assistant.proposal.toSavings');
    case 'savings_out':
      return i18n.t('assistant.proposal.toBalance', { currency });
    default:
      return i18n.t('assistant.proposal.to', { name });
  }
}

/** The rows above the total. */
export function buildProposalRows(proposal: Proposal): ReviewRow[] {
  const { details, rate, feeMinor, sourceCurrency } = proposal;
  const { tabName, frequency, startDate, endDate, toCurrency } = details;
  const rows = [
    { label: i18n.t('assistant.proposal.tab'), value: tabName },
    {
      label: i18n.t('assistant.proposal.repeats'),
      value: frequency && i18n.t(`assistant.proposal.frequencies.${frequency}`),
    },
    { label: i18n.t('assistant.proposal.starts'), value: startDate && formatDate(startDate) },
    { label: i18n.t('assistant.proposal.ends'), value: endDate && formatDate(endDate) },
    ...buildNoteRows(details.note),
    {
      label: i18n.t('review.rate'),
      value: rate && formatRate(rate, sourceCurrency, toCurrency ?? proposal.currency),
    },
    {
      label: i18n.t('review.fee'),
      value: feeMinor ? formatMoney(feeMinor, sourceCurrency) : i18n.t('review.noFee'),
    },
  ];
  return rows.filter((row): row is ReviewRow => Boolean(row.value));
}
