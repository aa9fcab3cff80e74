import AsyncStorage from '@react-native-async-storage/async-storage';
import { router } from 'expo-router';

import {
  act,
  advanceTime,
  buildTransaction,
  confirmReview,
  NETWORK_ERROR,
  NO_ANSWER,
  pressButton,
  refuse,
  screen,
  SERVER_ERROR,
  TIMEOUT,
} from '@dev/testing';
import { getSentKeys, openReview, restartApp, submitPayment } from '@dev/testing/sampleReview';

const CANCELLED_KEY = { status: 'cancelled', transaction: null };
const APPLIED_KEY = { status: 'applied', transaction: buildTransaction() };

describe('an unknown outcome', () => {
  it.each([
    ['a timeout', TIMEOUT],
    ['a dropped connection', NETWORK_ERROR],
    ['a server error', SERVER_ERROR],
  ])('is pending after %s', async (_name, failure) => {
    await submitPayment({ 'POST /transactions': failure });

    expect(screen.getByTestId('result-pending')).toBeOnTheScreen();
  });

  it('is retried with the same key', async () => {
    const { backend } = await submitPayment({ 'POST /transactions': TIMEOUT });

    await pressButton('Retry');

    const [firstKey, secondKey] = getSentKeys(backend);
    expect(secondKey).toBe(firstKey);
  });

  it('succeeds when the retry is throttled but the first attempt was applied', async () => {
    const { backend } = await submitPayment({ 'POST /transactions': TIMEOUT });
    backend.setHandlers({
      'POST /transactions': refuse('throttled', 'Too many requests.', { status: 429 }),
      'POST /actions/resolve': APPLIED_KEY,
    });

    await pressButton('Retry');

    expect(await screen.findByTestId('result-success')).toBeOnTheScreen();
  });

  it('is resolved, not resent, after a restart', async () => {
    const { backend: firstBackend } = await submitPayment({ 'POST /transactions': NO_ANSWER });

    const { backend } = await restartApp({ 'POST /actions/resolve': APPLIED_KEY });

    expect(await screen.findByTestId('result-success')).toBeOnTheScreen();
    expect(backend.getRequests('POST /actions/resolve')[0].body).toEqual({
      idempotencyKey: getSentKeys(firstBackend)[0],
    });
    expect(getSentKeys(backend)).toEqual([]);
  });

  it('fails after a restart if the server never received it', async () => {
    await submitPayment({ 'POST /transactions': NO_ANSWER });

    await restartApp({ 'POST /actions/resolve': CANCELLED_KEY });

    expect(await screen.findByTestId('result-failed')).toHaveTextContent(/No money moved/);
  });

  it('stays pending until the server answers about the key', async () => {
    await submitPayment({ 'POST /transactions': NO_ANSWER });

    await restartApp({ 'POST /actions/resolve': SERVER_ERROR });
    await advanceTime(10_000);

    expect(screen.getByTestId('result-pending')).toBeOnTheScreen();
  });

  it('blocks a new payment', async () => {
    await submitPayment({ 'POST /transactions': TIMEOUT, 'POST /actions/resolve': SERVER_ERROR });
    await pressButton('Done');
    act(() => router.push('/send'));

    await pressButton('Pay');

    expect(screen).toHavePathname('/result');
  });

  it('is reported when it resolves after the user has left Result', async () => {
    await submitPayment({ 'POST /transactions': TIMEOUT, 'POST /actions/resolve': APPLIED_KEY });

    await pressButton('Done');

    expect(await screen.findByText(/update on your \$50\.00 payment/)).toBeOnTheScreen();
  });

  it('cannot arise from a payment whose key was not stored', async () => {
    const { backend } = await openReview();
    AsyncStorage.setItem.mockRejectedValueOnce(new Error('disk full'));

    await confirmReview();

    expect(getSentKeys(backend)).toEqual([]);
  });
});
