import { StyleSheet, View } from 'react-native';
import { useDebounce } from 'use-debounce';

import {
  applyAmountEdit,
  formatAmountText,
  formatMoney,
  getAmountErrorMessage,
  getCurrencySymbol,
  groupAmountText,
  parseAmount,
  useTranslation,
  type CurrencyCode,
} from '@/i18n';

import { CurrencyChip, type CurrencyChipProps } from './CurrencyChip';
import { Field } from './Field';
import { Input, type InputProps } from './Input';
import { getMaxFontScale, Text } from './Text';
import { TextButton } from './TextButton';
import { spacing, typography } from './theme';
import { useFittedFont } from './useFittedFont';

const MIN_FONT_SIZE = 15;
const MAX_TEXT_LENGTH = 20;
const PLACEHOLDER = '0';
const ERROR_DELAY_MS = 600;

type CurrencyAmountInputProps = CurrencyChipProps &
  Pick<InputProps, 'autoFocus' | 'editable' | 'onFocus' | 'onBlur' | 'ref' | 'testID'> & {
    label?: string;
    /** The typed text. Read it with `parseAmount` and prefill it with `formatAmountText`. */
    value: string;
    onChangeText: (text: string) => void;
    /** Shows "Available $100.00 · Use all". */
    availableMinor?: number;
    /** Replaces the default of "Use all", which enters `availableMinor`. */
    onUseAll?: () => void;
    /** The caller's own error, such as a limit. The input reports unparsable text by itself. */
    error?: string;
    hint?: string;
  };

/** Waits for a pause in typing, because "0" and "1.234" are also prefixes of valid amounts. */
function useParseErrorMessage(text: string, currency: CurrencyCode): string | undefined {
  const { error } = parseAmount(text, currency);
  const [settledError] = useDebounce(error, ERROR_DELAY_MS);
  const isReportable = error !== null && error !== 'empty' && error === settledError;
  return isReportable ? getAmountErrorMessage(error, currency) : undefined;
}

export function CurrencyAmountInput({
  label,
  value,
  onChangeText,
  currency,
  onCurrencyChange,
  currencies,
  balances,
  availableMinor,
  onUseAll,
  error,
  hint,
  ...inputProps
}: CurrencyAmountInputProps) {
  const { t } = useTranslation();
  const fieldLabel = label ?? t('amount.label');
  const symbol = getCurrencySymbol(currency);
  const displayedText = groupAmountText(value);
  const parseErrorMessage = useParseErrorMessage(value, currency);
  const { fontStyle, onLayout } = useFittedFont(
    `${symbol} ${displayedText || PLACEHOLDER}`,
    'display',
    MIN_FONT_SIZE,
  );

  return (
    <Field label={fieldLabel} error={parseErrorMessage ?? error} hint={hint}>
      <View style={styles.row}>
        <View style={styles.amount} onLayout={onLayout}>
          <Text variant="display" color="textMuted" aria-hidden style={fontStyle}>
            {symbol}
          </Text>
          <Input
            {...inputProps}
            accessibilityLabel={fieldLabel}
            value={displayedText}
            onChangeText={(editedText) => onChangeText(applyAmountEdit(value, editedText))}
            placeholder={PLACEHOLDER}
            inputMode="decimal"
            autoComplete="off"
            maxLength={MAX_TEXT_LENGTH}
            maxFontSizeMultiplier={getMaxFontScale('display')}
            style={[styles.input, fontStyle]}
          />
        </View>
        <CurrencyChip
          currency={currency}
          onCurrencyChange={onCurrencyChange}
          currencies={currencies}
          balances={balances}
        />
      </View>
      {availableMinor !== undefined && (
        <View style={styles.available}>
          <Text variant="subhead" color="textSecondary">
            {t('amount.available', { amount: formatMoney(availableMinor, currency) })}
          </Text>
          {availableMinor > 0 && (
            <TextButton
              label={t('amount.useAll')}
              onPress={onUseAll ?? (() => onChangeText(formatAmountText(availableMinor, currency)))}
            />
          )}
        </View>
      )}
    </Field>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  amount: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 2 },
  input: {
    flex: 1,
    minHeight: typography.display.lineHeight,
    fontWeight: typography.display.fontWeight,
    fontVariant: ['tabular-nums'],
  },
  available: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
  },
});
