import { act, fireEvent, render, screen, userEvent } from '@testing-library/react-native';
import { useState } from 'react';
import { Modal } from 'react-native';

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
