import { StyleSheet, View } from 'react-native';

import { useTranslation } from '@/i18n';
import { createStyles, Input, radius, spacing, Text } from '@/ui';

export const CODE_LENGTH = 6;

interface CodeInputProps {
  value: string;
  onChange: (code: string) => void;
  isInvalid: boolean;
}

/** One real input laid over six boxes, so that autofill, paste and screen readers work as usual. */
export function CodeInput({ value, onChange, isInvalid }: CodeInputProps) {
  const { t } = useTranslation();
  const styles = useStyles();

  return (
    <View>
      <View aria-hidden style={styles.boxes}>
        {Array.from({ length: CODE_LENGTH }, (_, index) => (
          <View
            key={index}
            style={[
              styles.box,
              index === value.length && styles.active,
              isInvalid && styles.invalid,
            ]}
          >
            <Text variant="title1">{value[index]}</Text>
          </View>
        ))}
      </View>
      <Input
        accessibilityLabel={t('signIn.code.label')}
        value={value}
        // No maxLength, which would cut a pasted "123 456" before its space is removed.
        onChangeText={(text) => onChange(text.replace(/\D/g, '').slice(0, CODE_LENGTH))}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        style={[StyleSheet.absoluteFill, styles.input]}
      />
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  boxes: { flexDirection: 'row', gap: spacing.sm },
  box: {
    flex: 1,
    minHeight: 60,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.tile,
    borderWidth: 1.5,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  active: { borderColor: colors.brandText },
  invalid: { borderColor: colors.negative },
  // iOS ignores touches on a view whose opacity is below 0.01. This also hides the caret, which
  // `caretHidden` would do at the cost of Android's Paste menu.
  input: { opacity: 0.02, color: 'transparent' },
}));
