import { StyleSheet, Text as NativeText, View } from 'react-native';

import {
  formatSpokenMoney,
  getMoneyParts,
  useTranslation,
  type CurrencyCode,
  type MoneyOptions,
} from '@/i18n';

import { getMaxFontScale, Text, type TextProps } from './Text';
import { typography, useIsLargeText, useTheme, type ColorName, type TextVariant } from './theme';
import { useFittedFont } from './useFittedFont';

const HIDDEN_DIGITS = '••••';
// A long amount in a row scales less with the system's text size, so that it stays on one line.
const LONG_TEXT_LENGTH = 12;
const LONG_TEXT_MAX_SCALE = 1.2;
// With large text the amount has a line of its own.
const STACKED_LONG_TEXT_MAX_SCALE = 1.5;

const dimmedColors: Partial<Record<ColorName, ColorName>> = {
  textPrimary: 'textMuted',
  onBrand: 'onBrandSecondary',
};

export type AmountProps = Pick<TextProps, 'align' | 'weight' | 'testID'> & {
  amountMinor: number;
  currency: CurrencyCode;
  /** `title2` and larger fill their parent's width, shrink to fit, and dim the symbol and cents. */
  variant?: TextVariant;
  /** Shows a positive amount in green with "+". */
  signed?: boolean;
  color?: ColorName;
  /** For money that did not move: a failed or cancelled payment. */
  struck?: boolean;
  hidden?: boolean;
  /** Defaults to the device's. */
  separators?: MoneyOptions['separators'];
};

export function Amount({
  amountMinor,
  currency,
  variant = 'headline',
  signed = false,
  struck = false,
  hidden = false,
  separators,
  color = signed && amountMinor > 0 ? 'positive' : 'textPrimary',
  ...textProps
}: AmountProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const longTextMaxScale = useIsLargeText() ? STACKED_LONG_TEXT_MAX_SCALE : LONG_TEXT_MAX_SCALE;
  const parts = getMoneyParts(amountMinor, currency, { signed, separators });
  const prefix = (hidden ? '' : parts.sign) + parts.symbol;
  const integer = hidden ? HIDDEN_DIGITS : parts.integer;
  const fraction = hidden ? '' : parts.fraction;
  const text = prefix + integer + fraction;
  const { fontStyle, onLayout } = useFittedFont(text, variant);

  const resolvedColor = struck ? 'textMuted' : color;
  const sharedProps = {
    ...textProps,
    variant,
    color: resolvedColor,
    accessibilityLabel: hidden
      ? t('amount.hidden')
      : formatSpokenMoney(amountMinor, currency, { signed }),
  } as const;

  if (typography[variant].fontSize < typography.title2.fontSize) {
    return (
      <Text
        {...sharedProps}
        maxFontSizeMultiplier={
          text.length > LONG_TEXT_LENGTH ? longTextMaxScale : getMaxFontScale(variant)
        }
        style={[styles.figures, struck && styles.struck]}
      >
        {text}
      </Text>
    );
  }

  const dimmedStyle = { color: colors[dimmedColors[resolvedColor] ?? resolvedColor] };
  return (
    <View style={styles.container} onLayout={onLayout}>
      <Text
        {...sharedProps}
        numberOfLines={1}
        style={[styles.figures, fontStyle, struck && styles.struck]}
      >
        <NativeText style={dimmedStyle}>{prefix}</NativeText>
        {integer}
        <NativeText style={dimmedStyle}>{fraction}</NativeText>
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignSelf: 'stretch' },
  figures: { maxWidth: '100%', fontVariant: ['tabular-nums'] },
  struck: { textDecorationLine: 'line-through' },
});
