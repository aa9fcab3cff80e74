import { useEffect } from 'react';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { useTranslation } from '@/i18n';
import { createStyles, getFadeTiming, radius, typography } from '@/ui';

const DOT_DELAYS_MS = [0, 120, 240];
const DIM_OPACITY = 0.3;

export function TypingIndicator() {
  const { t } = useTranslation();
  const styles = useStyles();

  return (
    <View accessible accessibilityLabel={t('assistant.thread.typing')} style={styles.dots}>
      {DOT_DELAYS_MS.map((delayMs) => (
        <Dot key={delayMs} delayMs={delayMs} />
      ))}
    </View>
  );
}

function Dot({ delayMs }: { delayMs: number }) {
  const styles = useStyles();
  const opacity = useSharedValue(DIM_OPACITY);
  const fadeStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(withDelay(delayMs, withRepeat(withTiming(1, getFadeTiming('enter')), -1, true)));
  }, [delayMs, opacity]);

  return <Animated.View style={[styles.dot, fadeStyle]} />;
}

const useStyles = createStyles(({ colors }) => ({
  dots: { height: typography.body.lineHeight, flexDirection: 'row', alignItems: 'center', gap: 5 },
  dot: { width: 8, height: 8, borderRadius: radius.pill, backgroundColor: colors.textSecondary },
}));
