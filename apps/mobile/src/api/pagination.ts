/** Spread into the generated infinite options of a `{results, next}` list. */
export const PAGINATION = {
  initialPageParam: {},
  getNextPageParam: (page: { next: string | null }) => page.next,
};

export function flattenPages<Row>({ pages }: { pages: { results: Row[] }[] }): Row[] {
  return pages.flatMap((page) => page.results);
}
