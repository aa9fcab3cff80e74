import Ionicons from '@expo/vector-icons/Ionicons';

import { useTheme, type ColorName } from './theme';

export type IconName = keyof typeof Ionicons.glyphMap;

/** Load these before hiding the splash screen, so that no icon appears after its text. */
export const iconFonts = Ionicons.font;

type IconProps = { name: IconName; size?: number; color?: ColorName };

/** A decorative glyph. The control that contains it provides the accessibility label. */
export function Icon({ name, size = 22, color = 'textPrimary' }: IconProps) {
  const { colors } = useTheme();

  return <Ionicons name={name} size={size} color={colors[color]} aria-hidden />;
}
