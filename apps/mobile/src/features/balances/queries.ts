import { useQuery } from '@tanstack/react-query';

import { getBalancesOptions } from '@/api';

export function useBalances() {
  return useQuery({ ...getBalancesOptions(), select: ({ balances }) => balances });
}
