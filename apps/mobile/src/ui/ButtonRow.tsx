import { Children, isValidElement, type PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing, useIsLargeText } from './theme';

/** Buttons of equal width, side by side. They stack at large text sizes. */
export function ButtonRow({ children }: PropsWithChildren) {
  const isLargeText = useIsLargeText();
  const buttons = Children.toArray(children).filter(isValidElement);

  return (
    <View style={isLargeText ? styles.column : styles.row}>
      {buttons.map((button) => (
        <View key={button.key} style={!isLargeText && styles.cell}>
          {button}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  column: { gap: spacing.sm },
  cell: { flex: 1 },
});
