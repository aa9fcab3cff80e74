import { fireEvent, render, screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';

import { Amount } from './Amount';
import { typography } from './theme';

it('has a spoken label with the sign and currency name', () => {
  render(<Amount amountMinor={5000} currency="EUR" signed />);

  expect(screen.getByLabelText('plus 50.00 euros')).toHaveTextContent('+€50.00');
});

it('shows and speaks no digit when hidden', () => {
  render(<Amount amountMinor={5000} currency="USD" hidden />);

  expect(screen.getByLabelText('Amount hidden')).toHaveTextContent('$••••');
});

it('shrinks a large figure that does not fit', () => {
  render(<Amount amountMinor={99_999_999_999} currency="MXN" variant="display" />);
  const figure = screen.getByText('MX$999,999,999.99');

  fireEvent(figure, 'layout', { nativeEvent: { layout: { width: 280 } } });

  expect(StyleSheet.flatten(figure.props.style).fontSize).toBeLessThan(typography.display.fontSize);
});
