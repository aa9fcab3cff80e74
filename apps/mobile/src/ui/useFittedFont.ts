import { useState } from 'react';
import { useWindowDimensions, type LayoutChangeEvent } from 'react-native';

import { getMaxFontScale } from './Text';
import { SCREEN_MARGIN, typography, type TextVariant } from './theme';

/** An upper bound for a bold glyph of the system font, as a fraction of the font size. */
function getGlyphWidth(character: string): number {
  if (/[.,'’\s]/.test(character)) return 0.3;
  return /[A-Z]/.test(character) ? 0.8 : 0.66;
}

/**
 * Shrinks `variant` until `text` fits the width of the view that receives `onLayout`.
 * `adjustsFontSizeToFit` cannot do this, because TextInput does not support it.
 */
export function useFittedFont(text: string, variant: TextVariant, minFontSize = 0) {
  const dimensions = useWindowDimensions();
  const [width, setWidth] = useState(dimensions.width - 2 * SCREEN_MARGIN);
  const { fontSize, letterSpacing } = typography[variant];

  const fontScale = Math.min(dimensions.fontScale, getMaxFontScale(variant));
  const widthInEms = [...text].reduce((sum, character) => sum + getGlyphWidth(character), 0);
  const fittedSize = Math.floor(width / (widthInEms * fontScale));
  const size = Math.max(minFontSize, Math.min(fontSize, fittedSize));

  return {
    fontStyle: { fontSize: size, letterSpacing: (letterSpacing * size) / fontSize },
    onLayout: ({ nativeEvent }: LayoutChangeEvent) => {
      if (nativeEvent.layout.width > 0) setWidth(nativeEvent.layout.width);
    },
  };
}
