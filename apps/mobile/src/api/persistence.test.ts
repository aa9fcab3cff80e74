import { dehydrate, QueryClient } from '@tanstack/react-query';

import { getBalancesOptions, listTransactionsInfiniteQueryKey, listTransactionsQueryKey } from '.';
import { createPersistOptions } from './persistence';

async function getPersistedData({ queryKey, meta }, data) {
  const queryClient = new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } });
  await queryClient.fetchQuery({ queryKey, meta, queryFn: () => data });
  const { queries } = dehydrate(queryClient, createPersistOptions().dehydrateOptions);
  return queries[0]?.state.data;
}

it('persists only the first page of a list', async () => {
  const queryKey = listTransactionsInfiniteQueryKey();

  const data = await getPersistedData({ queryKey }, { pages: ['a', 'b'], pageParams: [{}, 'b'] });

  expect(data).toEqual({ pages: ['a'], pageParams: [{}] });
});

it.each([
  ['a search', { queryKey: listTransactionsQueryKey({ query: { search: 'rent' } }) }],
  ['a query that opts out', { ...getBalancesOptions(), meta: { persist: false } }],
  ['a query that is no API operation', { queryKey: ['reviewPreview'] }],
])('does not persist %s', async (_name, options) => {
  expect(await getPersistedData(options, {})).toBeUndefined();
});
