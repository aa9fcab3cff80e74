import type { ReactNode } from 'react';
import { StyleSheet, Switch, View } from 'react-native';

import { Text } from './Text';
import { spacing, useTheme } from './theme';

type SwitchRowProps = {
  title: string;
  subtitle?: string;
  leading?: ReactNode;
  value: boolean;
  onValueChange: (value: boolean) => void;
  disabled?: boolean;
};

export function SwitchRow({ title, subtitle, leading, ...switchProps }: SwitchRowProps) {
  const { colors } = useTheme();

  return (
    <View style={styles.row}>
      {leading}
      <View style={styles.texts} aria-hidden>
        <Text weight="medium">{title}</Text>
        {!!subtitle && (
          <Text variant="footnote" color="textSecondary">
            {subtitle}
          </Text>
        )}
      </View>
      <Switch
        {...switchProps}
        accessibilityLabel={title}
        accessibilityHint={subtitle}
        trackColor={{ true: colors.brandControl, false: colors.tabBarIcon }}
        thumbColor={colors.onTabBar}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 64,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
    paddingHorizontal: spacing.lg,
  },
  texts: { flex: 1, gap: 1 },
});
