import { createContext, use, useCallback, useEffect, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { FadeIn, FadeOut, ReduceMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon, type IconName } from './Icon';
import { durationsMs } from './motion';
import { Text } from './Text';
import { createStyles, radius, SCREEN_MARGIN, shadows, spacing } from './theme';
import { Touchable } from './Touchable';
import { useAnnouncement } from './useAnnouncement';

const VISIBLE_DURATION_MS = 4000;

const icons = {
  success: 'checkmark-circle',
  error: 'alert-circle',
  info: 'notifications',
} satisfies Record<string, IconName>;

export type ToastOptions = {
  message: string;
  title?: string;
  kind?: keyof typeof icons;
  onPress?: () => void;
};

const ToastContext = createContext<((toast: ToastOptions) => void) | null>(null);

/** Returns `showToast`. A new toast replaces the visible one. */
export function useToast(): (toast: ToastOptions) => void {
  const showToast = use(ToastContext);
  if (showToast === null) throw new Error('useToast requires a ToastProvider ancestor');
  return showToast;
}

export function ToastProvider({ children }: { children: ReactNode }) {
  const [toast, setToast] = useState<ToastOptions | null>(null);
  const dismissToast = useCallback(() => setToast(null), []);

  return (
    <ToastContext value={setToast}>
      {children}
      {toast && <Toast toast={toast} onDismiss={dismissToast} />}
    </ToastContext>
  );
}

function Toast({ toast, onDismiss }: { toast: ToastOptions; onDismiss: () => void }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { title, message, kind = 'success', onPress } = toast;
  useAnnouncement(title ? `${title}. ${message}` : message);

  useEffect(() => {
    const timeoutId = setTimeout(onDismiss, VISIBLE_DURATION_MS);
    return () => clearTimeout(timeoutId);
  }, [toast, onDismiss]);

  return (
    <Animated.View
      entering={FadeIn.duration(durationsMs.state).reduceMotion(ReduceMotion.Never)}
      exiting={FadeOut.duration(durationsMs.exit).reduceMotion(ReduceMotion.Never)}
      style={[styles.container, { top: insets.top + spacing.xs }]}
    >
      <Touchable
        accessibilityRole={onPress ? 'button' : 'alert'}
        onPress={() => {
          onDismiss();
          onPress?.();
        }}
        style={styles.toast}
      >
        <Icon name={icons[kind]} color={kind === 'error' ? 'onTabBar' : 'brand'} />
        <View style={styles.texts}>
          {!!title && (
            <Text variant="subhead" weight="semibold" color="onTabBar">
              {title}
            </Text>
          )}
          <Text variant="subhead" color="onTabBar">
            {message}
          </Text>
        </View>
      </Touchable>
    </Animated.View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  container: {
    position: 'absolute',
    left: SCREEN_MARGIN,
    right: SCREEN_MARGIN,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    maxWidth: '100%',
    paddingVertical: spacing.md,
    paddingHorizontal: spacing.lg,
    borderRadius: radius.sheet,
    borderWidth: 1,
    borderColor: colors.tabBarBorder,
    backgroundColor: colors.tabBar,
    boxShadow: shadows.floating,
  },
  texts: { flexShrink: 1 },
}));
