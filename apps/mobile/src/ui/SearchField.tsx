import { View } from 'react-native';

import { useTranslation } from '@/i18n';

import { Icon } from './Icon';
import { Input, type InputProps } from './Input';
import { createStyles, MIN_TOUCH_SIZE, radius, spacing } from './theme';
import { Touchable } from './Touchable';

type SearchFieldProps = Omit<InputProps, 'style'> & {
  value: string;
  onChangeText: (text: string) => void;
  placeholder: string;
};

export function SearchField(props: SearchFieldProps) {
  const { t } = useTranslation();
  const styles = useStyles();

  return (
    <View style={styles.box}>
      <Icon name="search" size={19} color="textMuted" />
      <Input
        role="searchbox"
        accessibilityLabel={props.placeholder}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        maxLength={100}
        {...props}
        style={styles.input}
      />
      {props.value !== '' && (
        <Touchable
          feedback="fade"
          accessibilityLabel={t('common.clear')}
          onPress={() => props.onChangeText('')}
          style={styles.clearButton}
        >
          <Icon name="close-circle" size={19} color="textMuted" />
        </Touchable>
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
    borderRadius: radius.pill,
    backgroundColor: colors.card,
  },
  input: { flex: 1, minHeight: 46, paddingVertical: spacing.sm },
  clearButton: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
}));
