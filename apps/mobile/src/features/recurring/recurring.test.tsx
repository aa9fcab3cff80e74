import {
  buildContact,
  buildPreview,
  buildTransaction,
  confirmReview,
  fireEvent,
  pressButton,
  refuse,
  renderRoutes,
  renderScreen,
  screen,
  setOffline,
  waitFor,
} from '@dev/testing';

import { formatIsoDate } from '@/i18n';

import { describeCadence, describeTiming } from './describeSchedule';
import { NewScheduleScreen } from './NewScheduleScreen';
import { RecurringScreen } from './RecurringScreen';
import { ScheduleScreen } from './ScheduleScreen';

const FAILED_RUN = {
  id: 'run-1',
  dueDate: '2020-01-31',
  status: 'failed',
  failureCode: 'insufficient_balance',
  failureReason: 'Insufficient balance',
  transactionId: 'transaction-1',
};

function buildSchedule(overrides = {}) {
  return {
    id: 'schedule-1',
    contactId: 'contact-1',
    recipientName: 'Alex',
    amountMinor: 10_00,
    currency: 'USD',
    note: '',
    frequency: 'monthly',
    startDate: '2020-01-31',
    endDate: null,
    nextRun: '2020-02-29',
    status: 'active',
    lastRun: null,
    needsAttention: false,
    ...overrides,
  };
}

function renderList(schedules, options = {}) {
  return renderScreen(<RecurringScreen />, {
    handlers: { 'GET /recurring': { results: schedules } },
    ...options,
  });
}

function renderForm() {
  return renderScreen(<NewScheduleScreen />, {
    params: { contactId: 'contact-1' },
    handlers: {
      'GET /contacts/:id': buildContact(),
      'POST /recurring/preview': buildPreview(),
      'POST /recurring': buildSchedule(),
    },
  });
}

function renderSchedule(overrides = {}, handlers = {}) {
  return renderRoutes(
    { '(app)/recurring/index': RecurringScreen, '(app)/recurring/[id]': ScheduleScreen },
    {
      url: '/recurring/schedule-1',
      handlers: {
        'GET /recurring': { results: [] },
        'GET /recurring/:id': buildSchedule(overrides),
        'GET /recurring/:id/runs': { results: [], next: null },
        ...handlers,
      },
    },
  );
}

it.each([
  ['weekly', '2027-01-11', 'Every Monday'],
  ['monthly', '2027-01-02', 'Every month on the 2nd'],
  ['monthly', '2027-01-31', 'Every month on the 31st, or its last day'],
] as const)('describes %s from %s as "%s"', (frequency, startDate, expected) => {
  expect(describeCadence({ frequency, startDate })).toBe(expected);
});

it.each([
  ['2020-01-31', /^The first transfer leaves your USD balance right away/],
  ['2999-01-31', /^Each transfer leaves your USD balance at/],
])('states when a schedule from %s first pays', (startDate, expected) => {
  expect(describeTiming({ currency: 'USD', startDate })).toMatch(expected);
});

describe('the list', () => {
  it('shows the next run and the last outcome', async () => {
    await renderList([buildSchedule({ lastRun: FAILED_RUN })]);

    expect(await screen.findByText('Monthly · Next: Feb 29, 2020')).toBeOnTheScreen();
    expect(screen.getByText('Failed Jan 31, 2020')).toBeOnTheScreen();
  });

  it('shows no next run for a paused schedule', async () => {
    await renderList([buildSchedule({ status: 'paused' })]);

    await screen.findByText('Paused');
    expect(screen.queryByText(/Next:/)).toBeNull();
  });

  it('locks creation until the user is verified', async () => {
    await renderList([], { user: { kycStatus: 'none' } });

    expect(await screen.findByRole('button', { name: 'New recurring transfer' })).toBeDisabled();
  });
});

describe('the form', () => {
  it('creates the reviewed schedule', async () => {
    const { backend } = await renderForm();

    fireEvent.changeText(await screen.findByLabelText('Amount'), '10');
    fireEvent.press(screen.getByText('Weekly'));
    await pressButton('Review');
    await confirmReview();

    expect(backend.getRequests('POST /recurring')[0].body).toMatchObject({
      contactId: 'contact-1',
      amountMinor: 10_00,
      currency: 'USD',
      frequency: 'weekly',
      startDate: formatIsoDate(new Date()),
      endDate: null,
    });
  });

  it('warns about an amount above the balance and still allows it', async () => {
    await renderForm();

    fireEvent.changeText(await screen.findByLabelText('Amount'), '500');

    expect(screen.getByText(/doesn’t cover this yet/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Review' })).toBeEnabled();
  });
});

describe('a schedule', () => {
  it('states the next transfer after Resume', async () => {
    await renderSchedule({ status: 'paused' }, { 'POST /recurring/:id/resume': buildSchedule() });

    await pressButton('Resume');

    expect(await screen.findByText('Resumed. Next transfer: Feb 29, 2020')).toBeOnTheScreen();
  });

  it('shows why Pause was refused', async () => {
    await renderSchedule({}, { 'POST /recurring/:id/pause': refuse('schedule_ended', 'Ended.') });

    await pressButton('Pause');

    expect(await screen.findByText('Ended.')).toBeOnTheScreen();
  });

  it('disables Pause while offline', async () => {
    await renderSchedule();
    await screen.findByText('To Alex');

    await setOffline(true);

    expect(screen.getByRole('button', { name: 'Pause' })).toBeDisabled();
  });

  it('is deleted only after a confirmation', async () => {
    const { backend } = await renderSchedule({}, { 'DELETE /recurring/:id': {} });

    await pressButton('Delete');
    expect(backend.getRequests('DELETE /recurring/:id')).toHaveLength(0);
    await pressButton('Delete transfer');

    await waitFor(() => expect(backend.getRequests('DELETE /recurring/:id')).toHaveLength(1));
  });

  it('sends a failed run through Review', async () => {
    const { backend } = await renderSchedule(
      { lastRun: FAILED_RUN, needsAttention: true },
      {
        'POST /recurring/:id/retry/preview': buildPreview(),
        'POST /recurring/:id/retry': buildTransaction(),
      },
    );

    await pressButton('Send it now');
    await confirmReview();

    expect(backend.getRequests('POST /recurring/:id/retry')).toHaveLength(1);
  });

  it('loads earlier runs on request', async () => {
    const earlierRun = { ...FAILED_RUN, id: 'run-0', dueDate: '2019-12-31' };
    await renderSchedule(
      {},
      {
        'GET /recurring/:id/runs': ({ query }) =>
          query.cursor
            ? { results: [earlierRun], next: null }
            : { results: [FAILED_RUN], next: 'cursor-1' },
      },
    );

    await pressButton('Show earlier transfers');

    expect(await screen.findByText('Dec 31, 2019')).toBeOnTheScreen();
  });
});
