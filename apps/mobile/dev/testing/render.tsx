import NetInfo from '@react-native-community/netinfo';
import { Slot } from 'expo-router';
import { act, fireEvent, renderRouter, screen } from 'expo-router/testing-library';

import { RootLayout } from '@/features/navigation/RootLayout';
import { SignedInLayout } from '@/features/navigation/SignedInLayout';
import { ResultScreen } from '@/review';
import { ServicesContext } from '@/services';

import { installFakeBackend } from './fakeBackend';
import { createFakeServices } from './fakeServices';
import { buildUser } from './samples';

const STARTUP_STEP_COUNT = 6;

function EmptyScreen() {
  return null;
}

/** Advances Jest's fake timers, which every render here turns on, and settles pending promises. */
export async function advanceTime(durationMs) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/**
 * Renders `routes`, keyed by their path under app/, inside the app's real layouts and guards.
 * Any other signed-in path is an empty screen, so `toHavePathname` can check navigation.
 */
export async function renderRoutes(
  routes,
  { url = '/', handlers = {}, user = {}, services = createFakeServices() } = {},
) {
  const backend = installFakeBackend({ 'GET /me': buildUser(user), ...handlers });
  renderRouter(
    {
      _layout: RootLayout,
      '(app)/_layout': { default: SignedInLayout, unstable_settings: { anchor: '(tabs)' } },
      '(app)/(tabs)/_layout': () => <Slot />,
      '(app)/(tabs)/index': EmptyScreen,
      '(app)/result': ResultScreen,
      '(app)/[...path]': EmptyScreen,
      '(auth)/_layout': jest.requireActual('../../app/(auth)/_layout'),
      '(auth)/welcome': EmptyScreen,
      ...routes,
    },
    {
      initialUrl: url,
      wrapper: ({ children }) => <ServicesContext value={services}>{children}</ServicesContext>,
    },
  );
  // Each provider mounts the next one only after its own asynchronous read.
  for (let step = 0; step < STARTUP_STEP_COUNT; step += 1) await advanceTime(1);
  return { backend, services };
}

/**
 * Renders `element` as a signed-in screen at `/screen`, above Home. Options: `params` (the route's),
 * `handlers` (see `installFakeBackend`), `user` (fields of the current user) and `services`.
 */
export function renderScreen(element, { params = {}, ...options } = {}) {
  const url = `/screen?${new URLSearchParams(params)}`;
  return renderRoutes({ '(app)/screen': () => element }, { ...options, url });
}

/** Waits for an enabled button and presses it. */
export async function pressButton(name) {
  fireEvent.press(await screen.findByRole('button', { name, disabled: false }));
  await advanceTime(1);
}

export function confirmReview() {
  return pressButton(/^Confirm · /);
}

export async function setOffline(isOffline) {
  const [listener] = NetInfo.addEventListener.mock.lastCall;
  act(() => listener({ isConnected: !isOffline }));
  await advanceTime(1);
}
