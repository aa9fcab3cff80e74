import { router, type Href } from 'expo-router';
import { View } from 'react-native';

import { useTranslation } from '@/i18n';
import { useMoneyLock } from '@/session';
import {
  createStyles,
  Icon,
  radius,
  spacing,
  Text,
  Touchable,
  useIsLargeText,
  useIsNarrowWindow,
  useTheme,
  type IconName,
} from '@/ui';

export type QuickAction = { label: string; icon: IconName; href: Href };

const PALETTES = {
  brand: {
    enabled: { circle: 'onBrand', icon: 'brand', label: 'onBrand' },
    locked: { circle: 'brandControl', icon: 'onBrandSecondary', label: 'onBrandSecondary' },
  },
  canvas: {
    enabled: { circle: 'brand', icon: 'onBrand', label: 'textPrimary' },
    locked: { circle: 'fill', icon: 'textMuted', label: 'textMuted' },
  },
} as const;

type QuickActionsProps = { actions: QuickAction[]; surface: keyof typeof PALETTES };

/** Round buttons for money actions, which are disabled while the user cannot move money. */
export function QuickActions({ actions, surface }: QuickActionsProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const isLargeText = useIsLargeText();
  const isNarrow = useIsNarrowWindow();
  const lock = useMoneyLock();
  const palette = PALETTES[surface][lock ? 'locked' : 'enabled'];

  return (
    <View style={styles.container}>
      <View style={styles.row}>
        {actions.map(({ label, icon, href }) => (
          <Touchable
            key={label}
            accessibilityLabel={label}
            accessibilityHint={lock?.title}
            disabled={lock !== null}
            onPress={() => router.push(href)}
            style={[styles.action, isLargeText ? styles.thirdWidth : styles.equalWidth]}
          >
            <View style={[styles.circle, { backgroundColor: colors[palette.circle] }]}>
              <Icon name={icon} size={23} color={palette.icon} />
              {lock?.reason === 'unverified' && (
                <View style={styles.lock}>
                  <Icon name="lock-closed" size={10} color="brand" />
                </View>
              )}
            </View>
            <Text
              variant="caption"
              weight="semibold"
              align="center"
              color={palette.label}
              maxFontSizeMultiplier={isLargeText ? 1.6 : 1}
              style={isNarrow && styles.narrowLabel}
            >
              {label}
            </Text>
          </Touchable>
        ))}
      </View>
      {lock?.reason === 'offline' && (
        <Text variant="footnote" align="center" color={palette.label}>
          {t('home.needsConnection')}
        </Text>
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  container: { gap: spacing.md },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: spacing.md,
    marginHorizontal: -spacing.md,
  },
  action: { alignItems: 'center', gap: 6 },
  equalWidth: { flex: 1 },
  thirdWidth: { width: '33%' },
  narrowLabel: { fontSize: 11 },
  circle: {
    width: 52,
    height: 52,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
  lock: {
    position: 'absolute',
    right: -2,
    bottom: -2,
    width: 20,
    height: 20,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.onBrand,
  },
}));
