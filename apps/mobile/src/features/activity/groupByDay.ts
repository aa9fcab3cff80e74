import type { Transaction } from '@/api';
import { formatIsoDate } from '@/i18n';

export type DayListItem =
  | { type: 'day'; key: string; isoDate: string }
  | { type: 'row'; key: string; transaction: Transaction; isFirst: boolean; isLast: boolean };

/** Flattens sorted transactions into day headers and rows, by the device's time zone. */
export function groupByDay(transactions: Transaction[]): DayListItem[] {
  const isoDates = transactions.map(({ createdAt }) => formatIsoDate(createdAt));

  return transactions.flatMap((transaction, index): DayListItem[] => {
    const isoDate = isoDates[index] ?? '';
    const isFirst = isoDate !== isoDates[index - 1];
    const isLast = isoDate !== isoDates[index + 1];
    const row = { type: 'row', key: transaction.id, transaction, isFirst, isLast } as const;
    return isFirst ? [{ type: 'day', key: isoDate, isoDate }, row] : [row];
  });
}
