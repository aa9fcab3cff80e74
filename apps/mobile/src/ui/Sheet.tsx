import { useEffect, useEffectEvent, useRef, useState, type ReactNode } from 'react';
import { AccessibilityInfo, Keyboard, View, type Text as NativeText } from 'react-native';
import ActionSheet, { ScrollView, type ActionSheetRef } from 'react-native-actions-sheet';

import { useTranslation } from '@/i18n';

import { IconButton } from './IconButton';
import { durationsMs } from './motion';
import { SheetFrame } from './SheetFrame';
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
import { useScreenBlur } from './useScreenBlur';

export type SheetProps = {
  visible: boolean;
  /** The user dismissed the sheet; set `visible` to false. */
  onClose: () => void;
  /** The sheet has left the screen. iOS can present another modal only from here on. */
  onClosed?: () => void;
  title: string;
  /** False blocks the close button, the backdrop, dragging and Android's back button. */
  dismissible?: boolean;
  /** False for content that takes vertical drags itself, such as a picker wheel. */
  draggable?: boolean;
  /** Stays below the scrolling content, except with large text, where it would leave no room. */
  footer?: ReactNode;
  children?: ReactNode;
  testID?: string;
};

type Phase = 'initial' | 'open' | 'closing' | 'closed';

// iOS dismisses a modal after it unmounts, and silently refuses to present another until then.
const MODAL_DISMISSAL_MS = 50;

export function Sheet({
  visible,
  onClose,
  onClosed,
  title,
  dismissible = true,
  draggable = true,
  footer,
  children,
  testID,
}: SheetProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const sheetRef = useRef<ActionSheetRef>(null);
  const titleRef = useRef<NativeText>(null);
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

  // The sheet is still off screen when its modal appears, so a screen reader finds nothing in it.
  useEffect(() => {
    if (phase !== 'open') return;
    const timer = setTimeout(() => {
      if (titleRef.current) AccessibilityInfo.sendAccessibilityEvent(titleRef.current, 'focus');
    }, durationsMs.enter);
    return () => clearTimeout(timer);
  }, [phase]);

  useScreenBlur(() => {
    if (visible && dismissible) onClose();
  });

  return (
    <ActionSheet
      ref={sheetRef}
      onBeforeShow={() => setPhase('open')}
      onBeforeClose={() => setPhase('closing')}
      onClose={() => setTimeout(() => setPhase('closed'), MODAL_DISMISSAL_MS)}
      closable={dismissible}
      gestureEnabled={dismissible && draggable}
      // SheetFrame avoids the keyboard. The library listens to the activity, not the modal's window.
      keyboardHandlerEnabled={false}
      headerAlwaysVisible
      drawUnderStatusBar={false}
      disableElevation
      overlayColor={colors.scrim}
      defaultOverlayOpacity={1}
      backdropProps={{ accessible: false, importantForAccessibility: 'no', tabIndex: -1 }}
      containerStyle={styles.container}
      indicatorStyle={styles.indicator}
    >
      <SheetFrame onAccessibilityEscape={dismissible ? onClose : undefined} testID={testID}>
        <View style={styles.header}>
          <Text ref={titleRef} variant="title2" accessibilityRole="header" style={styles.title}>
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
      </SheetFrame>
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
