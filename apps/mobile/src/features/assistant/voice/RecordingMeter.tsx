import type { AudioRecorder } from 'expo-audio';
import { useEffect, useState } from 'react';
import { View } from 'react-native';

import { createStyles, radius, spacing, Text } from '@/ui';

const SAMPLE_INTERVAL_MS = 80;
const BAR_COUNT = 48;
const MIN_BAR_HEIGHT = 3;
const MAX_BAR_HEIGHT = 26;
const SILENCE_DECIBELS = -55;

function getBarHeight(decibels = SILENCE_DECIBELS): number {
  const level = Math.min(1, 1 - decibels / SILENCE_DECIBELS);
  return Math.max(MIN_BAR_HEIGHT, level * MAX_BAR_HEIGHT);
}

/** The elapsed time, and the recent input levels with the newest on the right. */
export function RecordingMeter({ recorder }: { recorder: AudioRecorder }) {
  const styles = useStyles();
  const [elapsedSeconds, setElapsedSeconds] = useState(0);
  const [barHeights, setBarHeights] = useState<number[]>(Array(BAR_COUNT).fill(MIN_BAR_HEIGHT));

  useEffect(() => {
    const intervalId = setInterval(() => {
      const { durationMillis, metering } = recorder.getStatus();
      setElapsedSeconds(Math.floor(durationMillis / 1000));
      setBarHeights((heights) => [...heights.slice(1), getBarHeight(metering)]);
    }, SAMPLE_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, [recorder]);

  return (
    <View style={styles.meter}>
      <View style={styles.dot} />
      <Text
        variant="subhead"
        weight="medium"
        maxFontSizeMultiplier={1.3}
        style={styles.timer}
        testID="recording-timer"
      >
        {`0:${String(elapsedSeconds).padStart(2, '0')}`}
      </Text>
      <View aria-hidden style={styles.bars}>
        {barHeights.map((height, index) => (
          <View key={index} style={[styles.bar, { height }]} />
        ))}
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  meter: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  dot: { width: 8, height: 8, borderRadius: radius.pill, backgroundColor: colors.negative },
  timer: { fontVariant: ['tabular-nums'] },
  bars: {
    flex: 1,
    height: MAX_BAR_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: 2,
    overflow: 'hidden',
  },
  bar: { width: 3, borderRadius: radius.pill, backgroundColor: colors.brandText },
}));
