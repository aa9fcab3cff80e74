import type { Ref } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';

import { MAX_FONT_SCALE, typography, useTheme } from './theme';

export type InputProps = TextInputProps & { ref?: Ref<TextInput> };

/** A themed TextInput without a box or label. Forms use TextField. */
export function Input({ style, ...props }: InputProps) {
  const { colors, scheme } = useTheme();

  return (
    <TextInput
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      placeholderTextColor={colors.textMuted}
      cursorColor={colors.brandText}
      selectionColor={colors.brandControl}
      keyboardAppearance={scheme}
      {...props}
      style={[styles.input, { color: colors.textPrimary }, style]}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    padding: 0,
    fontSize: typography.body.fontSize,
  },
});
