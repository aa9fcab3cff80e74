import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { Icon, type IconName } from './Icon';
import { getMovementTiming } from './motion';
import { radius, tones, useTheme, type Tone } from './theme';

const appearances = {
  success: { icon: 'checkmark', tone: 'positive' },
  pending: { icon: 'time-outline', tone: 'warning' },
  failed: { icon: 'close', tone: 'negative' },
} satisfies Record<string, { icon: IconName; tone: Tone }>;

/** The large mark of a result. The title beside it states the status in words. */
export function StatusMark({ status }: { status: keyof typeof appearances }) {
  const { colors } = useTheme();
  const { icon, tone } = appearances[status];
  const scale = useSharedValue(0.6);
  const scaleStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

  useEffect(() => {
    scale.set(withTiming(1, getMovementTiming('enter')));
  }, [scale]);

  return (
    <View
      style={[styles.circle, styles.outer, { backgroundColor: colors[tones[tone].background] }]}
    >
      <Animated.View
        style={[
          styles.circle,
          styles.inner,
          { backgroundColor: colors[tones[tone].foreground] },
          scaleStyle,
        ]}
      >
        <Icon name={icon} size={40} color="card" />
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill },
  outer: { width: 104, height: 104 },
  inner: { width: 72, height: 72 },
});
