import { router } from 'expo-router';
import { Modal } from 'react-native';

import {
  act,
  advanceTime,
  buildHome,
  pressButton,
  renderRoutes,
  screen,
  userEvent,
} from '@dev/testing';

import { TabsLayout } from './TabsLayout';

function renderTabs({ home = buildHome(), user = {} } = {}) {
  return renderRoutes(
    {
      '(app)/(tabs)/_layout': TabsLayout,
      '(app)/(tabs)/assistant': () => null,
      '(app)/(tabs)/tabs': () => null,
      '(app)/(tabs)/activity': () => null,
    },
    { handlers: { 'GET /home': home }, user },
  );
}

it('opens a tab', async () => {
  await renderTabs();

  await userEvent.press(screen.getByLabelText('Activity'));

  expect(screen).toHavePathname('/activity');
});

it('counts open requests on the Activity tab', async () => {
  await renderTabs({ home: buildHome({ incomingRequestCount: 2 }) });

  expect(await screen.findByLabelText('Activity, 2 open requests')).toBeOnTheScreen();
});

it('opens an action from the menu', async () => {
  await renderTabs();

  await pressButton('Open actions');
  await pressButton(/^Exchange/);

  expect(screen).toHavePathname('/exchange');
});

it('disables money actions in the menu for an unverified user', async () => {
  await renderTabs({ user: { kycStatus: 'none' } });

  await pressButton('Open actions');

  expect(screen.getByRole('button', { name: /^Send/ })).toBeDisabled();
});

it('closes the menu when a link opens another screen', async () => {
  await renderTabs();
  await pressButton('Open actions');

  act(() => router.navigate('/requests/request-1'));
  await advanceTime(1);

  expect(screen.UNSAFE_getByType(Modal).props.visible).toBe(false);
});
