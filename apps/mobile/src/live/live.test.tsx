import {
  act,
  advanceTime,
  createFakeServices,
  FakeWebSocket,
  pressButton,
  renderScreen,
  screen,
  setOffline,
} from '@dev/testing';

import { PushPrompt } from './PushPrompt';

async function receive(event) {
  act(() => FakeWebSocket.latest.receive(event));
  await advanceTime(10);
}

describe('the WebSocket', () => {
  it('sends the token in its first message, not in its URL', async () => {
    await renderScreen(null);

    FakeWebSocket.latest.onopen();

    expect(FakeWebSocket.latest.url).toBe('ws://api.test/live');
    expect(FakeWebSocket.latest.sentMessages).toEqual([{ token: 'test-token' }]);
  });

  it.each(['ready', 'changed'])('refetches on a %s event', async (type) => {
    const { backend } = await renderScreen(null);

    await receive({ type });

    expect(backend.getRequests('GET /me')).toHaveLength(2);
  });

  it('shows a notification as a toast that opens its link', async () => {
    await renderScreen(null);
    await receive({ type: 'notification', title: 'Alex paid', body: '$5.00', link: '/savings' });

    await pressButton(/Alex paid/);

    expect(screen).toHavePathname('/savings');
  });

  it('shows no toast for a notification about the current screen', async () => {
    await renderScreen(null);

    await receive({ type: 'notification', title: 'Alex paid', body: '$5.00', link: '/screen' });

    expect(screen.queryByText('Alex paid')).toBeNull();
  });

  it('reconnects after the connection is lost', async () => {
    await renderScreen(null);

    FakeWebSocket.latest.close(1006);
    await advanceTime(1_000);

    expect(FakeWebSocket.latest.isClosed).toBe(false);
  });

  it('refetches while it cannot reconnect', async () => {
    const { backend } = await renderScreen(null);

    FakeWebSocket.latest.close(4503);
    await advanceTime(1_000);

    expect(backend.getRequests('GET /me')).toHaveLength(2);
  });

  it('stays closed while offline', async () => {
    await renderScreen(null);

    await setOffline(true);
    await advanceTime(5_000);

    expect(FakeWebSocket.latest.isClosed).toBe(true);
  });

  it('signs out when its token is revoked', async () => {
    await renderScreen(null);

    act(() => FakeWebSocket.latest.close(4401));
    await advanceTime(10);

    expect(screen).toHavePathname('/welcome');
  });
});

describe('push notifications', () => {
  async function tapNotification(link) {
    const { services } = await renderScreen(null);
    const [listener] = services.pushService.subscribeToTaps.mock.lastCall;
    act(() => listener(link));
  }

  it('does not ask for permission at launch', async () => {
    const { services } = await renderScreen(<PushPrompt />);

    expect(services.pushService.requestPermission).not.toHaveBeenCalled();
  });

  it('registers the device once the user turns them on', async () => {
    const { backend } = await renderScreen(<PushPrompt />);

    await pressButton('Turn on notifications');
    await advanceTime(10);

    const [request] = backend.getRequests('POST /push-tokens');
    expect(request.body).toEqual({ token: 'push-token', platform: 'ios' });
  });

  it('does not offer them again after a denial', async () => {
    const services = createFakeServices();
    services.pushService.getPermission.mockResolvedValue('denied');

    await renderScreen(<PushPrompt />, { services });

    expect(screen.queryByText('Turn on notifications')).toBeNull();
  });

  it('opens the link of a tapped notification', async () => {
    await tapNotification('/requests/1');

    expect(screen).toHavePathname('/requests/1');
  });

  it.each(['https://example.com', '//example.com'])('ignores the link %s', async (link) => {
    await tapNotification(link);

    expect(screen).toHavePathname('/screen');
  });
});
