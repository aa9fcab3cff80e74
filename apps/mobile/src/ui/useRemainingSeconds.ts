import { useCallback, useSyncExternalStore } from 'react';

const TICK_INTERVAL_MS = 250;

/** Counts whole seconds down to `deadlineMs`, a time on the device's clock, and stops at 0. */
export function useRemainingSeconds(deadlineMs: number): number {
  const subscribe = useCallback(
    (onTick: () => void) => {
      const intervalId = setInterval(() => {
        if (Date.now() >= deadlineMs) clearInterval(intervalId);
        onTick();
      }, TICK_INTERVAL_MS);
      return () => clearInterval(intervalId);
    },
    [deadlineMs],
  );

  return useSyncExternalStore(subscribe, () =>
    Math.max(0, Math.ceil((deadlineMs - Date.now()) / 1000)),
  );
}
