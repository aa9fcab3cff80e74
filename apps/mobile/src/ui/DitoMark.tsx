import { View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';

import { useTheme } from './theme';

// The same geometry as assets/mark.svg, from which the icons are exported.
const BUBBLE_PATH =
  'M31 22H51A26 26 0 0 1 51 74H40L28.2 82.3A2 2 0 0 1 25 80.7V28A6 6 0 0 1 31 22Z';
const CHECK_PATH = 'M38.5 48.5L46.5 56.5L62 40';

type DitoMarkProps = {
  size?: number;
  /** `tile` is the app icon. `onBrand` is the bubble alone, for a lime surface. */
  variant?: 'tile' | 'onBrand';
};

/** A speech bubble shaped like a D, with a check mark: said and done. */
export function DitoMark({ size = 56, variant = 'tile' }: DitoMarkProps) {
  const { colors } = useTheme();
  const isTile = variant === 'tile';

  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox={isTile ? '0 0 100 100' : '20 21 62 62'}>
        {isTile && <Rect width={100} height={100} rx={28} fill={colors.brand} />}
        <Path d={BUBBLE_PATH} fill={colors.onBrand} />
        <Path
          d={CHECK_PATH}
          fill="none"
          stroke={colors.brand}
          strokeWidth={7}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
}
