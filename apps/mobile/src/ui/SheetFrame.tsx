import { useSyncExternalStore } from 'react';
import { AppState, StyleSheet, useWindowDimensions, View, type ViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useDebounce } from 'use-debounce';

import { useKeyboardHeight } from './useKeyboardHeight';

const RESIZE_SETTLE_MS = 100;

/** True briefly after the window's height changes, as in Android's split screen. */
function useIsResizing(): boolean {
  const { height } = useWindowDimensions();
  const [settledHeight] = useDebounce(height, RESIZE_SETTLE_MS);
  return height !== settledHeight;
}

function subscribeToAppState(listener: () => void): () => void {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

function useIsInBackground(): boolean {
  return useSyncExternalStore(subscribeToAppState, () => AppState.currentState === 'background');
}

/** Keeps a sheet's content above the keyboard and out of the app switcher. */
export function SheetFrame(props: Omit<ViewProps, 'style'>) {
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardHeight();
  const isResizing = useIsResizing();
  const isInBackground = useIsInBackground();

  return (
    <View
      {...props}
      aria-modal
      style={[
        styles.frame,
        // The library already pads the sheet by the bottom inset.
        { paddingBottom: Math.max(0, keyboardHeight - insets.bottom) },
        isResizing && styles.resizing,
        isInBackground && styles.hidden,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  frame: { flexShrink: 1 },
  // The library positions the sheet only when its content's height changes.
  resizing: { paddingTop: 1 },
  // On iOS, expo-screen-capture blurs the root view, and a modal is above it.
  hidden: { opacity: 0 },
});
