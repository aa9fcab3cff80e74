import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { CreateQuoteRequest, Money } from '@/api';
import { getBalanceMinor } from '@/features/balances';
import { formatAmountText, parseAmount, useTranslation, type CurrencyCode } from '@/i18n';
import { ReviewButton } from '@/review';
import { Card, CurrencyAmountInput, IconButton, Screen, spacing, Text } from '@/ui';

import { useLiveQuote } from './queries';
import { QuoteSummary } from './QuoteSummary';
import { useExchangeReview } from './useExchangeReview';

type Side = 'from' | 'to';
type CurrencyPair = Record<Side, CurrencyCode>;

/** The amount that the user entered. `total` is a source amount that includes the fee. */
interface FixedAmount {
  side: Side | 'total';
  text: string;
}

interface ExchangeFormProps {
  balances: Money[];
  initialPair: CurrencyPair;
}

function buildTerms(pair: CurrencyPair, { side, text }: FixedAmount): CreateQuoteRequest | null {
  const { amountMinor } = parseAmount(text, side === 'to' ? pair.to : pair.from);
  if (amountMinor === null) return null;
  return { fromCurrency: pair.from, toCurrency: pair.to, amountMinor, fixedSide: side };
}

export function ExchangeForm({ balances, initialPair }: ExchangeFormProps) {
  const { t } = useTranslation();
  const reviewExchange = useExchangeReview();
  const [pair, setPair] = useState(initialPair);
  const [fixedAmount, setFixedAmount] = useState<FixedAmount>({ side: 'from', text: '' });
  const terms = buildTerms(pair, fixedAmount);
  const liveQuote = useLiveQuote(terms);
  const availableMinor = getBalanceMinor(balances, pair.from);

  function swapCurrencies() {
    setPair({ from: pair.to, to: pair.from });
    // The typed amount stays with its currency.
    setFixedAmount({ ...fixedAmount, side: fixedAmount.side === 'to' ? 'from' : 'to' });
  }

  function getInputProps(side: Side) {
    const quotedMinor = liveQuote.quote?.[`${side}AmountMinor`];
    const quotedText = quotedMinor ? formatAmountText(quotedMinor, pair[side]) : '';
    return {
      label: t(`exchange.${side}`),
      value: fixedAmount.side === side ? fixedAmount.text : quotedText,
      onChangeText: (text: string) => setFixedAmount({ side, text }),
      currency: pair[side],
      balances,
      onCurrencyChange: (currency: CurrencyCode) => {
        if (currency === pair[side === 'from' ? 'to' : 'from']) swapCurrencies();
        else setPair({ ...pair, [side]: currency });
      },
    };
  }

  return (
    <Screen
      title={t('exchange.title')}
      footer={<ReviewButton disabled={!terms} onPress={() => terms && reviewExchange(terms)} />}
    >
      <View style={styles.amounts}>
        <Card>
          <CurrencyAmountInput
            {...getInputProps('from')}
            autoFocus
            availableMinor={availableMinor}
            onUseAll={() =>
              setFixedAmount({ side: 'total', text: formatAmountText(availableMinor, pair.from) })
            }
          />
        </Card>
        <View style={styles.swap}>
          <IconButton
            variant="filled"
            icon="swap-vertical"
            accessibilityLabel={t('exchange.swap')}
            onPress={swapCurrencies}
          />
        </View>
        <Card>
          <CurrencyAmountInput {...getInputProps('to')} />
        </Card>
      </View>
      {terms ? (
        <QuoteSummary {...liveQuote} />
      ) : (
        <Text variant="subhead" color="textSecondary" align="center">
          {t('exchange.prompt')}
        </Text>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  amounts: { gap: spacing.xs },
  swap: { zIndex: 1, alignSelf: 'center', marginVertical: -spacing.xl },
});
