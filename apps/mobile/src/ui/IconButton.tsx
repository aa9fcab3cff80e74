import { StyleSheet } from 'react-native';

import { Icon, type IconName } from './Icon';
import { MIN_TOUCH_SIZE, radius, useTheme, type ColorName } from './theme';
import { Touchable } from './Touchable';

type Palette = { foreground: ColorName; background?: ColorName };

const palettes = {
  plain: { foreground: 'textPrimary' },
  filled: { foreground: 'textPrimary', background: 'fill' },
  card: { foreground: 'textPrimary', background: 'card' },
  primary: { foreground: 'onBrand', background: 'brand' },
  onBrand: { foreground: 'onBrand', background: 'brandControl' },
  /** For controls over the camera preview. */
  overlay: { foreground: 'onTabBar', background: 'scrim' },
} satisfies Record<string, Palette>;

export type IconButtonProps = {
  icon: IconName;
  accessibilityLabel: string;
  onPress: () => void;
  variant?: keyof typeof palettes;
  disabled?: boolean;
  testID?: string;
};

export function IconButton({
  icon,
  onPress,
  variant = 'plain',
  disabled = false,
  ...props
}: IconButtonProps) {
  const { colors } = useTheme();
  const { foreground, background }: Palette = palettes[variant];

  return (
    <Touchable
      {...props}
      feedback="fade"
      disabled={disabled}
      onPress={() => onPress()}
      style={[
        styles.button,
        background && { backgroundColor: colors[background] },
        disabled && styles.disabled,
      ]}
    >
      <Icon name={icon} size={background ? 21 : 24} color={foreground} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
  disabled: { opacity: 0.4 },
});
