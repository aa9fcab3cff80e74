import type { Ref } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { MAX_FONT_SCALE, typography, useTheme, type ColorName, type TextVariant } from './theme';

const fontWeights = { regular: '400', medium: '500', semibold: '600', bold: '700' } as const;

// Titles start large, so they scale less than body text, as the platforms' own titles do.
const MAX_TITLE_FONT_SCALE = 1.4;

export type TextProps = NativeTextProps & {
  variant?: TextVariant;
  color?: ColorName;
  weight?: keyof typeof fontWeights;
  align?: 'left' | 'center' | 'right';
  ref?: Ref<NativeText>;
};

export function getMaxFontScale(variant: TextVariant): number {
  return typography[variant].fontSize > typography.body.fontSize
    ? MAX_TITLE_FONT_SCALE
    : MAX_FONT_SCALE;
}

export function Text({
  variant = 'body',
  color = 'textPrimary',
  weight,
  align,
  style,
  ...props
}: TextProps) {
  const { colors } = useTheme();

  return (
    <NativeText
      maxFontSizeMultiplier={getMaxFontScale(variant)}
      {...props}
      style={[
        typography[variant],
        { color: colors[color] },
        weight && { fontWeight: fontWeights[weight] },
        align && { textAlign: align },
        style,
      ]}
    />
  );
}
