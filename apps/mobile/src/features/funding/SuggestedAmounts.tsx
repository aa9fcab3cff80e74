import { StyleSheet, View } from 'react-native';

import { getCurrencySymbol, groupAmountText, type CurrencyCode } from '@/i18n';
import { Chip, spacing } from '@/ui';

const DEFAULT_AMOUNTS = ['50', '100', '500'];
const AMOUNTS_BY_CURRENCY: Partial<Record<CurrencyCode, string[]>> = {
  BRL: ['200', '500', '2000'],
  MXN: ['1000', '2000', '10000'],
  JPY: ['5000', '10000', '50000'],
};

interface SuggestedAmountsProps {
  currency: CurrencyCode;
  /** The amount field's text. */
  value: string;
  onSelect: (text: string) => void;
}

export function SuggestedAmounts({ currency, value, onSelect }: SuggestedAmountsProps) {
  return (
    <View style={styles.row}>
      {(AMOUNTS_BY_CURRENCY[currency] ?? DEFAULT_AMOUNTS).map((text) => (
        <Chip
          key={text}
          label={getCurrencySymbol(currency) + groupAmountText(text)}
          selected={text === value}
          onPress={() => onSelect(text)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
