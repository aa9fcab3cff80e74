import { use, type ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import { useTranslation } from '@/i18n';

import { HasTabBarContext } from './bottomInset';
import { goBack } from './goBack';
import { IconButton } from './IconButton';
import { Text } from './Text';
import { MIN_TOUCH_SIZE, SCREEN_MARGIN, spacing } from './theme';

export type ScreenHeaderProps = {
  title?: string;
  /** Ignored on the four tab screens, which have a large title instead. */
  leading?: 'back' | 'close' | 'none';
  /** Usually an IconButton. */
  action?: ReactNode;
};

export function ScreenHeader({ title, leading = 'back', action }: ScreenHeaderProps) {
  const { t } = useTranslation();
  const backIcon = Platform.OS === 'ios' ? 'chevron-back' : 'arrow-back';

  if (use(HasTabBarContext)) {
    return (
      <View style={[styles.header, styles.tabHeader]}>
        <Text variant="title1" accessibilityRole="header" numberOfLines={1} style={styles.tabTitle}>
          {title}
        </Text>
        {action}
      </View>
    );
  }

  return (
    <View style={styles.header}>
      <View style={styles.side}>
        {leading === 'none' ? (
          <View style={styles.spacer} />
        ) : (
          <IconButton
            icon={leading === 'back' ? backIcon : 'close'}
            accessibilityLabel={t(`common.${leading}`)}
            onPress={goBack}
          />
        )}
      </View>
      {!!title && (
        <Text
          variant="headline"
          accessibilityRole="header"
          numberOfLines={1}
          maxFontSizeMultiplier={1.4}
          style={styles.title}
        >
          {title}
        </Text>
      )}
      <View style={[styles.side, styles.trailing]}>{action || <View style={styles.spacer} />}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
  },
  tabHeader: { minHeight: 56, paddingLeft: SCREEN_MARGIN, paddingRight: spacing.lg },
  tabTitle: { flex: 1 },
  title: { flexShrink: 1 },
  side: { flexGrow: 1, flexBasis: 'auto', minWidth: MIN_TOUCH_SIZE, flexDirection: 'row' },
  // Both sides grow from their content's width, so an empty one needs it to centre the title.
  spacer: { width: MIN_TOUCH_SIZE },
  trailing: { justifyContent: 'flex-end' },
});
