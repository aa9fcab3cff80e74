import { View } from 'react-native';

import { playHaptic } from './haptics';
import { Text } from './Text';
import { createStyles, MIN_TOUCH_SIZE, radius, shadows, spacing, useIsLargeText } from './theme';
import { Touchable } from './Touchable';

const TRACK_PADDING = 3;

type SegmentedControlProps<Value extends string> = {
  accessibilityLabel: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
};

export function SegmentedControl<Value extends string>({
  accessibilityLabel,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>) {
  const styles = useStyles();
  const isLargeText = useIsLargeText();

  return (
    <View
      accessibilityRole="radiogroup"
      accessibilityLabel={accessibilityLabel}
      style={[styles.track, !isLargeText && styles.horizontal]}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            feedback="fade"
            accessibilityRole="radio"
            aria-checked={isSelected}
            hitSlop={TRACK_PADDING}
            onPress={() => {
              void playHaptic('selection');
              onChange(option.value);
            }}
            style={[
              styles.segment,
              !isLargeText && styles.equalWidth,
              isSelected && styles.selected,
            ]}
          >
            <Text
              variant="subhead"
              align="center"
              weight={isSelected ? 'semibold' : 'medium'}
              color={isSelected ? 'textPrimary' : 'textSecondary'}
            >
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  track: { padding: TRACK_PADDING, borderRadius: radius.button, backgroundColor: colors.fill },
  horizontal: { flexDirection: 'row' },
  segment: {
    minHeight: MIN_TOUCH_SIZE - 2 * TRACK_PADDING,
    justifyContent: 'center',
    padding: spacing.xs,
    borderRadius: radius.button - TRACK_PADDING,
  },
  equalWidth: { flex: 1 },
  selected: { backgroundColor: colors.selectedSegment, boxShadow: shadows.control },
}));
