import AsyncStorage from '@react-native-async-storage/async-storage';

import { getBalances } from '@/api';
import { Button, Text } from '@/ui';
import {
  act,
  advanceTime,
  createFakeServices,
  NETWORK_ERROR,
  pressButton,
  refuse,
  renderScreen,
  screen,
  setOffline,
} from '@dev/testing';

import { MoneyGate, useSession } from '.';
import { parseDeepLink } from './useDeferredLink';

function SignOutButton() {
  return <Button label="Sign out" onPress={useSession().signOut} />;
}

async function signOut(handlers = {}) {
  const result = await renderScreen(<SignOutButton />, { handlers });
  await advanceTime(2_000);
  await pressButton('Sign out');
  await advanceTime(2_000);
  return result;
}

describe('the session', () => {
  it('sends a signed-out user to Welcome', async () => {
    await renderScreen(<SignOutButton />, { services: createFakeServices({ token: null }) });

    expect(screen).toHavePathname('/welcome');
  });

  it('sends the stored token as a bearer header', async () => {
    const { backend } = await renderScreen(null);

    expect(backend.getRequests('GET /me')[0].headers.Authorization).toBe('Bearer test-token');
  });

  it('signs out when the server rejects the token', async () => {
    const unauthorized = refuse('authentication_failed', 'Sign in.', { status: 401 });
    await renderScreen(null, { handlers: { 'GET /balances': unauthorized } });

    await act(() => getBalances({ throwOnError: false }));

    expect(screen).toHavePathname('/welcome');
  });

  it('sends the time zone of the device when it differs', async () => {
    const { backend } = await renderScreen(null, { user: { timeZone: 'Asia/Tokyo' } });

    expect(backend.getRequests('PATCH /me').map(({ body }) => body)).toEqual([{ timeZone: 'UTC' }]);
  });

  it('hides the app in the app switcher', async () => {
    const { services } = await renderScreen(null);

    expect(services.systemService.enableScreenPrivacy).toHaveBeenCalled();
  });
});

describe('signing out', () => {
  it('revokes the token', async () => {
    const { backend } = await signOut();

    const [request] = backend.getRequests('POST /auth/sign-out');
    expect(request.headers.Authorization).toBe('Bearer test-token');
  });

  it('clears the stored cache', async () => {
    await signOut();

    expect(await AsyncStorage.getItem('dito.queryCache')).not.toContain('sam@example.com');
  });

  it('unregisters the push token', async () => {
    const { services } = await signOut();

    expect(services.pushService.unregister).toHaveBeenCalled();
  });

  it('deletes the token even if the server is unreachable', async () => {
    const { services } = await signOut({ 'POST /auth/sign-out': NETWORK_ERROR });

    expect(await services.tokenStore.readToken()).toBeNull();
  });
});

describe('MoneyGate', () => {
  const gatedForm = (
    <MoneyGate title="Send">
      <Text>Form</Text>
    </MoneyGate>
  );

  it.each(['none', 'pending', 'rejected'])('locks a user whose status is %s', async (kycStatus) => {
    await renderScreen(gatedForm, { user: { kycStatus } });

    expect(screen.queryByText('Form')).toBeNull();
  });

  it('leads an unverified user to onboarding', async () => {
    await renderScreen(gatedForm, { user: { kycStatus: 'none' } });

    await pressButton('Verify identity');

    expect(screen).toHavePathname('/onboarding');
  });

  it('keeps an open form when the connection drops', async () => {
    await renderScreen(gatedForm);

    await setOffline(true);

    expect(screen.getByText('Form')).toBeOnTheScreen();
  });
});

it.each([
  ['dito://pay/alex', '/pay/alex'],
  ['dito:///send?handle=alex', '/send?handle=alex'],
  ['https://dito.example/tabs/1', '/tabs/1'],
  ['exp://192.168.1.20:8081/--/pay/alex', '/pay/alex'],
  ['exp://192.168.1.20:8081', null],
  ['dito://', null],
  ['dito://sign-in/code?email=a', null],
  ['dito://expo-development-client/?url=x', null],
  ['dito:////example.com', null],
  ['mailto:sam@example.com', null],
])('parses the deep link %s as %s', (url, expected) => {
  expect(parseDeepLink(url)).toBe(expected);
});
