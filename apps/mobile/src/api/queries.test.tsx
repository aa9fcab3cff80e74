import AsyncStorage from '@react-native-async-storage/async-storage';
import NetInfo from '@react-native-community/netinfo';
import { useQuery } from '@tanstack/react-query';

import { Text } from '@/ui';
import {
  advanceTime,
  NETWORK_ERROR,
  NO_ANSWER,
  pressButton,
  refuse,
  renderScreen,
  SAMPLE_BALANCES,
  screen,
  SERVER_ERROR,
  setAppState,
  setOffline,
} from '@dev/testing';

import { getBalancesOptions, QueryState } from '.';

const PERSIST_DELAY_MS = 1_100;

function Balances() {
  const query = useQuery(getBalancesOptions());
  return (
    <QueryState query={query}>
      {({ balances }) => <Text>{balances.length} balances</Text>}
    </QueryState>
  );
}

function renderBalances(answer = SAMPLE_BALANCES) {
  return renderScreen(<Balances />, { handlers: { 'GET /balances': answer } });
}

async function returnToForeground() {
  setAppState('background');
  setAppState('active');
  await advanceTime(10);
}

describe('QueryState', () => {
  it('shows a skeleton while loading', async () => {
    await renderBalances(NO_ANSWER);

    expect(screen.getByRole('progressbar')).toBeOnTheScreen();
  });

  it('loads the data on Retry after an error', async () => {
    const { backend } = await renderBalances(SERVER_ERROR);
    backend.setHandlers({ 'GET /balances': SAMPLE_BALANCES });

    await pressButton('Retry');

    expect(await screen.findByText('2 balances')).toBeOnTheScreen();
  });

  it('offers no Retry for an object that does not exist', async () => {
    await renderBalances(refuse('not_found', 'Not found.', { status: 404 }));

    expect(await screen.findByText('This isn’t available')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Retry' })).toBeNull();
  });

  it('marks cached data "as of" while offline', async () => {
    await renderBalances();

    await setOffline(true);

    expect(screen.getByText(/as of \d\d:\d\d/)).toBeOnTheScreen();
    expect(screen.getByText('2 balances')).toBeOnTheScreen();
  });
});

describe('connectivity', () => {
  async function stopServer(backend) {
    backend.setHandlers({ 'GET /balances': NETWORK_ERROR, 'GET /health': NETWORK_ERROR });
    await returnToForeground();
  }

  it('reports a server that fails its probe as unreachable', async () => {
    const { backend } = await renderBalances();

    await stopServer(backend);

    expect(screen.getByText('We can’t reach Dito')).toBeOnTheScreen();
  });

  it('recovers by itself when the server is back', async () => {
    const { backend } = await renderBalances();
    await stopServer(backend);

    backend.setHandlers({ 'GET /balances': { balances: [] }, 'GET /health': {} });
    await advanceTime(5_000);

    expect(screen.getByText('0 balances')).toBeOnTheScreen();
    expect(screen.queryByText(/as of/)).toBeNull();
  });

  it('reads the network state again on return to the foreground', async () => {
    await renderBalances();
    NetInfo.refresh.mockClear();

    await returnToForeground();

    expect(NetInfo.refresh).toHaveBeenCalled();
  });

  it('refetches on return to the foreground', async () => {
    const { backend } = await renderBalances();
    backend.setHandlers({ 'GET /balances': { balances: [] } });

    await returnToForeground();

    expect(screen.getByText('0 balances')).toBeOnTheScreen();
  });
});

describe('the stored cache', () => {
  async function cacheFailedRefresh() {
    const { backend } = await renderBalances();
    backend.setHandlers({ 'GET /balances': SERVER_ERROR });
    await returnToForeground();
    await advanceTime(PERSIST_DELAY_MS);
  }

  it('is shown after a restart, before any response', async () => {
    await cacheFailedRefresh();
    screen.unmount();

    await renderScreen(<Balances />, {
      handlers: { 'GET /me': NO_ANSWER, 'GET /balances': NO_ANSWER },
    });

    expect(screen.getByText('2 balances')).toBeOnTheScreen();
  });

  it('holds no token', async () => {
    await cacheFailedRefresh();

    expect(await AsyncStorage.getItem('dito.queryCache')).not.toContain('test-token');
  });
});
