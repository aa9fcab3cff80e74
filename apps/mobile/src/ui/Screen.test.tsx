import { renderHook } from '@testing-library/react-native';

import { showKeyboard } from '@dev/testing';

import { useListContentStyle } from './Screen';

it('lets the last row of a list scroll above the keyboard', () => {
  const { result } = renderHook(() => useListContentStyle());

  showKeyboard(300);

  expect(result.current.paddingBottom).toBeGreaterThan(300);
});
