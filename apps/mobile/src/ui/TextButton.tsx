import { StyleSheet } from 'react-native';

import type { Action } from './Button';
import { Text } from './Text';
import { MIN_TOUCH_SIZE, spacing, type ColorName } from './theme';
import { Touchable } from './Touchable';

type TextButtonProps = Action & {
  color?: ColorName;
  disabled?: boolean;
  accessibilityHint?: string;
};

/** An inline link such as "See all", with a full touch target but the layout size of its text. */
export function TextButton({ label, onPress, color = 'brandText', ...props }: TextButtonProps) {
  return (
    <Touchable
      {...props}
      feedback="fade"
      accessibilityLabel={label}
      onPress={() => onPress()}
      style={styles.button}
    >
      <Text variant="subhead" weight="semibold" color={props.disabled ? 'textMuted' : color}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minWidth: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    paddingVertical: spacing.md,
    marginVertical: -spacing.md,
    paddingHorizontal: spacing.sm,
    marginHorizontal: -spacing.sm,
  },
});
