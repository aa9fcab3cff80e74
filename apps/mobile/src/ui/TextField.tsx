import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { Field, type FieldProps } from './Field';
import { Input, type InputProps } from './Input';
import { createStyles, radius, spacing } from './theme';

export type TextFieldProps = Omit<InputProps, 'style'> &
  Omit<FieldProps, 'children' | 'label'> & {
    label: string;
    leading?: ReactNode;
    trailing?: ReactNode;
  };

export function TextField({
  label,
  error,
  hint,
  style,
  leading,
  trailing,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps) {
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);

  return (
    <Field label={label} error={error} hint={hint} style={style}>
      <View style={[styles.box, isFocused && styles.focused, !!error && styles.invalid]}>
        {leading}
        <Input
          accessibilityLabel={label}
          accessibilityHint={error ?? hint}
          {...inputProps}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, inputProps.multiline && styles.multiline]}
        />
        {trailing}
      </View>
    </Field>
  );
}

const useStyles = createStyles(({ colors }) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    borderRadius: radius.button,
    borderWidth: 1.5,
    borderColor: colors.card,
    backgroundColor: colors.card,
  },
  focused: { borderColor: colors.brandText },
  invalid: { borderColor: colors.negative },
  input: { flex: 1, minHeight: 50, paddingVertical: spacing.md },
  multiline: { minHeight: 92, textAlignVertical: 'top' },
}));
