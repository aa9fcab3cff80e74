import { useState, type ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { getMovementTiming } from './motion';
import { createStyles } from './theme';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

const PRESSED_SCALE = 0.97;

export type TouchableProps = Omit<PressableProps, 'style' | 'children'> & {
  /** `scale` suits buttons and cards, `tint` rows inside a card, and `fade` text and icons. */
  feedback?: 'scale' | 'tint' | 'fade';
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
};

export function Touchable({ feedback = 'scale', style, ...props }: TouchableProps) {
  const styles = useStyles();

  if (feedback === 'scale') return <ScalingPressable {...props} style={style} />;
  return (
    <Pressable
      accessibilityRole="button"
      {...props}
      style={({ pressed }) => [style, pressed && styles[feedback]]}
    />
  );
}

function ScalingPressable({ style, onPressIn, onPressOut, ...props }: TouchableProps) {
  const styles = useStyles();
  const [isPressed, setIsPressed] = useState(false);
  const scale = useSharedValue(1);
  const scaleStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

  function setPressed(nextIsPressed: boolean) {
    setIsPressed(nextIsPressed);
    scale.set(withTiming(nextIsPressed ? PRESSED_SCALE : 1, getMovementTiming('press')));
  }

  return (
    <AnimatedPressable
      accessibilityRole="button"
      {...props}
      onPressIn={(event) => {
        setPressed(true);
        onPressIn?.(event);
      }}
      onPressOut={(event) => {
        setPressed(false);
        onPressOut?.(event);
      }}
      style={[style, scaleStyle, isPressed && styles.dim]}
    />
  );
}

const useStyles = createStyles(({ colors }) => ({
  tint: { backgroundColor: colors.pressed },
  fade: { opacity: 0.55 },
  dim: { opacity: 0.88 },
}));
