import { Easing, ReduceMotion, type WithTimingConfig } from 'react-native-reanimated';

export const durationsMs = { press: 100, state: 200, data: 260, enter: 300, exit: 200 } as const;

type MotionName = keyof typeof durationsMs;

const easeOut = Easing.out(Easing.cubic);

/** Timing for position and scale. Reanimated skips it when Reduce Motion is on. */
export function getMovementTiming(name: MotionName): WithTimingConfig {
  return { duration: durationsMs[name], easing: easeOut, reduceMotion: ReduceMotion.System };
}

/** Timing for opacity, which also runs when Reduce Motion is on. */
export function getFadeTiming(name: MotionName): WithTimingConfig {
  return { duration: durationsMs[name], easing: easeOut, reduceMotion: ReduceMotion.Never };
}
