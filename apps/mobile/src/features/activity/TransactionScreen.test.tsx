import {
  buildTransaction,
  NO_ANSWER,
  pressButton,
  renderRoutes,
  renderScreen,
  screen,
} from '@dev/testing';

import { ActivityScreen } from './ActivityScreen';
import { TransactionScreen } from './TransactionScreen';

const PARTY = {
  contactId: 'contact-1',
  person: { name: 'Alex', verifiedName: 'Alexander S.', handle: 'alex' },
};
const CONVERSION = { counterAmountMinor: 46_00, counterCurrency: 'EUR', rate: '0.92' };

function renderTransaction(fields = {}) {
  return renderScreen(<TransactionScreen />, {
    params: { id: 'transaction-1' },
    handlers: { 'GET /transactions/:id': buildTransaction({ party: PARTY, ...fields }) },
  });
}

it('shows the rate of a conversion', async () => {
  await renderTransaction(CONVERSION);

  expect(await screen.findByText('1 USD = 0.92 EUR')).toBeOnTheScreen();
});

it('shows why a transaction failed', async () => {
  await renderTransaction({ status: 'failed', failureReason: 'The key was not found.' });

  expect(await screen.findByRole('alert')).toHaveTextContent(/The key was not found/);
});

it('does not title a failed payment "Sent"', async () => {
  await renderTransaction({ status: 'failed' });

  await screen.findByRole('alert');

  expect(screen.getByRole('header', { name: 'Transaction' })).toBeOnTheScreen();
});

it('sends again what the recipient got', async () => {
  await renderTransaction(CONVERSION);

  await pressButton('Send again');

  expect(screen).toHavePathnameWithParams(
    '/send?contactId=contact-1&amountMinor=4600&currency=EUR',
  );
});

it('sends by handle to a sender who is not a contact', async () => {
  await renderTransaction({ type: 'receive', party: { ...PARTY, contactId: null } });

  await pressButton('Send money');

  expect(screen).toHavePathnameWithParams('/pay/alex');
});

it('splits a payment', async () => {
  await renderTransaction();

  await pressButton('Split this');

  expect(screen).toHavePathnameWithParams('/add-expense?transactionId=transaction-1');
});

it('does not offer to split a tab settlement', async () => {
  await renderTransaction({ referenceType: 'tab', referenceId: 'tab-1' });

  await screen.findByText('View the tab');

  expect(screen.queryByText('Split this')).toBeNull();
});

it('links a Pix payment to its receipt', async () => {
  await renderTransaction({ type: 'pix', party: null });

  await pressButton(/View the Pix receipt/);

  expect(screen).toHavePathname('/pix/receipt/transaction-1');
});

it('shares a receipt under the verified name, not the nickname', async () => {
  const { services } = await renderTransaction({ title: 'Landlord' });

  await pressButton('Share receipt');

  const [receipt] = services.shareService.shareText.mock.lastCall;
  expect(receipt).toMatch(/^Dito receipt: Alexander S\.\n.*Amount: \$50\.00/s);
});

it('opens from the listed row before the server answers', async () => {
  await renderRoutes(
    { '(app)/activity': ActivityScreen, '(app)/transactions/[id]': TransactionScreen },
    {
      url: '/activity',
      handlers: {
        'GET /transactions': { results: [buildTransaction()], next: null },
        'GET /requests': { results: [], next: null },
        'GET /transactions/:id': NO_ANSWER,
      },
    },
  );

  await pressButton(/Alex/);

  expect(screen.getByText('Completed')).toBeOnTheScreen();
});
