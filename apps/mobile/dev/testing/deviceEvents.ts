import { act } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { KeyboardEvents } from 'react-native-keyboard-controller';

export function setAppState(state) {
  AppState.currentState = state;
  act(() => AppState.addEventListener.mock.calls.forEach(([, listener]) => listener(state)));
}

export function showKeyboard(height) {
  const subscriptions = KeyboardEvents.addListener.mock.calls.filter(
    ([eventName]) => eventName === 'keyboardWillShow',
  );
  act(() => subscriptions.forEach(([, listener]) => listener({ height })));
}
