import type { Ref } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { MAX_FONT_SCALE, typography, useTheme, type ColorName, type TextVariant } from './theme';

const fontWeights = { regular: '400', medium: '500', semibold: '600', bold: '700' } as const;

// Titles start large, so they scale less than body text, but never end up smaller than it.
const MAX_TITLE_FONT_SCALE = 1.4;

export type TextProps = NativeTextProps & {
  variant?: TextVariant;
  color?: ColorName;
  weight?: keyof typeof fontWeights;
  align?: 'left' | 'center' | 'right';
  ref?: Ref<NativeText>;
};

export function getMaxFontScale(variant: TextVariant): number {
  const scaleToMatchBody =
    (typography.body.fontSize * MAX_FONT_SCALE) / typography[variant].fontSize;
  return Math.min(MAX_FONT_SCALE, Math.max(MAX_TITLE_FONT_SCALE, scaleToMatchBody));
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
