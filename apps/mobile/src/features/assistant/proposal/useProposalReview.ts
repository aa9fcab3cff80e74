import type { Proposal } from '@/api';
import { useExchangeReview } from '@/features/exchange';
import { usePixReview } from '@/features/pix';
import { useScheduleReview } from '@/features/recurring';
import { useRequestReview } from '@/features/requests';
import { useSavingsReview } from '@/features/savings';
import { useSendReview } from '@/features/send';
import { useSettlementReview, useSplitReview } from '@/features/tabs';

/** The API leaves a field null unless the Proposal's action uses it. */
function requireField<Value>(value: Value | null | undefined): Value {
  if (value === null || value === undefined)
    throw new Error('proposal lacks a field of its action');
  return value;
}

/** Returns a function that opens the same Review for a Proposal as the action's own screen does. */
export function useProposalReview(): (proposal: Proposal) => void {
  const reviewSend = useSendReview();
  const reviewRequest = useRequestReview();
  const reviewExchange = useExchangeReview();
  const reviewSplit = useSplitReview();
  const reviewSettlement = useSettlementReview();
  const reviewSchedule = useScheduleReview();
  const reviewPix = usePixReview();
  const reviewSavingsMove = useSavingsReview();

  return (proposal) => {
    const { id: proposalId, amountMinor, currency, sourceCurrency, details } = proposal;
    const terms = { proposalId, amountMinor, currency, note: details.note };
    const tabName = details.tabName ?? undefined;
    const contactIds = proposal.recipients.flatMap(({ contactId }) => contactId ?? []);

    switch (proposal.action) {
      case 'send':
        return reviewSend({ ...terms, contactId: requireField(contactIds[0]), sourceCurrency });
      case 'request':
        return reviewRequest({ ...terms, contactId: requireField(contactIds[0]) });
      case 'exchange':
        return reviewExchange({
          proposalId,
          amountMinor,
          fromCurrency: requireField(details.fromCurrency),
          toCurrency: requireField(details.toCurrency),
          fixedSide: requireField(details.fixedSide),
        });
      case 'split':
        return reviewSplit({
          proposalId,
          amountMinor,
          currency,
          description: details.note,
          ...(details.tabId ? { tabId: details.tabId, tabName } : { contactIds }),
        });
      case 'settle':
        return reviewSettlement({
          proposalId,
          tabId: requireField(details.tabId),
          tabName,
          sourceCurrency,
        });
      case 'recurring':
        return reviewSchedule({
          ...terms,
          contactId: requireField(contactIds[0]),
          frequency: requireField(details.frequency),
          startDate: requireField(details.startDate),
          endDate: details.endDate,
        });
      case 'pix':
        return reviewPix({
          proposalId,
          parseId: requireField(details.pixParseId),
          brlMinor: amountMinor,
          note: details.note,
        });
      case 'savings_in':
        return reviewSavingsMove({ proposalId, amountMinor, direction: 'deposit' });
      case 'savings_out':
        return reviewSavingsMove({ proposalId, amountMinor, direction: 'withdrawal' });
    }
  };
}
