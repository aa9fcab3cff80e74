import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { MIN_TOUCH_SIZE, radius, spacing, useTheme, type ColorName } from './theme';
import { Touchable } from './Touchable';

type Palette = { foreground: ColorName; background?: ColorName };

const palettes = {
  primary: { foreground: 'onBrand', background: 'brand' },
  secondary: { foreground: 'textPrimary', background: 'fill' },
  destructive: { foreground: 'negative', background: 'negativeSubtle' },
  /** The filled button on a lime surface. */
  inverse: { foreground: 'onTabBar', background: 'onBrand' },
  plain: { foreground: 'brandText' },
  plainDestructive: { foreground: 'negative' },
} satisfies Record<string, Palette>;

export type ButtonProps = {
  label: string;
  onPress: () => void;
  variant?: keyof typeof palettes;
  size?: 'regular' | 'compact';
  icon?: IconName;
  disabled?: boolean;
  /** Shows a spinner beside the label and ignores presses. */
  loading?: boolean;
  accessibilityLabel?: string;
  accessibilityHint?: string;
  style?: StyleProp<ViewStyle>;
  testID?: string;
};

/** The one action of a banner, section header, empty view or error view. */
export type Action = { label: string; onPress: () => void };

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'regular',
  icon,
  disabled = false,
  loading = false,
  accessibilityLabel = label,
  style,
  ...props
}: ButtonProps) {
  const { colors } = useTheme();
  const palette: Palette = palettes[variant];
  const foreground = disabled ? 'textMuted' : palette.foreground;
  const background = palette.background && (disabled ? 'fill' : palette.background);

  return (
    <Touchable
      {...props}
      feedback={background ? 'scale' : 'fade'}
      accessibilityLabel={accessibilityLabel}
      aria-busy={loading}
      disabled={disabled || loading}
      onPress={() => onPress()}
      style={[
        styles.button,
        styles[size],
        background && { backgroundColor: colors[background] },
        disabled && styles.disabled,
        style,
      ]}
    >
      {loading && <ActivityIndicator color={colors[foreground]} />}
      {!loading && icon && <Icon name={icon} size={19} color={foreground} />}
      <Text
        variant={size === 'compact' ? 'subhead' : 'headline'}
        weight="semibold"
        color={foreground}
        align="center"
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.lg,
    borderRadius: radius.button,
  },
  regular: { minHeight: 52 },
  compact: { minHeight: MIN_TOUCH_SIZE },
  disabled: { opacity: 0.75 },
  label: { flexShrink: 1 },
});
