import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { FieldMessage } from './FieldMessage';
import { Text } from './Text';
import { spacing } from './theme';

export type FieldProps = {
  label?: string;
  error?: string;
  hint?: string;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
};

/** Puts a label above any control and its error or hint below. */
export function Field({ label, error, hint, style, children }: FieldProps) {
  return (
    <View style={[styles.field, style]}>
      {!!label && (
        <Text variant="footnote" weight="semibold" color="textSecondary">
          {label}
        </Text>
      )}
      {children}
      <FieldMessage error={error} hint={hint} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
});
