import { useState, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useBottomInset } from './bottomInset';
import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';
import { createStyles, SCREEN_MARGIN, spacing } from './theme';
import { useKeyboardHeight } from './useKeyboardHeight';
import { usePullToRefresh } from './usePullToRefresh';

export type ScreenProps = ScreenHeaderProps & {
  children?: ReactNode;
  /** Stays at the bottom of the screen and rises with the keyboard. */
  footer?: ReactNode;
  /** False when the child scrolls by itself; give that list `useListContentStyle()`. */
  scrollable?: boolean;
  onRefresh?: () => Promise<unknown>;
  contentStyle?: StyleProp<ViewStyle>;
};

/** The content padding of a list: screen margins, and room for whatever covers its end. */
export function useListContentStyle() {
  const coveredHeight = Math.max(useBottomInset(), useKeyboardHeight());
  return { paddingHorizontal: SCREEN_MARGIN, paddingBottom: coveredHeight + spacing.xxl };
}

export function Screen({
  children,
  footer,
  scrollable = true,
  onRefresh,
  contentStyle,
  ...headerProps
}: ScreenProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const bottomInset = useBottomInset();
  const refreshControl = usePullToRefresh(onRefresh);
  const [footerHeight, setFooterHeight] = useState(0);
  const [isScrolled, setIsScrolled] = useState(false);

  return (
    <View style={[styles.screen, { paddingTop: insets.top }]}>
      <ScreenHeader {...headerProps} />
      <View style={[styles.separator, isScrolled && styles.visibleSeparator]} />
      {scrollable ? (
        <KeyboardAwareScrollView
          bottomOffset={(footer ? footerHeight : 0) + spacing.xxxl}
          keyboardDismissMode="interactive"
          keyboardShouldPersistTaps="handled"
          refreshControl={refreshControl}
          onScroll={({ nativeEvent }) => setIsScrolled(nativeEvent.contentOffset.y > spacing.sm)}
          style={styles.body}
          contentContainerStyle={[
            styles.content,
            { paddingBottom: (footer ? 0 : bottomInset) + spacing.xxl },
            contentStyle,
          ]}
        >
          {children}
        </KeyboardAwareScrollView>
      ) : (
        <View style={[styles.body, contentStyle]}>{children}</View>
      )}
      {footer && (
        <KeyboardStickyView offset={{ opened: bottomInset }} style={{ paddingBottom: bottomInset }}>
          <View
            style={styles.footer}
            onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
          >
            {footer}
          </View>
        </KeyboardStickyView>
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.canvas },
  separator: { height: StyleSheet.hairlineWidth },
  visibleSeparator: { backgroundColor: colors.border },
  body: { flex: 1 },
  content: {
    flexGrow: 1,
    gap: spacing.xl,
    paddingTop: spacing.sm,
    paddingHorizontal: SCREEN_MARGIN,
  },
  footer: {
    gap: spacing.sm,
    paddingVertical: spacing.md,
    paddingHorizontal: SCREEN_MARGIN,
    backgroundColor: colors.canvas,
  },
}));
