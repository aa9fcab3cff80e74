import {
  keepPreviousData,
  useInfiniteQuery,
  useMutation,
  useQuery,
  useQueryClient,
  type InfiniteData,
  type QueryClient,
} from '@tanstack/react-query';

import {
  flattenPages,
  getHomeQueryKey,
  getStatement,
  getTransactionOptions,
  listRequestsInfiniteOptions,
  listTransactionsInfiniteOptions,
  listTransactionsInfiniteQueryKey,
  PAGINATION,
  useConnectivity,
  type GetStatementData,
  type Home,
  type TransactionPage,
} from '@/api';
import { formatIsoDate } from '@/i18n';
import { useServices } from '@/services';

export type TransactionFilters = NonNullable<GetStatementData['query']>;

const STATEMENT_TIMEOUT_MS = 60_000;

export function useTransactions(filters: TransactionFilters) {
  const isOnline = useConnectivity() === 'online';

  return useInfiniteQuery({
    ...listTransactionsInfiniteOptions({ query: filters }),
    ...PAGINATION,
    select: flattenPages,
    // While offline the previous rows would stay for good and pass for the new filter's result.
    placeholderData: isOnline ? keepPreviousData : undefined,
  });
}

export function useOpenRequests() {
  return useInfiniteQuery({
    ...listRequestsInfiniteOptions({ query: { status: 'open' } }),
    ...PAGINATION,
    select: flattenPages,
  });
}

function findListedTransaction(queryClient: QueryClient, id: string) {
  const home = queryClient.getQueryState<Home>(getHomeQueryKey());
  const lists = queryClient
    .getQueryCache()
    .findAll({ queryKey: listTransactionsInfiniteQueryKey() })
    .map(({ state }) => ({
      transactions: (state.data as InfiniteData<TransactionPage> | undefined)?.pages.flatMap(
        (page) => page.results,
      ),
      updatedAt: state.dataUpdatedAt,
    }));

  return [
    { transactions: home?.data?.latestTransactions, updatedAt: home?.dataUpdatedAt },
    ...lists,
  ]
    .map(({ transactions, updatedAt }) => ({
      transaction: transactions?.find((transaction) => transaction.id === id),
      updatedAt,
    }))
    .find(({ transaction }) => transaction !== undefined);
}

/** Starts from the row of a cached list, so the detail opens at once, and also offline. */
export function useTransaction(id: string) {
  const queryClient = useQueryClient();

  return useQuery({
    ...getTransactionOptions({ path: { id } }),
    initialData: () => {
      const transaction = findListedTransaction(queryClient, id)?.transaction;
      return transaction && { ...transaction, party: null };
    },
    initialDataUpdatedAt: () => findListedTransaction(queryClient, id)?.updatedAt,
    refetchOnMount: 'always',
  });
}

export function useShareStatement() {
  const { shareService } = useServices();

  return useMutation({
    mutationFn: async (filters: TransactionFilters) => {
      const { data } = await getStatement({
        query: filters,
        timeout: STATEMENT_TIMEOUT_MS,
        // The generated default for CSV is `text`, which would leave a JSON refusal unparsed.
        responseType: undefined,
        throwOnError: true,
      });
      await shareService.shareFile({
        name: `dito-statement-${formatIsoDate(new Date())}.csv`,
        mimeType: 'text/csv',
        // Decoding the response can remove the byte order mark that Excel needs to read UTF-8.
        content: data.replace(/^\uFEFF?/, '\uFEFF'),
      });
    },
    meta: { invalidate: false },
  });
}
