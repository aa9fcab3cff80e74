import { useWindowDimensions } from 'react-native';

const LARGE_FONT_SCALE = 1.35;

/** True when side-by-side labels and values no longer fit and must stack vertically. */
export function useIsLargeText(): boolean {
  return useWindowDimensions().fontScale >= LARGE_FONT_SCALE;
}
