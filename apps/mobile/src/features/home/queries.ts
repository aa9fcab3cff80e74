import { useQuery } from '@tanstack/react-query';

import { getHomeOptions } from '@/api';

/** Everything on Home in one request. The persisted cache paints it before the first response. */
export function useHome() {
  return useQuery(getHomeOptions());
}
