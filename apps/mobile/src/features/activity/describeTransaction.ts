import type { Money, Transaction, TransactionDetail } from '@/api';
import { formatDateTime, formatMoney, formatRate, i18n, type CurrencyCode } from '@/i18n';

export type Fact = { label: string; value: string; emphasized?: boolean };

const REFERENCE_LENGTH = 8;

export function hasMovedNoMoney({ status }: Transaction): boolean {
  return status === 'failed' || status === 'cancelled';
}

function getCounterAmount({ counterAmountMinor, counterCurrency }: Transaction): Money | null {
  if (counterAmountMinor === null || counterCurrency === null) return null;
  return { amountMinor: counterAmountMinor, currency: counterCurrency };
}

/**
 * Returns the signed amount of a row and the other side of its conversion. An exchange leads with
 * what it bought, except in the list of the `listCurrency` that it spent.
 */
export function getDisplayedAmounts(
  transaction: Transaction,
  listCurrency?: CurrencyCode,
): { primary: Money; secondary: Money | null } {
  const ownAmount = { amountMinor: transaction.signedTotalMinor, currency: transaction.currency };
  const counterAmount = getCounterAmount(transaction);
  const leadsWithCounter = transaction.type === 'exchange' && listCurrency !== transaction.currency;

  return counterAmount && leadsWithCounter
    ? { primary: counterAmount, secondary: ownAmount }
    : { primary: ownAmount, secondary: counterAmount };
}

export function getAmountFacts(transaction: Transaction): Fact[] {
  const { type, amountMinor, feeMinor, totalMinor, currency, rate } = transaction;
  const counterAmount = getCounterAmount(transaction);
  const hasFee = feeMinor > 0;

  return [
    { label: i18n.t('activity.detail.amount'), value: formatMoney(amountMinor, currency) },
    {
      label: i18n.t('activity.detail.fee'),
      value: hasFee ? formatMoney(feeMinor, currency) : i18n.t('activity.detail.noFee'),
    },
    hasFee && {
      label: i18n.t('activity.detail.total'),
      value: formatMoney(totalMinor, currency),
      emphasized: true,
    },
    counterAmount &&
      rate !== null && {
        label: i18n.t('activity.detail.rate'),
        value: formatRate(rate, currency, counterAmount.currency),
      },
    counterAmount && {
      label: i18n.t(type === 'exchange' ? 'activity.detail.youGet' : 'activity.detail.theyGet'),
      value: formatMoney(counterAmount.amountMinor, counterAmount.currency),
    },
  ].filter((fact) => !!fact);
}

export function getRecordFacts({ id, type, party, note, createdAt }: TransactionDetail): Fact[] {
  return [
    party && {
      label: i18n.t(type === 'send' ? 'activity.detail.to' : 'activity.detail.from'),
      value: i18n.t('activity.detail.person', {
        name: party.person.verifiedName,
        handle: party.person.handle,
      }),
    },
    note !== '' && { label: i18n.t('notes.label'), value: note },
    { label: i18n.t('activity.detail.date'), value: formatDateTime(createdAt) },
    {
      label: i18n.t('activity.detail.reference'),
      value: id.slice(0, REFERENCE_LENGTH).toUpperCase(),
    },
  ].filter((fact) => !!fact);
}

/** The text of a shared receipt. It names a person by verified name, not the private nickname. */
export function formatReceipt(transaction: TransactionDetail): string {
  const { type, status, title, party, failureReason } = transaction;
  const statusName = i18n.t(`activity.statuses.${status}`);
  const facts: Fact[] = [
    { label: i18n.t('activity.detail.type'), value: i18n.t(`activity.types.${type}`) },
    {
      label: i18n.t('activity.detail.status'),
      value: failureReason ? `${statusName} (${failureReason})` : statusName,
    },
    ...getAmountFacts(transaction),
    ...getRecordFacts(transaction),
  ];

  return [
    i18n.t('activity.detail.receiptTitle', { title: party?.person.verifiedName ?? title }),
    '',
    ...facts.map(({ label, value }) => `${label}: ${value}`),
  ].join('\n');
}
