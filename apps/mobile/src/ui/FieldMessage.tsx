import { StyleSheet, View } from 'react-native';

import { Icon } from './Icon';
import { Text } from './Text';
import { spacing } from './theme';
import { useAnnouncement } from './useAnnouncement';

type FieldMessageProps = { error?: string; hint?: string };

/** The line below a field: its error when there is one, otherwise its hint. */
export function FieldMessage({ error, hint }: FieldMessageProps) {
  useAnnouncement(error);

  if (error) {
    return (
      <View style={styles.error}>
        <Icon name="alert-circle" size={16} color="negative" />
        <Text variant="footnote" color="negative" accessibilityRole="alert" style={styles.text}>
          {error}
        </Text>
      </View>
    );
  }
  return hint ? (
    <Text variant="footnote" color="textMuted">
      {hint}
    </Text>
  ) : null;
}

const styles = StyleSheet.create({
  error: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.xs },
  text: { flex: 1 },
});
