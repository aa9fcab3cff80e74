import { createContext, use } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from './theme';

export const TAB_BAR_HEIGHT = 60;
export const TAB_BAR_MARGIN = spacing.lg;

/** True below the tab navigator, where the floating tab bar covers the bottom of the screen. */
export const HasTabBarContext = createContext(false);

/** The distance from the bottom of the screen to the bottom of the tab bar. */
export function useTabBarOffset(): number {
  return Math.max(useSafeAreaInsets().bottom, spacing.md);
}

/** The height at the bottom of the screen that the tab bar or the home indicator covers. */
export function useBottomInset(): number {
  const insets = useSafeAreaInsets();
  const tabBarOffset = useTabBarOffset();
  return use(HasTabBarContext) ? tabBarOffset + TAB_BAR_HEIGHT : insets.bottom;
}
