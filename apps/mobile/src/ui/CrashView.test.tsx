import { userEvent } from '@testing-library/react-native';
import { Slot } from 'expo-router';
import { renderRouter, screen } from 'expo-router/testing-library';
import * as SplashScreen from 'expo-splash-screen';

import { advanceTime } from '@dev/testing';

import { CrashView } from './CrashView';
import { Text } from './Text';

jest.mock('expo-splash-screen', () => ({ hide: jest.fn() }));

async function renderCrashingApp() {
  // React logs each error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const renderHome = jest.fn(() => {
    throw new Error('undefined is not a function');
  });
  renderRouter({
    _layout: { default: () => <Slot />, ErrorBoundary: CrashView },
    index: () => renderHome(),
  });
  await advanceTime(1);
  return renderHome;
}

it('replaces a screen that throws', async () => {
  await renderCrashingApp();

  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
});

it('hides the splash screen', async () => {
  await renderCrashingApp();

  expect(SplashScreen.hide).toHaveBeenCalled();
});

it('renders the screen again on Try again', async () => {
  const renderHome = await renderCrashingApp();
  renderHome.mockImplementation(() => <Text>Home</Text>);

  await userEvent.press(screen.getByRole('button', { name: 'Try again' }));

  expect(screen.getByText('Home')).toBeOnTheScreen();
});
