import { useState } from 'react';

import type { Contact, Money, Schedule } from '@/api';
import { chooseCurrency, getBalanceMinor } from '@/features/balances';
import { ContactIdentityRow } from '@/features/contacts';
import { NoteField } from '@/features/notes';
import { formatIsoDate, formatMoney, parseAmount, useTranslation } from '@/i18n';
import { ReviewButton } from '@/review';
import {
  Banner,
  CurrencyAmountInput,
  DateField,
  DiscardGuard,
  Field,
  Screen,
  SegmentedControl,
} from '@/ui';

import { describeCadence } from './describeSchedule';
import { useScheduleReview } from './useScheduleReview';

const FREQUENCIES = ['weekly', 'monthly'] as const;

export function ScheduleForm({ contact, balances }: { contact: Contact; balances: Money[] }) {
  const { t } = useTranslation();
  const reviewSchedule = useScheduleReview('/recurring');
  const today = formatIsoDate(new Date());
  const [amountText, setAmountText] = useState('');
  const [currency, setCurrency] = useState(() => chooseCurrency({ balances }));
  const [frequency, setFrequency] = useState<Schedule['frequency']>('monthly');
  const [startDate, setStartDate] = useState(today);
  const [endDate, setEndDate] = useState<string | null>(null);
  const [note, setNote] = useState('');

  const { amountMinor } = parseAmount(amountText, currency);
  const balanceMinor = getBalanceMinor(balances, currency);
  const endsBeforeStart = endDate !== null && endDate < startDate;

  function submit() {
    if (amountMinor === null) return;
    const contactId = contact.id;
    reviewSchedule({ contactId, amountMinor, currency, frequency, startDate, endDate, note });
  }

  return (
    <Screen
      title={t('recurring.form.title')}
      footer={<ReviewButton disabled={amountMinor === null || endsBeforeStart} onPress={submit} />}
    >
      <ContactIdentityRow identity={contact} />
      <CurrencyAmountInput
        autoFocus
        value={amountText}
        onChangeText={setAmountText}
        currency={currency}
        onCurrencyChange={setCurrency}
        balances={balances}
        hint={t('recurring.form.fundingHint', {
          currency,
          amount: formatMoney(balanceMinor, currency),
        })}
      />
      {amountMinor !== null && amountMinor > balanceMinor && (
        <Banner tone="warning" message={t('recurring.form.lowBalance', { currency })} />
      )}
      <Field label={t('recurring.form.frequency')} hint={describeCadence({ frequency, startDate })}>
        <SegmentedControl
          accessibilityLabel={t('recurring.form.frequency')}
          options={FREQUENCIES.map((value) => ({
            value,
            label: t(`recurring.frequencies.${value}`),
          }))}
          value={frequency}
          onChange={setFrequency}
        />
      </Field>
      <DateField
        label={t('recurring.form.startDate')}
        value={startDate}
        minimumDate={today}
        onChange={setStartDate}
      />
      <DateField
        label={t('recurring.form.endDate')}
        placeholder={t('recurring.form.noEndDate')}
        value={endDate}
        minimumDate={startDate}
        error={endsBeforeStart ? t('recurring.form.endBeforeStart') : undefined}
        onChange={setEndDate}
        onClear={() => setEndDate(null)}
      />
      <NoteField value={note} onChangeText={setNote} />
      <DiscardGuard hasChanges={amountText !== '' || note.trim() !== ''} />
    </Screen>
  );
}
