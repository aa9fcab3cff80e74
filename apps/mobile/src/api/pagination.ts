/** Spread into the generated infinite options of a `{results, next}` list. */
export const PAGINATION = {
  initialPageParam: {},
  getNextPageParam: (page: { next: string | null }) => page.next,
};

/** The `select` of such a list: the rows of every loaded page. */
export function flattenPages<TRow>({ pages }: { pages: { results: TRow[] }[] }): TRow[] {
  return pages.flatMap((page) => page.results);
}
