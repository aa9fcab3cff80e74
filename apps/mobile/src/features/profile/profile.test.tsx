import {
  advanceTime,
  fireEvent,
  NO_ANSWER,
  pressButton,
  refuse,
  renderScreen,
  screen,
  TIMEOUT,
} from '@dev/testing';

import { DevicesScreen } from './DevicesScreen';
import { EditProfileScreen } from './EditProfileScreen';
import { InboxScreen } from './InboxScreen';
import { LimitsScreen } from './LimitsScreen';
import { NotificationSettingsScreen } from './NotificationSettingsScreen';
import { ProfileScreen } from './ProfileScreen';

const CREATED_AT = '2027-01-05T12:00:00Z';

describe('Profile', () => {
  function renderProfile({ user = {}, requestedAt = null } = {}) {
    const handlers = { 'GET /deletion-request': { requestedAt, isClosed: false, blockers: [] } };
    return renderScreen(<ProfileScreen />, { user, handlers });
  }

  it('leads an unverified user to Onboarding', async () => {
    await renderProfile({ user: { kycStatus: 'none' } });

    await pressButton('Verify identity');

    expect(screen).toHavePathname('/onboarding');
  });

  it('shows the time zone by its city', async () => {
    await renderProfile({ user: { timeZone: 'America/Sao_Paulo' } });

    expect(await screen.findByText('Sao Paulo, set by your phone')).toBeVisible();
  });

  it('shows an open deletion request', async () => {
    await renderProfile({ requestedAt: CREATED_AT });

    expect(await screen.findByRole('button', { name: /^Requested/ })).toBeVisible();
  });
});

describe('Name and handle', () => {
  async function saveHandle(handle, handlers = {}) {
    const { backend } = await renderScreen(<EditProfileScreen />, { handlers });
    fireEvent.changeText(screen.getByLabelText('Handle'), handle);
    await pressButton('Save');
    await advanceTime(1);
    return backend;
  }

  it('saves a handle without its @ and closes', async () => {
    const backend = await saveHandle('@samuel');

    expect(backend.getRequests('PATCH /me')[0].body.handle).toBe('samuel');
    expect(screen).toHavePathname('/');
  });

  it('shows a taken handle on its field', async () => {
    const message = 'That handle is taken.';

    await saveHandle('alex', {
      'PATCH /me': refuse('handle_taken', message, { fields: { handle: [message] } }),
    });

    expect(screen.getByHintText(message)).toHaveDisplayValue('alex');
  });
});

describe('Notification settings', () => {
  async function turnOffSavings(handler) {
    const { backend } = await renderScreen(<NotificationSettingsScreen />, {
      handlers: {
        'GET /notification-settings': { savings: true },
        'PATCH /notification-settings': handler,
      },
    });
    fireEvent(await screen.findByLabelText('Savings'), 'valueChange', false);
    await advanceTime(1);
    return backend;
  }

  // The testing library does not recognise Android's native switch, whose prop is `on`.
  function isSavingsOn() {
    const { value, on } = screen.getByLabelText('Savings').props;
    return value ?? on;
  }

  it('sends only the changed category', async () => {
    const backend = await turnOffSavings(NO_ANSWER);

    expect(backend.getRequests('PATCH /notification-settings')[0].body).toEqual({ savings: false });
  });

  it('moves the switch before the server answers', async () => {
    await turnOffSavings(NO_ANSWER);

    expect(isSavingsOn()).toBe(false);
  });

  it('moves the switch back when saving fails', async () => {
    await turnOffSavings(TIMEOUT);

    expect(isSavingsOn()).toBe(true);
  });
});

it('opens the link of a notification in the inbox', async () => {
  const notification = {
    id: 'notification-1',
    category: 'requests',
    title: 'Alex requested $5.00',
    body: '',
    link: '/requests/request-1',
    createdAt: CREATED_AT,
  };
  await renderScreen(<InboxScreen />, {
    handlers: { 'GET /notifications': { results: [notification], next: null } },
  });

  await pressButton(/Alex requested/);

  expect(screen).toHavePathname('/requests/request-1');
});

it('signs another device out', async () => {
  const dates = { createdAt: CREATED_AT, lastUsedAt: CREATED_AT };
  const { backend } = await renderScreen(<DevicesScreen />, {
    handlers: {
      'GET /sessions': [
        { id: 'current', deviceName: 'iPhone', isCurrent: true, ...dates },
        { id: 'other', deviceName: 'Pixel', isCurrent: false, ...dates },
      ],
      'DELETE /sessions/:id': {},
    },
  });

  await pressButton('Sign out');
  await pressButton('Sign out device');

  expect(backend.getRequests('DELETE /sessions/other')).toHaveLength(1);
});

it('shows what is left of the daily limit', async () => {
  const limits = {
    transactionLimitUsdMinor: 10_000_00,
    dailyLimitUsdMinor: 25_000_00,
    remainingUsdMinor: 24_950_00,
    resetsAt: CREATED_AT,
  };
  await renderScreen(<LimitsScreen />, { handlers: { 'GET /limits': limits } });

  expect(await screen.findByText('$24,950.00')).toBeVisible();
});
