import { RefreshControl } from 'react-native';

import {
  advanceTime,
  buildHome,
  buildMoneyRequest,
  fireEvent,
  NO_ANSWER,
  pressButton,
  renderRoutes,
  screen,
  SERVER_ERROR,
  setOffline,
} from '@dev/testing';

import { HomeScreen } from './HomeScreen';

const PERSIST_DELAY_MS = 1_100;

function renderHome(home = buildHome(), user = {}) {
  return renderRoutes(
    { '(app)/(tabs)/index': HomeScreen },
    { handlers: { 'GET /home': home }, user },
  );
}

it('shows the total', async () => {
  await renderHome();

  expect(await screen.findByTestId('total')).toHaveTextContent('$150.00');
});

it('shows no total when a rate is missing', async () => {
  await renderHome(buildHome({ total: null }));

  expect(await screen.findByText('Not available right now')).toBeOnTheScreen();
});

it('opens a currency from its card', async () => {
  await renderHome();

  await pressButton(/45.00 euros/);

  expect(screen).toHavePathname('/currency/EUR');
});

it('opens an incoming request', async () => {
  await renderHome(buildHome({ incomingRequests: [buildMoneyRequest()], incomingRequestCount: 1 }));

  await pressButton(/Fado night/);

  expect(screen).toHavePathname('/requests/request-1');
});

it('hides every amount', async () => {
  await renderHome(buildHome({ incomingRequests: [buildMoneyRequest()] }));
  await screen.findByText('$150.00');

  await pressButton('Hide balances');

  expect(screen.queryByText(/[$€]\d/)).toBeNull();
});

it('locks Send for an unverified user', async () => {
  await renderHome(buildHome(), { kycStatus: 'none' });

  expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
});

it('leads an unverified user to Onboarding', async () => {
  await renderHome(buildHome(), { kycStatus: 'none' });

  await pressButton('Verify identity');

  expect(screen).toHavePathname('/onboarding');
});

it('disables Send while offline, with the reason', async () => {
  await renderHome();

  await setOffline(true);

  expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
  expect(screen.getByText('Moving money needs a connection')).toBeOnTheScreen();
});

it('keeps Send available while loading', async () => {
  await renderHome(NO_ANSWER);

  expect(screen.getByRole('button', { name: 'Send' })).toBeEnabled();
});

it('recovers from a failed load on Retry', async () => {
  const { backend } = await renderHome(SERVER_ERROR);
  await advanceTime(1);
  backend.setHandlers({ 'GET /home': buildHome() });

  await pressButton('Retry');

  expect(await screen.findByText('$150.00')).toBeOnTheScreen();
});

it('is painted from the cache after a restart, before any response', async () => {
  await renderHome();
  await advanceTime(PERSIST_DELAY_MS);
  screen.unmount();

  await renderRoutes(
    { '(app)/(tabs)/index': HomeScreen },
    { handlers: { 'GET /me': NO_ANSWER, 'GET /home': NO_ANSWER } },
  );

  expect(screen.getByTestId('total')).toHaveTextContent('$150.00');
});

it('is refreshed by one request', async () => {
  const { backend } = await renderHome();
  await screen.findByTestId('total');
  const requestCount = backend.getRequests('GET .*').length;

  fireEvent(screen.UNSAFE_getByType(RefreshControl), 'refresh');
  await advanceTime(100);

  expect(backend.getRequests('GET .*').slice(requestCount)).toMatchObject([
    { operation: 'GET /home' },
  ]);
});
