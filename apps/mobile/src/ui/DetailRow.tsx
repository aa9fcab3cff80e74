import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spellOutAmounts } from '@/i18n';

import { Icon } from './Icon';
import { Text } from './Text';
import { spacing, useIsLargeText, type ColorName } from './theme';
import { Touchable } from './Touchable';

type DetailRowProps = {
  label: string;
  /** Text, or an element such as an Amount or Badge. */
  value: ReactNode;
  valueColor?: ColorName;
  /** For the total of a group. */
  emphasized?: boolean;
  /** For read-only rows that share one block, without hairlines. */
  compact?: boolean;
  onPress?: () => void;
  testID?: string;
};

export function DetailRow({
  label,
  value,
  valueColor = 'textPrimary',
  emphasized = false,
  compact = false,
  onPress,
  testID,
}: DetailRowProps) {
  const isLargeText = useIsLargeText();

  const content = (
    <>
      <View style={[styles.body, isLargeText && styles.stacked]}>
        <Text
          variant="subhead"
          color={emphasized ? 'textPrimary' : 'textSecondary'}
          weight={emphasized ? 'semibold' : 'regular'}
          style={!isLargeText && styles.label}
        >
          {label}
        </Text>
        {typeof value === 'string' ? (
          <Text
            variant={emphasized ? 'headline' : 'subhead'}
            weight={emphasized ? 'semibold' : 'medium'}
            color={valueColor}
            accessibilityLabel={spellOutAmounts(value)}
            align={isLargeText ? 'left' : 'right'}
            style={styles.value}
          >
            {value}
          </Text>
        ) : (
          <View style={styles.value}>{value}</View>
        )}
      </View>
      {onPress && <Icon name="chevron-forward" size={16} color="textMuted" />}
    </>
  );

  return onPress ? (
    <Touchable feedback="tint" onPress={() => onPress()} style={styles.row} testID={testID}>
      {content}
    </Touchable>
  ) : (
    <View accessible style={[styles.row, compact && styles.compact]} testID={testID}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 50,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.md,
    paddingHorizontal: spacing.lg,
  },
  compact: { minHeight: 0, paddingVertical: spacing.xs },
  body: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.lg,
  },
  stacked: { flexDirection: 'column', alignItems: 'flex-start' },
  label: { flexShrink: 0, maxWidth: '65%' },
  value: { flexShrink: 1, minWidth: 0, maxWidth: '100%' },
});
