import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, render, screen, userEvent } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { DateField } from './DateField';

async function pickDate(date) {
  await userEvent.press(screen.getByRole('button', { name: /Start date/ }));
  if (Platform.OS === 'android') {
    act(() => DateTimePickerAndroid.open.mock.lastCall[0].onValueChange({}, date));
  } else {
    fireEvent(screen.getByTestId('date-picker'), 'valueChange', {}, date);
    await userEvent.press(screen.getByRole('button', { name: 'Done' }));
  }
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('shows its value as a readable date', () => {
  render(<DateField label="Start date" value="2027-01-31" onChange={jest.fn()} />);

  expect(screen.getByText('Jan 31, 2027')).toBeOnTheScreen();
});

it('reports the local day that the native picker returns', async () => {
  const onChange = jest.fn();
  render(<DateField label="Start date" value={null} onChange={onChange} />);

  await pickDate(new Date(2027, 1, 28, 23, 30));

  expect(onChange).toHaveBeenCalledWith('2027-02-28');
});
