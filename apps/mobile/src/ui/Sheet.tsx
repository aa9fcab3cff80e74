import { useEffect, useEffectEvent, useRef, useState, type ReactNode } from 'react';
import { Keyboard, useWindowDimensions, View } from 'react-native';
import ActionSheet, { ScrollView, type ActionSheetRef } from 'react-native-actions-sheet';
import { useDebounce } from 'use-debounce';

import { useTranslation } from '@/i18n';

import { IconButton } from './IconButton';
import { Text } from './Text';
import {
  createStyles,
  MIN_TOUCH_SIZE,
  radius,
  SCREEN_MARGIN,
  spacing,
  useIsLargeText,
  useTheme,
} from './theme';

export type SheetProps = {
  visible: boolean;
  /** The user dismissed the sheet; set `visible` to false. */
  onClose: () => void;
  /** The sheet has left the screen. iOS can present another modal only from here on. */
  onClosed?: () => void;
  title: string;
  /** False blocks the close button, the backdrop, dragging and Android's back button. */
  dismissible?: boolean;
  /** Stays below the scrolling content, except with large text, where it would leave no room. */
  footer?: ReactNode;
  children?: ReactNode;
  testID?: string;
};

type Phase = 'initial' | 'open' | 'closing' | 'closed';

const RESIZE_SETTLE_MS = 100;

/** True briefly after the window's height changes, as in Android's split screen. */
function useIsResizing(): boolean {
  const { height } = useWindowDimensions();
  const [settledHeight] = useDebounce(height, RESIZE_SETTLE_MS);
  return height !== settledHeight;
}

export function Sheet({
  visible,
  onClose,
  onClosed,
  title,
  dismissible = true,
  footer,
  children,
  testID,
}: SheetProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const isResizing = useIsResizing();
  const isLargeText = useIsLargeText();
  const sheetRef = useRef<ActionSheetRef>(null);
  // The library's drag handler keeps the callbacks of its first render, so they only set state.
  const [phase, setPhase] = useState<Phase>('initial');

  const reportPhase = useEffectEvent(() => {
    if (phase === 'closing' && visible) onClose();
    if (phase === 'closed') onClosed?.();
  });
  useEffect(() => reportPhase(), [phase]);

  useEffect(() => {
    if (visible && (phase === 'initial' || phase === 'closed')) {
      Keyboard.dismiss();
      sheetRef.current?.show();
    }
    if (!visible && phase === 'open') sheetRef.current?.hide();
  }, [visible, phase]);

  return (
    <ActionSheet
      ref={sheetRef}
      onBeforeShow={() => setPhase('open')}
      onBeforeClose={() => setPhase('closing')}
      onClose={() => setPhase('closed')}
      closable={dismissible}
      gestureEnabled={dismissible}
      headerAlwaysVisible
      drawUnderStatusBar={false}
      disableElevation
      overlayColor={colors.scrim}
      defaultOverlayOpacity={1}
      backdropProps={{ accessible: false, importantForAccessibility: 'no', tabIndex: -1 }}
      containerStyle={styles.container}
      indicatorStyle={styles.indicator}
    >
      <View
        aria-modal
        onAccessibilityEscape={dismissible ? onClose : undefined}
        style={[styles.sheet, isResizing && styles.resizing]}
        testID={testID}
      >
        <View style={styles.header}>
          <Text variant="title2" accessibilityRole="header" style={styles.title}>
            {title}
          </Text>
          <IconButton
            icon="close"
            accessibilityLabel={t('common.close')}
            disabled={!dismissible}
            onPress={onClose}
          />
        </View>
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
          {children}
          {footer && isLargeText && <View style={styles.scrollingFooter}>{footer}</View>}
        </ScrollView>
        {footer && !isLargeText && <View style={styles.footer}>{footer}</View>}
      </View>
    </ActionSheet>
  );
}

const useStyles = createStyles(({ colors }) => ({
  container: {
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.sheet,
  },
  indicator: { width: 36, height: 5, marginTop: spacing.sm, backgroundColor: colors.handle },
  sheet: { flexShrink: 1 },
  // The library positions the sheet only when its content's height changes.
  resizing: { paddingTop: 1 },
  header: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SCREEN_MARGIN,
    paddingRight: spacing.sm,
  },
  title: { flex: 1, paddingVertical: spacing.sm },
  content: {
    gap: spacing.lg,
    paddingTop: spacing.sm,
    paddingBottom: spacing.md,
    paddingHorizontal: SCREEN_MARGIN,
  },
  scrollingFooter: { gap: spacing.sm },
  footer: {
    gap: spacing.sm,
    paddingTop: spacing.sm,
    paddingBottom: spacing.md,
    paddingHorizontal: SCREEN_MARGIN,
  },
}));
