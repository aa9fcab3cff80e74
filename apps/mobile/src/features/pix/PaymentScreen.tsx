import { useLocalSearchParams } from 'expo-router';
import { useEffect, useEffectEvent, useState } from 'react';

import { QueryGate, type PixParse } from '@/api';
import { QuoteSummary, useLiveQuote } from '@/features/exchange';
import { NoteField } from '@/features/notes';
import { formatAmountText, parseAmount, useTranslation } from '@/i18n';
import { ReviewButton } from '@/review';
import {
  Amount,
  Avatar,
  Banner,
  CurrencyAmountInput,
  DiscardGuard,
  Field,
  Group,
  ListRow,
  Screen,
} from '@/ui';

import { PixGate } from './PixGate';
import { usePixParse } from './queries';
import { usePixReview } from './usePixReview';

export function PaymentScreen() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = usePixParse(id);

  return (
    <PixGate title={t('pix.payment.title')}>
      <QueryGate title={t('pix.payment.title')} query={query}>
        {(parse) => <PaymentForm parse={parse} />}
      </QueryGate>
    </PixGate>
  );
}

function PaymentForm({ parse }: { parse: PixParse }) {
  const { t } = useTranslation();
  const reviewPix = usePixReview();
  const [amountText, setAmountText] = useState(() =>
    parse.brlMinor === null ? '' : formatAmountText(parse.brlMinor, 'BRL'),
  );
  const [note, setNote] = useState('');

  const fixedMinor = parse.isAmountFixed ? parse.brlMinor : null;
  const enteredMinor = fixedMinor === null ? parseAmount(amountText, 'BRL').amountMinor : null;
  const liveQuote = useLiveQuote(
    enteredMinor === null
      ? null
      : { fromCurrency: 'USD', toCurrency: 'BRL', amountMinor: enteredMinor, fixedSide: 'to' },
  );

  const openReview = () =>
    reviewPix({ parseId: parse.id, brlMinor: enteredMinor ?? undefined, note });
  // A code with a fixed amount leaves nothing to enter, so Review opens at once.
  const reviewFixedAmount = useEffectEvent(() => fixedMinor !== null && openReview());
  useEffect(() => void reviewFixedAmount(), []);

  return (
    <Screen
      title={t('pix.payment.title')}
      footer={
        <ReviewButton disabled={(fixedMinor ?? enteredMinor) === null} onPress={openReview} />
      }
    >
      <Group>
        <ListRow
          title={parse.payeeName}
          subtitle={`${parse.maskedKey} · ${parse.institutionName}`}
          leading={<Avatar name={parse.payeeName} />}
        />
      </Group>
      {fixedMinor === null ? (
        <CurrencyAmountInput
          autoFocus
          currency="BRL"
          value={amountText}
          onChangeText={setAmountText}
        />
      ) : (
        <Field label={t('pix.payment.fixedAmount')}>
          <Amount variant="display" amountMinor={fixedMinor} currency="BRL" />
        </Field>
      )}
      {parse.message !== '' && (
        <Banner
          icon="chatbubble-outline"
          title={t('pix.payment.message')}
          message={parse.message}
        />
      )}
      {enteredMinor !== null && <QuoteSummary {...liveQuote} />}
      <NoteField value={note} onChangeText={setNote} />
      <DiscardGuard hasChanges={note.trim() !== ''} />
    </Screen>
  );
}
