import { render, screen, userEvent, waitFor } from '@testing-library/react-native';
import { useState } from 'react';

import { CurrencyAmountInput } from './CurrencyAmountInput';

function AmountForm() {
  const [text, setText] = useState('');
  const [currency, setCurrency] = useState('USD');
  return (
    <CurrencyAmountInput
      value={text}
      onChangeText={setText}
      currency={currency}
      onCurrencyChange={setCurrency}
      availableMinor={123_450}
    />
  );
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('groups digits while they are typed', async () => {
  render(<AmountForm />);

  await userEvent.type(screen.getByLabelText('Amount'), '12345');

  expect(screen.getByLabelText('Amount')).toHaveDisplayValue('12,345');
});

it('explains an invalid amount after a pause in typing', async () => {
  render(<AmountForm />);

  await userEvent.type(screen.getByLabelText('Amount'), '10.555');

  expect(await screen.findByRole('alert')).toHaveTextContent(/at most 2 decimal places/);
});

it('shows no error for the leading zero of an unfinished amount', async () => {
  render(<AmountForm />);

  await userEvent.type(screen.getByLabelText('Amount'), '0');

  expect(screen.queryByRole('alert')).toBeNull();
});

it('enters the available balance on Use all', async () => {
  render(<AmountForm />);

  await userEvent.press(screen.getByRole('button', { name: 'Use all' }));

  expect(screen.getByLabelText('Amount')).toHaveDisplayValue('1,234.50');
});

it('changes the currency through the picker', async () => {
  render(<AmountForm />);

  await userEvent.press(screen.getByRole('button', { name: 'Change currency, USD' }));
  await userEvent.press(screen.getByRole('radio', { name: /Euro/ }));

  await waitFor(() => expect(screen.getByLabelText('Change currency, EUR')).toBeOnTheScreen());
});
