import { act, userEvent } from '@testing-library/react-native';
import { router, Stack } from 'expo-router';
import { renderRouter, screen } from 'expo-router/testing-library';

import { DiscardGuard } from './DiscardGuard';

function renderEditedForm() {
  renderRouter({
    _layout: () => <Stack />,
    index: () => null,
    result: () => null,
    form: () => <DiscardGuard hasChanges />,
  });
  act(() => router.push('/form'));
}

async function goBackAndPress(name) {
  act(() => router.back());
  await userEvent.press(screen.getByRole('button', { name }));
  act(() => jest.advanceTimersByTime(500));
}

it('stays on the form after Keep editing', async () => {
  renderEditedForm();

  await goBackAndPress('Keep editing');

  expect(screen).toHavePathname('/form');
});

it('goes back after Discard', async () => {
  renderEditedForm();

  await goBackAndPress('Discard');

  expect(screen).toHavePathname('/');
});

it('does not ask when a result replaces the form', () => {
  renderEditedForm();

  act(() => router.replace('/result'));

  expect(screen).toHavePathname('/result');
});
