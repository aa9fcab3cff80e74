import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useTranslation } from '@/i18n';

import { Field, type FieldProps } from './Field';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Text } from './Text';
import { createStyles, radius, spacing } from './theme';
import { Touchable } from './Touchable';

export type SelectFieldProps = Omit<FieldProps, 'children' | 'label'> & {
  label: string;
  value: string | null;
  placeholder: string;
  leading?: ReactNode;
  onPress: () => void;
  /** Makes the field optional: a clear button appears while it has a value. */
  onClear?: () => void;
};

/** Looks like a TextField and opens a picker. */
export function SelectField({
  value,
  placeholder,
  leading,
  onPress,
  onClear,
  ...fieldProps
}: SelectFieldProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { label, error } = fieldProps;
  const isClearable = onClear !== undefined && value !== null;

  return (
    <Field {...fieldProps}>
      <View style={[styles.box, !!error && styles.invalid]}>
        <Touchable
          feedback="fade"
          accessibilityLabel={`${label}, ${value ?? placeholder}`}
          onPress={() => onPress()}
          style={styles.button}
        >
          {leading}
          <Text color={value === null ? 'textMuted' : 'textPrimary'} style={styles.value}>
            {value ?? placeholder}
          </Text>
          {!isClearable && <Icon name="chevron-down" size={18} color="textMuted" />}
        </Touchable>
        {isClearable && (
          <IconButton
            icon="close"
            accessibilityLabel={t('common.clearField', { label })}
            onPress={onClear}
          />
        )}
      </View>
    </Field>
  );
}

const useStyles = createStyles(({ colors }) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radius.button,
    borderWidth: 1.5,
    borderColor: colors.card,
    backgroundColor: colors.card,
  },
  invalid: { borderColor: colors.negative },
  button: {
    flex: 1,
    minHeight: 50,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.lg,
  },
  value: { flex: 1 },
}));
