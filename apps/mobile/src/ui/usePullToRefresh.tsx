import { useState } from 'react';
import { RefreshControl } from 'react-native';

import { useTheme, type ColorName } from './theme';

/** Returns a `refreshControl` element that spins only for a pull, not for background refetches. */
export function usePullToRefresh(
  onRefresh: (() => Promise<unknown>) | undefined,
  color: ColorName = 'textMuted',
) {
  const { colors } = useTheme();
  const [isRefreshing, setIsRefreshing] = useState(false);

  if (onRefresh === undefined) return undefined;
  return (
    <RefreshControl
      refreshing={isRefreshing}
      tintColor={colors[color]}
      colors={[colors.brandText]}
      progressBackgroundColor={colors.card}
      onRefresh={() => {
        setIsRefreshing(true);
        void onRefresh().finally(() => setIsRefreshing(false));
      }}
    />
  );
}
