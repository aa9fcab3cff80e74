import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedProps,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';

import { useTranslation } from '@/i18n';

import { Text } from './Text';
import { useTheme } from './theme';

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

const SIZE = 34;
const STROKE_WIDTH = 3;
const RING_RADIUS = (SIZE - STROKE_WIDTH) / 2;
const CIRCUMFERENCE = 2 * Math.PI * RING_RADIUS;
const WARNING_SECONDS = 5;

type CountdownRingProps = { remainingSeconds: number; totalSeconds: number };

/** Draws the caller's countdown and interpolates between its whole seconds. */
export function CountdownRing({ remainingSeconds, totalSeconds }: CountdownRingProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const color = remainingSeconds <= WARNING_SECONDS ? 'warning' : 'brandText';
  const fraction = useSharedValue(remainingSeconds / totalSeconds);
  const arcProps = useAnimatedProps(() => ({
    strokeDashoffset: CIRCUMFERENCE * (1 - fraction.get()),
  }));

  useEffect(() => {
    fraction.set(
      withTiming(remainingSeconds / totalSeconds, { duration: 1000, easing: Easing.linear }),
    );
  }, [fraction, remainingSeconds, totalSeconds]);

  const circleProps = {
    cx: SIZE / 2,
    cy: SIZE / 2,
    r: RING_RADIUS,
    strokeWidth: STROKE_WIDTH,
    fill: 'none',
  };

  return (
    <View
      accessible
      accessibilityRole="timer"
      accessibilityLabel={t('common.secondsLeft', { count: remainingSeconds })}
      style={styles.container}
    >
      <View style={styles.ring}>
        <Svg width={SIZE} height={SIZE}>
          <Circle {...circleProps} stroke={colors.border} />
          <AnimatedCircle
            {...circleProps}
            stroke={colors[color]}
            strokeDasharray={CIRCUMFERENCE}
            strokeLinecap="round"
            animatedProps={arcProps}
          />
        </Svg>
      </View>
      <Text variant="caption" weight="bold" color={color} allowFontScaling={false}>
        {remainingSeconds}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { width: SIZE, height: SIZE, alignItems: 'center', justifyContent: 'center' },
  ring: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
