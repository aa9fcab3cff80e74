import type { PreviewExpenseRequest, ShareInputRequest, Tab, TabEntry, Transaction } from '@/api';
import { formatAmountText, parseAmount, type CurrencyCode } from '@/i18n';

export const MAX_DESCRIPTION_LENGTH = 140;

export type SplitMode = TabEntry['splitMode'];

/** One member's input in each mode, so that switching modes loses nothing. */
export interface ShareValues {
  /** 0 leaves the member out of an equal or a shares split. */
  weight: number;
  amountText: string;
}

export interface ExpenseValues {
  amountText: string;
  currency: CurrencyCode;
  description: string;
  payerId: string;
  splitMode: SplitMode;
  /** By member id. A member who is missing takes no part. */
  shareValues: Record<string, ShareValues>;
}

export type SplitValues = Omit<ExpenseValues, 'description' | 'payerId'>;

export const EMPTY_SHARE: ShareValues = { weight: 0, amountText: '' };

/** The values of a new expense. A payment gives the amount that the other side received. */
export function buildNewValues(tab: Tab, payment?: Transaction): ExpenseValues {
  const currency = payment?.counterCurrency ?? payment?.currency ?? tab.currency;
  const members = tab.members.filter((member) => !member.hasLeft);

  return {
    amountText: payment
      ? formatAmountText(payment.counterAmountMinor ?? payment.amountMinor, currency)
      : '',
    currency,
    description: payment ? (payment.note || payment.title).slice(0, MAX_DESCRIPTION_LENGTH) : '',
    payerId: tab.ownMemberId,
    splitMode: 'equal',
    shareValues: Object.fromEntries(members.map(({ id }) => [id, { ...EMPTY_SHARE, weight: 1 }])),
  };
}

export function buildEditedValues(expense: TabEntry): ExpenseValues {
  const { amountMinor, currency, description, payerId, splitMode, shares } = expense;
  // The weight of an exact share is its amount in the expense's currency.
  const buildShareValues = (weight: number): ShareValues =>
    splitMode === 'exact'
      ? { weight: 1, amountText: formatAmountText(weight, currency) }
      : { weight, amountText: '' };

  return {
    amountText: formatAmountText(amountMinor, currency),
    currency,
    description,
    payerId,
    splitMode,
    shareValues: Object.fromEntries(
      shares.map(({ memberId, weight }) => [memberId, buildShareValues(weight)]),
    ),
  };
}

/** An empty share is 0. Text that is not an amount is null. */
export function parseShareAmount(text: string, currency: CurrencyCode): number | null {
  const { amountMinor, error } = parseAmount(text, currency);
  return error === 'empty' || error === 'zero' ? 0 : amountMinor;
}

/** Returns the split to preview or save, or null while any of its amounts cannot be parsed. */
export function buildSplit(values: SplitValues): PreviewExpenseRequest | null {
  const { currency, splitMode } = values;
  const { amountMinor } = parseAmount(values.amountText, currency);
  if (amountMinor === null) return null;

  const shares: ShareInputRequest[] = [];
  for (const [memberId, { weight, amountText }] of Object.entries(values.shareValues)) {
    if (splitMode === 'exact') {
      const shareMinor = parseShareAmount(amountText, currency);
      if (shareMinor === null) return null;
      if (shareMinor > 0) shares.push({ memberId, amountMinor: shareMinor });
    } else if (weight > 0) {
      shares.push({ memberId, weight });
    }
  }
  return { amountMinor, currency, splitMode, shares };
}
