import {
  advanceTime,
  buildUser,
  createFakeServices,
  fireEvent,
  pressButton,
  refuse,
  renderRoutes,
  screen,
  TIMEOUT,
} from '@dev/testing';

import { CodeScreen } from './CodeScreen';
import { EmailScreen } from './EmailScreen';
import { WelcomeScreen } from './WelcomeScreen';

async function submitEmail(email, handlers = {}) {
  const result = await renderRoutes(
    {
      '(auth)/welcome': WelcomeScreen,
      '(auth)/sign-in/index': EmailScreen,
      '(auth)/sign-in/code': CodeScreen,
    },
    {
      services: createFakeServices({ token: null }),
      handlers: {
        'POST /auth/code': {},
        'POST /auth/verify': { token: 'new-token', user: buildUser() },
        ...handlers,
      },
    },
  );
  await pressButton('Continue with email');
  fireEvent.changeText(screen.getByLabelText('Email'), email);
  await pressButton('Send code');
  return result;
}

async function submitCode(code, handlers = {}) {
  const result = await submitEmail('sam@example.com', handlers);
  fireEvent.changeText(await screen.findByLabelText('Six-digit code'), code);
  for (let step = 0; step < 3; step += 1) await advanceTime(10);
  return result;
}

afterEach(() => jest.restoreAllMocks());

it('refuses a malformed email without calling the server', async () => {
  const { backend } = await submitEmail('sam@example');

  expect(screen.getByText(/Enter an email address/)).toBeOnTheScreen();
  expect(backend.getRequests('POST /auth/code')).toEqual([]);
});

it('offers Retry when sending the code times out', async () => {
  await submitEmail('sam@example.com', { 'POST /auth/code': TIMEOUT });

  expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
});

it('lets the keyboard autofill the code', async () => {
  await submitEmail('sam@example.com');

  expect(await screen.findByLabelText('Six-digit code')).toHaveProp(
    'autoComplete',
    'one-time-code',
  );
});

it('submits a pasted code without its space', async () => {
  const { backend } = await submitCode('123 456');

  expect(backend.getRequests('POST /auth/verify')[0].body.code).toBe('123456');
});

it('stores the token and opens Home', async () => {
  const { services } = await submitCode('123456');

  expect(await services.tokenStore.readToken()).toBe('new-token');
  expect(screen).toHavePathname('/');
});

it('opens onboarding for a new user', async () => {
  const user = buildUser({ kycStatus: 'none' });

  await submitCode('123456', { 'POST /auth/verify': { token: 'new-token', user } });

  expect(screen).toHavePathname('/onboarding');
});

it('opens the deep link that launched the app', async () => {
  jest.spyOn(jest.requireMock('expo-linking'), 'getLinkingURL').mockReturnValue('dito://pay/alex');

  await submitCode('123456');

  expect(screen).toHavePathname('/pay/alex');
});

it('clears a refused code and gives the reason', async () => {
  await submitCode('123456', { 'POST /auth/verify': refuse('code_invalid', 'Wrong code.') });

  expect(screen.getByText('Wrong code.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Six-digit code')).toHaveDisplayValue('');
});

it('keeps the code for Retry after a timeout', async () => {
  const { backend } = await submitCode('123456', { 'POST /auth/verify': TIMEOUT });

  await pressButton('Retry');

  expect(backend.getRequests('POST /auth/verify')[1].body.code).toBe('123456');
});

it('sends a new code after the resend delay', async () => {
  const { backend } = await submitEmail('sam@example.com');
  await advanceTime(31_000);

  await pressButton('Send a new code');

  expect(backend.getRequests('POST /auth/code')).toHaveLength(2);
});

it('offers autofill and Paste for the code', async () => {
  await submitEmail('sam@example.com');

  const input = await screen.findByLabelText('Six-digit code');

  expect(input).toHaveProp('autoComplete', 'one-time-code');
  expect(input).not.toHaveProp('caretHidden', true);
});
