import AsyncStorage from '@react-native-async-storage/async-storage';

import {
  advanceTime,
  buildPreview,
  buildTransaction,
  confirmReview,
  fireEvent,
  pressButton,
  refuse,
  renderScreen,
  screen,
  TIMEOUT,
} from '@dev/testing';

import { AddFundsScreen, WithdrawScreen } from './CardPaymentScreen';
import { CardsScreen } from './CardsScreen';
import { NewCardScreen } from './NewCardScreen';

const CARD = {
  id: 'card-1',
  brand: 'visa',
  lastFour: '4242',
  expiryMonth: 8,
  expiryYear: 2039,
  isExpired: false,
};
const PREVIEW = buildPreview({ recipient: null });

function listCards(cards) {
  return { 'GET /cards': { cards, isProviderAvailable: true } };
}

async function submitCard(handler, { number = '4242424242424242' } = {}) {
  const { backend } = await renderScreen(<NewCardScreen />, {
    handlers: { ...listCards([]), 'POST /cards': handler },
  });
  fireEvent.changeText(await screen.findByLabelText('Card number'), number);
  fireEvent.changeText(screen.getByLabelText('Expiry date'), '0839');
  fireEvent.changeText(screen.getByLabelText('Security code'), '123');
  await pressButton('Link card');
  return backend;
}

describe('Add funds', () => {
  it('deposits the amount and currency of the link from the newest usable card', async () => {
    const { backend } = await renderScreen(<AddFundsScreen />, {
      params: { currency: 'EUR', amountMinor: '1538' },
      handlers: {
        ...listCards([{ ...CARD, id: 'expired-card', isExpired: true }, CARD]),
        'POST /deposits/preview': PREVIEW,
        'POST /deposits': buildTransaction({ type: 'deposit' }),
      },
    });

    await pressButton('Review');
    await confirmReview();

    expect(backend.getRequests('POST /deposits')).toMatchObject([
      { body: { cardId: 'card-1', amountMinor: 15_38, currency: 'EUR' } },
    ]);
  });

  it('leads to the card form while there is no card', async () => {
    await renderScreen(<AddFundsScreen />, { handlers: listCards([]) });

    await pressButton('Link a card');

    expect(screen).toHavePathname('/cards/new');
  });

  it('says so when there is no card provider', async () => {
    await renderScreen(<AddFundsScreen />, {
      handlers: { 'GET /cards': { cards: [CARD], isProviderAvailable: false } },
    });

    expect(await screen.findByText('Cards aren’t available right now')).toBeVisible();
  });

  it('is locked until the user is verified', async () => {
    await renderScreen(<AddFundsScreen />, { user: { kycStatus: 'none' } });

    expect(await screen.findByText('Verify your identity first')).toBeVisible();
  });
});

describe('Withdraw', () => {
  it('withdraws the whole balance with Use all', async () => {
    const { backend } = await renderScreen(<WithdrawScreen />, {
      handlers: {
        ...listCards([CARD]),
        'POST /withdrawals/preview': PREVIEW,
        'POST /withdrawals': buildTransaction({ type: 'withdrawal' }),
      },
    });

    await pressButton('Use all');
    await pressButton('Review');
    await confirmReview();

    expect(backend.getRequests('POST /withdrawals')[0].body.amountMinor).toBe(100_00);
  });
});

describe('the card form', () => {
  it('closes without a question once the card is linked', async () => {
    await submitCard(CARD);
    await advanceTime(1);

    expect(screen).toHavePathname('/');
  });

  it('does not send an incomplete number', async () => {
    const backend = await submitCard(CARD, { number: '4242' });

    expect(screen.getByText('Enter the full card number.')).toBeVisible();
    expect(backend.getRequests('POST /cards')).toEqual([]);
  });

  it('shows a refused expiry date on its field', async () => {
    const message = 'This card has expired.';

    await submitCard(refuse('validation_error', message, { fields: { expiryYear: [message] } }));

    expect(await screen.findByHintText(message)).toHaveDisplayValue('08/39');
  });

  it('retries a timeout with the same key', async () => {
    const backend = await submitCard(TIMEOUT);

    await pressButton('Link card');

    const [first, retry] = backend.getRequests('POST /cards');
    expect(retry.body.idempotencyKey).toBe(first.body.idempotencyKey);
  });

  it('does not store the number on the device', async () => {
    await submitCard(TIMEOUT);
    await advanceTime(5_000);

    const stored = JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));
    expect(stored).toContain('listCards');
    expect(stored).not.toContain('42424242');
  });
});

describe('Linked cards', () => {
  it('shows why a card cannot be removed', async () => {
    await renderScreen(<CardsScreen />, {
      handlers: {
        ...listCards([CARD]),
        'DELETE /cards/card-1': refuse('card_in_use', 'A payment is still pending.'),
      },
    });

    await pressButton(/^Remove Visa/);
    await pressButton('Remove card');

    expect(await screen.findByText('A payment is still pending.')).toBeOnTheScreen();
  });
});
