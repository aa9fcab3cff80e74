import { BackHandler, Platform } from 'react-native';

import {
  act,
  advanceTime,
  buildTransaction,
  confirmReview,
  pressButton,
  refuse,
  screen,
} from '@dev/testing';
import { getSentKeys, submitPayment } from '@dev/testing/sampleReview';

describe('Result', () => {
  it('shows the success title', async () => {
    await submitPayment();

    expect(screen.getByRole('header', { name: 'Sent' })).toBeOnTheScreen();
  });

  it('shows the content of an action that creates no transaction', async () => {
    const rows = [{ label: 'First payment', value: 'Feb 1, 2027' }];

    await submitPayment({}, { request: { confirm: async () => ({ rows }) } });

    expect(screen.getByText('Feb 1, 2027')).toBeOnTheScreen();
  });

  it('shows the reason for a refusal', async () => {
    await submitPayment({
      'POST /transactions': refuse('daily_limit_exceeded', 'Over your daily limit.'),
    });

    expect(screen.getByTestId('result-failed')).toHaveTextContent(/Over your daily limit/);
  });

  it('uses a new key for Try again after a refusal', async () => {
    const { backend } = await submitPayment({
      'POST /transactions': refuse('quote_expired', 'Expired.'),
    });

    await pressButton('Try again');
    await confirmReview();

    expect(new Set(getSentKeys(backend)).size).toBe(2);
  });

  it('follows a pending transaction to its final status', async () => {
    const { backend } = await submitPayment({
      'POST /transactions': buildTransaction({ status: 'pending' }),
      'GET /transactions/:id': buildTransaction({ status: 'pending' }),
    });
    const failedTransaction = buildTransaction({ status: 'failed', failureReason: 'Declined.' });
    backend.setHandlers({ 'GET /transactions/:id': failedTransaction });

    await advanceTime(3_000);

    expect(screen.getByTestId('result-failed')).toHaveTextContent(/Declined/);
  });

  const itOnAndroid = Platform.OS === 'android' ? it : it.skip;

  itOnAndroid('leaves for Home, not the form, on Android’s back button', async () => {
    const addListener = jest.spyOn(BackHandler, 'addEventListener');
    await submitPayment();
    const [, onBackPress] = addListener.mock.lastCall;

    act(() => void onBackPress());

    expect(screen).toHavePathname('/');
  });
});
