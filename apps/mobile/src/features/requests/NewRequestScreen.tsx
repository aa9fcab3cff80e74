import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import type { Contact } from '@/api';
import { ContactIdentityRow, ContactStep } from '@/features/contacts';
import { NoteField } from '@/features/notes';
import { isCurrencyCode, parseAmount, useTranslation } from '@/i18n';
import { ReviewButton } from '@/review';
import { MoneyGate, useCurrentUser } from '@/session';
import { CurrencyAmountInput, DiscardGuard, Screen } from '@/ui';

import { useRequestReview } from './useRequestReview';

export function NewRequestScreen() {
  const { t } = useTranslation();
  const title = t('requests.title');

  return (
    <MoneyGate title={title}>
      <ContactStep pathname="/request" title={title} pickerTitle={t('requests.pickerTitle')}>
        {(contact) => <RequestForm contact={contact} />}
      </ContactStep>
    </MoneyGate>
  );
}

function RequestForm({ contact }: { contact: Contact }) {
  const { t } = useTranslation();
  const reviewRequest = useRequestReview();
  const { displayCurrency } = useCurrentUser();
  const params = useLocalSearchParams<{ currency?: string }>();
  const [currency, setCurrency] = useState(
    isCurrencyCode(params.currency) ? params.currency : displayCurrency,
  );
  const [amountText, setAmountText] = useState('');
  const [note, setNote] = useState('');
  const { amountMinor } = parseAmount(amountText, currency);

  return (
    <Screen
      title={t('requests.title')}
      footer={
        <ReviewButton
          disabled={amountMinor === null}
          onPress={() =>
            amountMinor && reviewRequest({ contactId: contact.id, amountMinor, currency, note })
          }
        />
      }
    >
      <ContactIdentityRow identity={contact} />
      <CurrencyAmountInput
        autoFocus
        value={amountText}
        onChangeText={setAmountText}
        currency={currency}
        onCurrencyChange={setCurrency}
      />
      <NoteField value={note} onChangeText={setNote} />
      <DiscardGuard hasChanges={note.trim() !== ''} />
    </Screen>
  );
}
