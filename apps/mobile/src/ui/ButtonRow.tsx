import { Children, isValidElement, type PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing, useIsLargeText, useIsNarrowWindow } from './theme';

/** Buttons side by side, of equal width where there is room. They stack at large text sizes. */
export function ButtonRow({ children }: PropsWithChildren) {
  const isLargeText = useIsLargeText();
  const cellStyle = useIsNarrowWindow() ? styles.contentWidth : styles.equalWidth;
  const buttons = Children.toArray(children).filter(isValidElement);

  return (
    <View style={isLargeText ? styles.column : styles.row}>
      {buttons.map((button) => (
        <View key={button.key} style={!isLargeText && cellStyle}>
          {button}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  column: { gap: spacing.sm },
  equalWidth: { flex: 1 },
  contentWidth: { flexGrow: 1, flexShrink: 1 },
});
