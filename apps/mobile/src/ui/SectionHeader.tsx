import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import type { Action } from './Button';
import { Text } from './Text';
import { TextButton } from './TextButton';
import { spacing } from './theme';

export type SectionHeaderProps = {
  title: string;
  /** `small` labels a day in a list or a group of settings. */
  size?: 'regular' | 'small';
  action?: Action;
  style?: StyleProp<ViewStyle>;
};

export function SectionHeader({ title, size = 'regular', action, style }: SectionHeaderProps) {
  const isSmall = size === 'small';

  return (
    <View style={[styles.header, style]}>
      <Text
        variant={isSmall ? 'subhead' : 'headline'}
        weight={isSmall ? 'semibold' : 'bold'}
        color={isSmall ? 'textSecondary' : 'textPrimary'}
        accessibilityRole="header"
        style={styles.title}
      >
        {title}
      </Text>
      {action && <TextButton {...action} accessibilityHint={title} />}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  title: { flex: 1 },
});
