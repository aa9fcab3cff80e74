import type { ReactNode } from 'react';

import { playHaptic } from './haptics';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { createStyles, MIN_TOUCH_SIZE, radius, spacing } from './theme';
import { Touchable } from './Touchable';

type ChipProps = {
  label: string;
  onPress: () => void;
  icon?: IconName;
  /** A small Avatar or CurrencyFlag. */
  leading?: ReactNode;
  /** Adds a chevron, for a chip that opens a sheet of options. */
  hasMenu?: boolean;
  selected?: boolean;
  disabled?: boolean;
  accessibilityLabel?: string;
};

export function Chip({
  label,
  onPress,
  icon,
  leading,
  hasMenu = false,
  selected,
  disabled = false,
  accessibilityLabel = label,
}: ChipProps) {
  const styles = useStyles();
  const color = selected ? 'canvas' : 'textPrimary';

  return (
    <Touchable
      accessibilityLabel={accessibilityLabel}
      aria-selected={selected}
      disabled={disabled}
      onPress={() => {
        void playHaptic('selection');
        onPress();
      }}
      style={[
        styles.chip,
        !!leading && styles.withLeading,
        hasMenu && styles.withMenu,
        selected && styles.selected,
        disabled && styles.disabled,
      ]}
    >
      {leading}
      {icon && <Icon name={icon} size={17} color={color} />}
      <Text variant="subhead" weight="medium" color={color} style={styles.label}>
        {label}
      </Text>
      {hasMenu && <Icon name="chevron-down" size={15} color={selected ? color : 'textMuted'} />}
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  chip: {
    minHeight: MIN_TOUCH_SIZE,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingVertical: spacing.xs,
    paddingHorizontal: spacing.lg,
    borderRadius: radius.sheet,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  withLeading: { paddingLeft: spacing.sm },
  withMenu: { paddingRight: spacing.md },
  selected: { borderColor: colors.textPrimary, backgroundColor: colors.textPrimary },
  disabled: { opacity: 0.5 },
  label: { flexShrink: 1 },
}));
