import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import type { Money } from '@/api';
import {
  chooseCurrency,
  getBalanceMinor,
  SourceCurrencyRow,
  useSourceCurrency,
} from '@/features/balances';
import { ContactIdentityRow, type Identity } from '@/features/contacts';
import { QuoteSummary, useLiveQuote } from '@/features/exchange';
import { NoteField } from '@/features/notes';
import { formatAmountParameter, parseAmount, useTranslation } from '@/i18n';
import { ReviewButton } from '@/review';
import { Banner, CurrencyAmountInput, DiscardGuard, Screen } from '@/ui';

import type { Send } from './useSendReview';

interface SendFormProps {
  recipient: Identity;
  balances: Money[];
  onSubmit: (send: Omit<Send, 'contactId'>) => void;
  isSubmitting?: boolean;
  error?: string;
}

export function SendForm({ recipient, balances, onSubmit, isSubmitting, error }: SendFormProps) {
  const { t } = useTranslation();
  const params = useLocalSearchParams<{ currency?: string; amountMinor?: string }>();
  const [currency, setCurrency] = useState(() =>
    chooseCurrency({ requested: params.currency, balances }),
  );
  const [amountText, setAmountText] = useState(() =>
    formatAmountParameter(params.amountMinor, currency),
  );
  const [sourceCurrency, setSourceCurrency] = useSourceCurrency(balances, currency);
  const [note, setNote] = useState('');

  const isConversion = sourceCurrency !== currency;
  const { amountMinor } = parseAmount(amountText, currency);
  const quoteTerms =
    isConversion && amountMinor !== null
      ? {
          fromCurrency: sourceCurrency,
          toCurrency: currency,
          amountMinor,
          fixedSide: 'to' as const,
        }
      : null;
  const liveQuote = useLiveQuote(quoteTerms);

  return (
    <Screen
      title={t('send.title')}
      footer={
        <>
          {!!error && <Banner tone="negative" message={error} />}
          <ReviewButton
            disabled={amountMinor === null}
            loading={isSubmitting}
            onPress={() => amountMinor && onSubmit({ amountMinor, currency, sourceCurrency, note })}
          />
        </>
      }
    >
      <ContactIdentityRow identity={recipient} />
      <CurrencyAmountInput
        autoFocus
        label={isConversion ? t('send.amount', { name: recipient.name }) : undefined}
        value={amountText}
        onChangeText={setAmountText}
        currency={currency}
        onCurrencyChange={setCurrency}
        balances={balances}
        availableMinor={isConversion ? undefined : getBalanceMinor(balances, currency)}
      />
      <SourceCurrencyRow balances={balances} value={sourceCurrency} onChange={setSourceCurrency} />
      {quoteTerms && <QuoteSummary {...liveQuote} />}
      <NoteField value={note} onChangeText={setNote} />
      <DiscardGuard hasChanges={note.trim() !== ''} />
    </Screen>
  );
}
