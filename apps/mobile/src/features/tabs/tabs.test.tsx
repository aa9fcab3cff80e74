import { router } from 'expo-router';

import {
  act,
  buildContact,
  buildExpense,
  buildMember,
  buildSplitPreview,
  buildTab,
  confirmReview,
  fireEvent,
  pressButton,
  refuse,
  renderScreen,
  screen,
  SERVER_ERROR,
  setOffline,
} from '@dev/testing';

import { Button } from '@/ui';

import { MembersScreen } from './members/MembersScreen';
import { NewTabScreen } from './NewTabScreen';
import { TabScreen } from './TabScreen';
import { TabsScreen } from './TabsScreen';
import { useSplitReview } from './useSplitReview';

const NO_TABS = { results: [], next: null, summary: null };
const RIO = {
  id: 'tab-1',
  name: 'Rio',
  currency: 'USD',
  memberCount: 3,
  netMinor: -30_00,
  lastActivityAt: '2027-01-05T12:00:00Z',
};

describe('the list', () => {
  it("shows the user's net in each tab", async () => {
    await renderScreen(<TabsScreen />, {
      handlers: { 'GET /tabs': { ...NO_TABS, results: [RIO] } },
    });

    expect(await screen.findByText('−$30.00')).toBeVisible();
    expect(screen.getByText('You owe')).toBeVisible();
  });

  it('offers Retry after a failure', async () => {
    const { backend } = await renderScreen(<TabsScreen />, {
      handlers: { 'GET /tabs': SERVER_ERROR },
    });
    backend.setHandlers({ 'GET /tabs': NO_TABS });

    await pressButton('Retry');

    expect(await screen.findByRole('button', { name: 'Start a tab' })).toBeEnabled();
  });

  it('disables New tab for an unverified user', async () => {
    await renderScreen(<TabsScreen />, {
      user: { kycStatus: 'none' },
      handlers: { 'GET /tabs': NO_TABS },
    });

    expect(await screen.findByRole('button', { name: 'New tab' })).toBeDisabled();
  });
});

describe('a new tab', () => {
  const handlers = {
    'GET /contacts': { results: [buildContact()], next: null },
    'POST /tabs': buildTab(),
  };

  it('needs a name', async () => {
    await renderScreen(<NewTabScreen />, { handlers });

    await pressButton('Continue');

    expect(await screen.findByText('Give this tab a name.')).toBeVisible();
  });

  it('returns from the people to the name on the system’s Back', async () => {
    await renderScreen(<NewTabScreen />, { handlers });
    fireEvent.changeText(await screen.findByLabelText('Name'), 'Rio');
    await pressButton('Continue');

    act(() => router.back());

    expect(await screen.findByLabelText('Name')).toHaveDisplayValue('Rio');
  });

  it('is created with the chosen contacts', async () => {
    const { backend } = await renderScreen(<NewTabScreen />, { handlers });
    fireEvent.changeText(await screen.findByLabelText('Name'), 'Rio');
    await pressButton('Continue');
    fireEvent.press(await screen.findByText('Alex'));

    await pressButton('Create tab with 1 person');

    expect(backend.getRequests('POST /tabs')).toMatchObject([
      { body: { name: 'Rio', currency: 'USD', contactIds: ['contact-1'] } },
    ]);
  });
});

describe('a tab', () => {
  function renderTab(handlers = {}) {
    return renderScreen(<TabScreen />, {
      params: { id: 'tab-1' },
      handlers: {
        'GET /tabs/:id': buildTab(),
        'GET /tabs/:id/entries': { results: [buildExpense()], next: null },
        ...handlers,
      },
    });
  }

  it('shows who paid each expense', async () => {
    await renderTab();

    expect(await screen.findByText('Alex paid $90.00')).toBeVisible();
  });

  it('disables its actions offline', async () => {
    await renderTab();
    await screen.findByText('Dinner');

    await setOffline(true);

    expect(screen.getByRole('button', { name: 'Add expense' })).toBeDisabled();
    expect(screen.getByRole('button', { name: 'Settle up' })).toBeDisabled();
  });

  it('shows no figures to someone who is not a member', async () => {
    await renderTab({ 'GET /tabs/:id': refuse('not_found', 'Not found') });

    expect(screen.queryByTestId('net')).toBeNull();
    expect(screen.queryByRole('progressbar')).toBeNull();
  });
});

describe('members', () => {
  function renderMembers(tab) {
    return renderScreen(<MembersScreen />, {
      params: { id: 'tab-1' },
      handlers: { 'GET /tabs/:id': tab },
    });
  }

  it('cannot leave with a debt', async () => {
    await renderMembers(buildTab());

    expect(await screen.findByRole('button', { name: 'Leave tab' })).toBeDisabled();
  });

  it('offers to remove only a settled guest', async () => {
    const guest = { userId: null, canRemove: true };
    const members = [
      buildMember('Sam', 5),
      buildMember('Jo', 0, guest),
      buildMember('Li', -5, guest),
    ];

    await renderMembers(buildTab({ members }));

    expect(await screen.findByRole('button', { name: 'Remove Jo' })).toBeEnabled();
    expect(screen.queryByRole('button', { name: 'Remove Li' })).toBeNull();
  });
});

describe('Review of a split', () => {
  function SplitButton({ target }) {
    const reviewSplit = useSplitReview();
    const split = { amountMinor: 1_00, currency: 'USD', proposalId: 'proposal-1', ...target };
    return <Button label="Split" onPress={() => reviewSplit(split)} />;
  }

  async function confirmSplit(target, path) {
    const { backend } = await renderScreen(<SplitButton target={target} />, {
      handlers: { [`POST ${path}/preview`]: buildSplitPreview(), [`POST ${path}`]: buildExpense() },
    });
    await pressButton('Split');
    await confirmReview();
    return backend.getRequests(`POST ${path}`)[0].body;
  }

  it('sends the previewed members and conversion to a tab', async () => {
    expect(await confirmSplit({ tabId: 'tab-1' }, '/tabs/:id/expenses')).toMatchObject({
      proposalId: 'proposal-1',
      payerId: 'sam',
      shares: [{ memberId: 'sam' }, { memberId: 'alex' }, { memberId: 'maria' }],
      expectedTabAmountMinor: 1_00,
    });
  });

  it('sends the contacts when there is no tab', async () => {
    expect(await confirmSplit({ contactIds: ['contact-1'] }, '/splits')).toMatchObject({
      proposalId: 'proposal-1',
      contactIds: ['contact-1'],
    });
  });
});
