import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from './Icon';
import { Text } from './Text';
import { spacing, useIsLargeText, type ColorName } from './theme';
import { Touchable } from './Touchable';

export type ListRowProps = {
  title: string;
  /** A caption above the title, for a row that acts as a form field: "Pay with". */
  label?: string;
  subtitle?: string;
  titleColor?: ColorName;
  subtitleColor?: ColorName;
  /** An Avatar, IconTile or CurrencyFlag. */
  leading?: ReactNode;
  /** An Amount, Badge or short text. It moves below the title when both do not fit. */
  trailing?: ReactNode;
  /** Defaults to a chevron for a pressable row without `trailing`. */
  showChevron?: boolean;
  /** Makes the row one choice of several, with a check mark when true. */
  selected?: boolean;
  disabled?: boolean;
  /** A shorter row, for a menu in a short window. */
  compact?: boolean;
  /** Lets the title narrow further before `trailing` moves below it. */
  narrowTitle?: boolean;
  onPress?: () => void;
  onLongPress?: () => void;
  /** Defaults to the row's content, read in order. */
  accessibilityLabel?: string;
  accessibilityHint?: string;
  testID?: string;
};

export function ListRow({
  title,
  label,
  subtitle,
  titleColor = 'textPrimary',
  subtitleColor = 'textSecondary',
  leading,
  trailing,
  selected,
  disabled = false,
  compact = false,
  narrowTitle = false,
  onPress,
  onLongPress,
  showChevron = onPress !== undefined && !trailing && selected === undefined,
  ...props
}: ListRowProps) {
  const isLargeText = useIsLargeText();
  const lineCount = isLargeText ? undefined : 2;
  const rowStyle = [styles.row, compact && styles.compactRow];

  const content = (
    <>
      {leading}
      <View style={styles.body}>
        <View style={[styles.texts, narrowTitle && styles.narrow, isLargeText && styles.fullWidth]}>
          {!!label && (
            <Text variant="footnote" color="textSecondary">
              {label}
            </Text>
          )}
          <Text weight="medium" color={titleColor} numberOfLines={lineCount}>
            {title}
          </Text>
          {!!subtitle && (
            <Text variant="footnote" color={subtitleColor} numberOfLines={lineCount}>
              {subtitle}
            </Text>
          )}
        </View>
        {trailing && (
          <View style={[styles.trailing, isLargeText && styles.stackedTrailing]}>{trailing}</View>
        )}
      </View>
      {selected && <Icon name="checkmark-circle" size={24} color="brandText" />}
      {showChevron && <Icon name="chevron-forward" size={18} color="textMuted" />}
    </>
  );

  if (onPress === undefined) {
    return (
      // A trailing control must stay reachable, so only a labelled or text-only row is one element.
      <View {...props} accessible={!trailing || !!props.accessibilityLabel} style={rowStyle}>
        {content}
      </View>
    );
  }

  return (
    <Touchable
      {...props}
      feedback="tint"
      accessibilityRole={selected === undefined ? 'button' : 'radio'}
      aria-checked={selected}
      disabled={disabled}
      onPress={() => onPress()}
      onLongPress={onLongPress}
      style={[rowStyle, disabled && styles.disabled]}
    >
      {content}
    </Touchable>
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
  compactRow: { minHeight: 52, paddingVertical: spacing.xs },
  body: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    rowGap: 2,
  },
  texts: { flexGrow: 1, flexShrink: 1, flexBasis: 88, gap: 1 },
  narrow: { flexBasis: 68 },
  fullWidth: { flexBasis: '100%' },
  trailing: { maxWidth: '100%', marginLeft: 'auto', alignItems: 'flex-end', gap: 1 },
  stackedTrailing: { marginLeft: 0, alignItems: 'flex-start' },
  disabled: { opacity: 0.5 },
});
