import { openBrowserAsync } from 'expo-web-browser';

import {
  buildPreview,
  buildTransaction,
  confirmReview,
  fireEvent,
  pressButton,
  renderRoutes,
  renderScreen,
  screen,
  setOffline,
} from '@dev/testing';

import { Button } from '@/ui';

import { SavingsDepositScreen } from './SavingsDepositScreen';
import { SavingsScreen } from './SavingsScreen';
import { SavingsWithdrawalScreen } from './SavingsWithdrawalScreen';
import { TermsScreen } from './TermsScreen';
import { useSavingsReview } from './useSavingsReview';

jest.mock('expo-web-browser', () => ({ openBrowserAsync: jest.fn(async () => ({})) }));

const SAVINGS = {
  balanceMinor: 1_000_00,
  currentRateBps: 500,
  rateChange: null,
  accruedMinor: 14,
  earnedMinor: 0,
  nextCreditDate: '2027-02-01',
  hasAcceptedTerms: true,
  termsUrl: 'https://api.example.com/savings/terms',
  ineligibilityCode: null,
  ineligibilityMessage: null,
};
const HISTORY = {
  points: [
    { date: '2020-01-01', balanceMinor: 0 },
    { date: '2020-01-02', balanceMinor: 400_00 },
    { date: '2020-01-03', balanceMinor: 1_000_00 },
  ],
  latestTransactions: [buildTransaction({ type: 'savings_in', title: 'To savings' })],
};
const PREVIEW = buildPreview({
  recipient: null,
  savingsAfterMinor: 1_050_00,
  rateBps: 500,
  yearlyInterestMinor: 52_50,
});

function buildHandlers(overrides = {}) {
  return {
    'GET /savings': { ...SAVINGS, ...overrides },
    'GET /savings/history': HISTORY,
    'POST /savings/deposits/preview': PREVIEW,
    'POST /savings/withdrawals/preview': PREVIEW,
    'POST /savings/withdrawals': buildTransaction({ type: 'savings_out' }),
  };
}

function renderSavings(overrides = {}) {
  return renderScreen(<SavingsScreen />, { handlers: buildHandlers(overrides) });
}

describe('Savings', () => {
  it('shows the accrued interest and the next payout', async () => {
    await renderSavings();

    expect(await screen.findByText('$0.14')).toBeOnTheScreen();
    expect(screen.getByText('Feb 1, 2027')).toBeOnTheScreen();
  });

  it('announces a rate change', async () => {
    await renderSavings({ rateChange: { rateBps: 450, effectiveDate: '2027-01-12' } });

    expect(await screen.findByText('The rate changes to 4.50%')).toBeOnTheScreen();
  });

  it('lets an ineligible user withdraw but not deposit', async () => {
    await renderSavings({
      ineligibilityCode: 'savings_ineligible',
      ineligibilityMessage: 'Not in your country.',
    });

    await screen.findByText('Not in your country.');
    expect(screen.getByRole('button', { name: 'Deposit' })).toBeDisabled();
    expect(screen.getByRole('button', { name: 'Withdraw' })).toBeEnabled();
  });

  it('disables both moves while offline', async () => {
    await renderSavings();
    await screen.findByText('$0.14');

    await setOffline(true);

    expect(screen.getByRole('button', { name: 'Deposit' })).toBeDisabled();
    expect(screen.getByRole('button', { name: 'Withdraw' })).toBeDisabled();
  });

  it('opens the terms in the in-app browser', async () => {
    await renderSavings();

    await pressButton(/Read the savings terms/);

    expect(openBrowserAsync).toHaveBeenCalledWith(SAVINGS.termsUrl, expect.anything());
  });

  it('shows a deposit as money coming in', async () => {
    await renderSavings();

    expect(await screen.findByText('+$50.00')).toBeOnTheScreen();
  });

  it('shows the balance of the touched day', async () => {
    await renderSavings();
    const chart = await screen.findByTestId('savings-chart');
    fireEvent(chart, 'layout', { nativeEvent: { layout: { width: 300 } } });

    fireEvent(chart, 'responderGrant', { nativeEvent: { locationX: 140 } });

    expect(screen.getByText('$400.00 on Jan 2, 2020')).toBeOnTheScreen();
  });
});

describe('a savings move', () => {
  it('asks for the terms before the first deposit', async () => {
    const { backend } = await renderScreen(<SavingsDepositScreen />, {
      handlers: buildHandlers({ hasAcceptedTerms: false }),
    });
    await screen.findByText('Accept terms');
    backend.setHandlers({ 'POST /savings/terms/accept': SAVINGS, 'GET /savings': SAVINGS });

    await pressButton('Accept terms');

    expect(await screen.findByLabelText('Amount')).toBeOnTheScreen();
  });

  it('withdraws the whole balance with Use all', async () => {
    const { backend } = await renderScreen(<SavingsWithdrawalScreen />, {
      handlers: buildHandlers(),
    });

    await pressButton('Use all');
    await pressButton('Review');
    await confirmReview();

    expect(backend.getRequests('POST /savings/withdrawals')[0].body.amountMinor).toBe(1_000_00);
  });

  it('reopens Review once its terms are accepted', async () => {
    function ProposalScreen() {
      const reviewMove = useSavingsReview();
      const move = { direction: 'deposit', amountMinor: 50_00 } as const;
      return <Button label="Save" onPress={() => reviewMove(move)} />;
    }
    const { backend } = await renderRoutes(
      { '(app)/proposal': ProposalScreen, '(app)/savings/terms': TermsScreen },
      {
        url: '/proposal',
        handlers: {
          ...buildHandlers({ hasAcceptedTerms: false }),
          'POST /savings/terms/accept': SAVINGS,
          'POST /savings/deposits/preview': { ...PREVIEW, refusalCode: 'savings_terms_required' },
        },
      },
    );

    await pressButton('Save');
    await pressButton('Review the terms');
    backend.setHandlers({ 'POST /savings/deposits/preview': PREVIEW });
    await pressButton('Accept terms');

    expect(await screen.findByText(/earns about \$52\.50 a year/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: /^Confirm/ })).toBeEnabled();
  });
});
