/** Spread into the generated infinite options of a `{results, next}` list. */
export const PAGINATION = {
  initialPageParam: {},
  getNextPageParam: (page: { next: string | null }) => page.next,
};
