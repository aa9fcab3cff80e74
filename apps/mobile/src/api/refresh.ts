import type { InfiniteData, Query, QueryClient, QueryFunction } from '@tanstack/react-query';

import { PAGINATION } from './pagination';

const MAX_REFETCHED_PAGE_COUNT = 3;

interface Page {
  results: { id: string }[];
  next: string | null;
}

type List = InfiniteData<Page>;

/** True for a list whose refetch, one request a loaded page, is too slow to run unprompted. */
export function isLongList({ state }: { state: { data: unknown } }): boolean {
  const pageCount = (state.data as Partial<List> | undefined)?.pages?.length ?? 0;
  return pageCount > MAX_REFETCHED_PAGE_COUNT;
}

/** Puts a current first page on `list`, and keeps the loaded rows that follow its last row. */
export function mergeFirstPage(list: List, firstPage: Page): List {
  const loadedIds = list.pages.flatMap(({ results }) => results.map(({ id }) => id));
  const lastIndex = loadedIds.findIndex((id) => id === firstPage.results.at(-1)?.id);
  // Without a common row, unloaded rows may lie between the two.
  if (lastIndex === -1 || firstPage.next === null) {
    return { pages: [firstPage], pageParams: list.pageParams.slice(0, 1) };
  }

  const keptIds = new Set(loadedIds.slice(lastIndex + 1));
  firstPage.results.forEach(({ id }) => keptIds.delete(id));
  const pages = list.pages.map((page, index) => {
    const keptRows = page.results.filter(({ id }) => keptIds.has(id));
    return { ...page, results: index === 0 ? [...firstPage.results, ...keptRows] : keptRows };
  });
  return { ...list, pages };
}

async function refreshFirstPage(queryClient: QueryClient, query: Query): Promise<void> {
  const queryKey = [...query.queryKey, 'firstPage'];
  // A request in flight may predate the change, and would otherwise be reused.
  await queryClient.cancelQueries({ queryKey });
  const { pages } = await queryClient.fetchInfiniteQuery<Page>({
    ...PAGINATION,
    queryKey,
    queryFn: query.options.queryFn as QueryFunction<Page, typeof query.queryKey, unknown>,
    staleTime: 0,
    gcTime: 0,
    meta: { persist: false },
  });
  const [firstPage] = pages;
  if (!firstPage) return;
  queryClient.setQueryData<List>(query.queryKey, (list) => list && mergeFirstPage(list, firstPage));
}

/** Refetches the queries on screen in a bounded number of requests: a long list gets one. */
export async function refreshQueries(queryClient: QueryClient): Promise<void> {
  const longLists = queryClient.getQueryCache().findAll({ type: 'active', predicate: isLongList });
  await Promise.allSettled([
    queryClient.invalidateQueries({ predicate: (query) => !longLists.includes(query) }),
    ...longLists.map((query) => refreshFirstPage(queryClient, query)),
  ]);
}
