import {
  advanceTime,
  buildContact,
  buildPreview,
  buildQuote,
  buildTransaction,
  confirmReview,
  fireEvent,
  pressButton,
  refuse,
  renderScreen,
  screen,
} from '@dev/testing';

import { PayHandleScreen } from './PayHandleScreen';
import { SendScreen } from './SendScreen';

const PAYMENT_HANDLERS = {
  'GET /contacts/:id': buildContact(),
  'POST /transactions/preview': buildPreview(),
  'POST /transactions': buildTransaction(),
};

function renderSend({ params = {}, handlers = {}, ...options } = {}) {
  return renderScreen(<SendScreen />, {
    params: { contactId: 'contact-1', ...params },
    handlers: { ...PAYMENT_HANDLERS, ...handlers },
    ...options,
  });
}

function renderPayLink(handlers = {}) {
  return renderScreen(<PayHandleScreen />, {
    params: { handle: 'alex', amountMinor: '5000' },
    handlers: {
      ...PAYMENT_HANDLERS,
      'POST /contacts/lookup': { handle: 'alex', verifiedName: 'Alex S.', contactId: null },
      'POST /contacts': buildContact({ id: 'new-contact' }),
      ...handlers,
    },
  });
}

async function typeAmount(text) {
  fireEvent.changeText(await screen.findByLabelText('Amount'), text);
}

describe('Send', () => {
  it.each([
    ['15,38', 15_38],
    ['1,470', 1_470_00],
    ['1.234,56', 1_234_56],
  ])('sends %s as %i minor units', async (text, amountMinor) => {
    const { backend } = await renderSend();

    await typeAmount(text);
    await pressButton('Review');
    await confirmReview();

    const [{ body }] = backend.getRequests('POST /transactions');
    expect(body).toMatchObject({ contactId: 'contact-1', amountMinor, currency: 'USD' });
  });

  it('disables Review for an amount of zero', async () => {
    await renderSend();

    await typeAmount('0');

    expect(screen.getByRole('button', { name: 'Review' })).toBeDisabled();
  });

  it('quotes a currency that the user does not hold from one that they do', async () => {
    const { backend } = await renderSend({
      params: { currency: 'BRL', amountMinor: '27000' },
      handlers: { 'POST /quotes': buildQuote() },
    });

    await screen.findByText('Total to pay');
    await advanceTime(400);

    expect(backend.getRequests('POST /quotes')[0].body).toEqual({
      fromCurrency: 'USD',
      toCurrency: 'BRL',
      amountMinor: 270_00,
      fixedSide: 'to',
    });
  });

  it('offers an invitation for a contact without an account', async () => {
    const invited = buildContact({ userId: null, isPayable: false, email: 'alex@example.com' });

    await renderSend({ handlers: { 'GET /contacts/:id': invited } });

    expect(await screen.findByRole('button', { name: 'Share an invitation' })).toBeEnabled();
  });

  it('is locked until the user is verified', async () => {
    await renderSend({ user: { kycStatus: 'none' } });

    expect(await screen.findByText('Verify your identity first')).toBeOnTheScreen();
  });
});

describe('a pay link', () => {
  it('prefills Send and neither pays nor adds a contact', async () => {
    const { backend } = await renderPayLink();

    expect(await screen.findByLabelText('Amount')).toHaveDisplayValue(/^50/);
    expect(backend.getRequests('POST /transactions')).toEqual([]);
    expect(backend.getRequests('POST /contacts')).toEqual([]);
  });

  it('pays the contact that Review adds', async () => {
    const { backend } = await renderPayLink();

    await pressButton('Review');
    await confirmReview();

    expect(backend.getRequests('POST /transactions')[0].body.contactId).toBe('new-contact');
  });

  it('explains an unknown handle', async () => {
    await renderPayLink({ 'POST /contacts/lookup': refuse('handle_not_found', 'Nobody has it.') });

    expect(await screen.findByText('Nobody has it.')).toBeOnTheScreen();
  });

  it('leads from the user’s own link to their contacts', async () => {
    await renderPayLink({ 'POST /contacts/lookup': refuse('contact_is_self', 'That’s you.') });

    await pressButton('Choose a contact');

    expect(screen).toHavePathname('/send');
  });
});
