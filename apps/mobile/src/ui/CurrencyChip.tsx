import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTranslation, type CurrencyCode } from '@/i18n';

import { Chip } from './Chip';
import { CurrencyFlag } from './CurrencyFlag';
import { CurrencyPicker, type CurrencyBalance } from './CurrencyPicker';
import { Text } from './Text';
import { spacing } from './theme';

export type CurrencyChipProps = {
  currency: CurrencyCode;
  /** Without it the currency is fixed, and the chip is a plain label. */
  onCurrencyChange?: (currency: CurrencyCode) => void;
  currencies?: readonly CurrencyCode[];
  balances?: readonly CurrencyBalance[];
};

export function CurrencyChip({ currency, onCurrencyChange, ...pickerProps }: CurrencyChipProps) {
  const { t } = useTranslation();
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  const flag = <CurrencyFlag currency={currency} size={26} />;

  if (onCurrencyChange === undefined) {
    return (
      <View style={styles.label}>
        {flag}
        <Text variant="subhead" weight="medium">
          {currency}
        </Text>
      </View>
    );
  }

  return (
    <View>
      <Chip
        label={currency}
        accessibilityLabel={t('amount.changeCurrency', { currency })}
        leading={flag}
        hasMenu
        onPress={() => setIsPickerVisible(true)}
      />
      <CurrencyPicker
        {...pickerProps}
        visible={isPickerVisible}
        value={currency}
        onSelect={onCurrencyChange}
        onClose={() => setIsPickerVisible(false)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  label: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
});
