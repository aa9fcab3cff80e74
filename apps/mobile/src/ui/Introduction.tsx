import { StyleSheet, View } from 'react-native';

import { Text } from './Text';
import { spacing } from './theme';

/** The heading and first sentence of one step in a flow. */
export function Introduction({ title, message }: { title: string; message: string }) {
  return (
    <View style={styles.container}>
      <Text variant="title1" accessibilityRole="header">
        {title}
      </Text>
      <Text color="textSecondary">{message}</Text>
    </View>
  );
}

const styles = StyleSheet.create({ container: { gap: spacing.sm } });
