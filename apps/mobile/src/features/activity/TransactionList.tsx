import { getCreatedAt, PagedList, type PagedListProps, type Transaction } from '@/api';
import type { CurrencyCode } from '@/i18n';

import { TransactionRow } from './TransactionRow';

type TransactionListProps = Omit<PagedListProps<Transaction>, 'renderRow' | 'getTimestamp'> & {
  listCurrency?: CurrencyCode;
};

/** Transactions as one card a day. */
export function TransactionList({ listCurrency, ...listProps }: TransactionListProps) {
  return (
    <PagedList
      {...listProps}
      testID="transaction-list"
      getTimestamp={getCreatedAt}
      renderRow={(transaction) => (
        <TransactionRow transaction={transaction} showDay={false} listCurrency={listCurrency} />
      )}
    />
  );
}
