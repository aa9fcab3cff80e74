import { GlassView, isLiquidGlassAvailable } from 'expo-glass-effect';
import type { ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { BottomFade } from './BottomFade';
import { TAB_BAR_HEIGHT, TAB_BAR_MARGIN, useTabBarOffset } from './bottomInset';
import { playHaptic } from './haptics';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { createStyles, radius, shadows, spacing, useTheme } from './theme';
import { Touchable } from './Touchable';

const MAX_BADGE_COUNT = 99;

export type TabBarItem = {
  label: string;
  icon: IconName;
  selectedIcon: IconName;
  selected: boolean;
  badge?: { count: number; accessibilityLabel: string };
  onPress: () => void;
};

type TabBarProps = { items: TabBarItem[]; accessory: ReactNode };

export function TabBar({ items, accessory }: TabBarProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const bottom = useTabBarOffset();
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  const hasGlass = isLiquidGlassAvailable();

  if (isKeyboardVisible) return null;
  return (
    <>
      <BottomFade height={bottom + TAB_BAR_HEIGHT + spacing.sm} />
      <View style={[styles.container, { bottom }]}>
        <View accessibilityRole="tablist" style={[styles.pill, !hasGlass && styles.opaque]}>
          {hasGlass && (
            <GlassView colorScheme="dark" tintColor={colors.tabBar} style={styles.glass} />
          )}
          {items.map((item) => (
            <Tab key={item.label} {...item} />
          ))}
        </View>
        {accessory}
      </View>
    </>
  );
}

function Tab({ label, icon, selectedIcon, selected, badge, onPress }: TabBarItem) {
  const styles = useStyles();

  return (
    <Touchable
      // VoiceOver has no trait for the `tab` role and would not announce the control as pressable.
      accessibilityRole={Platform.OS === 'ios' ? 'button' : 'tab'}
      accessibilityLabel={badge ? `${label}, ${badge.accessibilityLabel}` : label}
      accessibilityShowsLargeContentViewer
      accessibilityLargeContentTitle={label}
      aria-selected={selected}
      onPress={() => {
        void playHaptic('selection');
        onPress();
      }}
      style={[styles.tab, selected && styles.selectedTab]}
    >
      <View>
        <Icon
          name={selected ? selectedIcon : icon}
          size={21}
          color={selected ? 'onTabBar' : 'tabBarIcon'}
        />
        {badge && (
          <View style={styles.badge}>
            <Text color="onBrand" allowFontScaling={false} style={styles.badgeCount}>
              {badge.count > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : badge.count}
            </Text>
          </View>
        )}
      </View>
      <Text
        weight="semibold"
        color={selected ? 'onTabBar' : 'tabBarIcon'}
        allowFontScaling={false}
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  container: {
    position: 'absolute',
    left: TAB_BAR_MARGIN,
    right: TAB_BAR_MARGIN,
    flexDirection: 'row',
    gap: spacing.sm,
    pointerEvents: 'box-none',
  },
  pill: {
    flex: 1,
    height: TAB_BAR_HEIGHT,
    flexDirection: 'row',
    padding: spacing.xs,
    borderRadius: radius.pill,
  },
  opaque: {
    borderWidth: StyleSheet.hairlineWidth,
    borderColor: colors.tabBarBorder,
    backgroundColor: colors.tabBar,
    boxShadow: shadows.floating,
  },
  glass: { position: 'absolute', inset: 0, borderRadius: TAB_BAR_HEIGHT / 2 },
  tab: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill },
  selectedTab: { backgroundColor: colors.tabBarSelected },
  label: { fontSize: 10, lineHeight: 14, letterSpacing: -0.1 },
  badge: {
    position: 'absolute',
    top: -4,
    left: 13,
    minWidth: 16,
    alignItems: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radius.pill,
    backgroundColor: colors.brand,
  },
  badgeCount: { fontSize: 11, lineHeight: 16, fontWeight: '700' },
}));
