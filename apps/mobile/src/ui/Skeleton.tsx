import { useEffect } from 'react';
import type { DimensionValue } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { useTheme, type ColorName } from './theme';

const PULSE_DURATION_MS = 900;

type SkeletonProps = {
  width?: DimensionValue;
  height?: number;
  radius?: number;
  color?: ColorName;
};

/** One pulsing block. Compose blocks in the shape of the content that is loading. */
export function Skeleton({
  width = '100%',
  height = 14,
  radius = 7,
  color = 'fill',
}: SkeletonProps) {
  const { colors } = useTheme();
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.55, { duration: PULSE_DURATION_MS }), -1, true));
  }, [opacity]);

  return (
    <Animated.View
      style={[{ width, height, borderRadius: radius, backgroundColor: colors[color] }, pulseStyle]}
    />
  );
}
