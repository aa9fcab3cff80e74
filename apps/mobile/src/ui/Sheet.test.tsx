import { act, fireEvent, render, screen, userEvent } from '@testing-library/react-native';
import { router } from 'expo-router';
import { useState } from 'react';
import { AccessibilityInfo, Modal, StyleSheet } from 'react-native';

import { advanceTime, renderScreen, setAppState, showKeyboard } from '@dev/testing';

import { Sheet } from './Sheet';

function OpenSheet(props) {
  const [isVisible, setIsVisible] = useState(true);
  return (
    <Sheet title="Review" visible={isVisible} onClose={() => setIsVisible(false)} {...props} />
  );
}

function pressAndroidBack() {
  fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose');
}

function finishAnimation() {
  act(() => jest.advanceTimersByTime(500));
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());
afterEach(() => setAppState('active'));

it('reports once that it has closed after the close button', async () => {
  const onClosed = jest.fn();
  render(<OpenSheet onClosed={onClosed} />);

  await userEvent.press(screen.getByRole('button', { name: 'Close' }));
  finishAnimation();

  expect(onClosed).toHaveBeenCalledTimes(1);
});

it('closes on the Android back button', () => {
  render(<OpenSheet />);

  pressAndroidBack();
  finishAnimation();

  expect(screen.queryByText('Review')).toBeNull();
});

it('ignores the Android back button while it is not dismissible', () => {
  render(<OpenSheet dismissible={false} />);

  pressAndroidBack();
  finishAnimation();

  expect(screen.getByText('Review')).toBeOnTheScreen();
});

it('reopens when it becomes visible again during its exit animation', () => {
  const props = { title: 'Review', onClose: jest.fn() };
  render(<Sheet {...props} visible />);

  screen.rerender(<Sheet {...props} visible={false} />);
  screen.rerender(<Sheet {...props} visible />);
  finishAnimation();

  expect(screen.getByText('Review')).toBeOnTheScreen();
});

it('unmounts its modal before it reports that it has closed', () => {
  const onClosed = jest.fn();
  render(<OpenSheet onClosed={onClosed} />);

  pressAndroidBack();
  act(() => jest.advanceTimersByTime(200));

  expect(screen.UNSAFE_queryByType(Modal)).toBeNull();
  expect(onClosed).not.toHaveBeenCalled();
});

it('moves the screen reader to its title', () => {
  AccessibilityInfo.sendAccessibilityEvent.mockClear();
  render(<OpenSheet />);

  finishAnimation();

  const [[view, eventType]] = AccessibilityInfo.sendAccessibilityEvent.mock.calls;
  expect([view.props.children, eventType]).toEqual(['Review', 'focus']);
});

it('lifts its content above the keyboard', () => {
  render(<OpenSheet testID="sheet" />);

  showKeyboard(300);

  expect(screen.getByTestId('sheet')).toHaveStyle({ paddingBottom: 300 });
});

it.each([
  ['hides its content in the app switcher', 'background', 0],
  ['keeps its content during Face ID', 'inactive', undefined],
])('%s', (_title, appState, expectedOpacity) => {
  render(<OpenSheet testID="sheet" />);

  setAppState(appState);

  expect(StyleSheet.flatten(screen.getByTestId('sheet').props.style).opacity).toBe(expectedOpacity);
});

it('closes when a link opens another screen', async () => {
  const onClosed = jest.fn();
  await renderScreen(<OpenSheet onClosed={onClosed} />);

  act(() => router.navigate('/requests/request-1'));
  await advanceTime(500);

  expect(onClosed).toHaveBeenCalled();
});
