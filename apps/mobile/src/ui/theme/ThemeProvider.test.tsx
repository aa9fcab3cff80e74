import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, renderHook, waitFor } from '@testing-library/react-native';

import { ThemeProvider, useAppearance, useTheme } from './ThemeProvider';

function renderTheme() {
  return renderHook(() => ({ ...useTheme(), ...useAppearance() }), { wrapper: ThemeProvider });
}

afterEach(() => AsyncStorage.clear());

it('follows the system by default', () => {
  expect(renderTheme().result.current.preference).toBe('system');
});

it('restores the chosen appearance after a restart', async () => {
  const firstLaunch = renderTheme();
  await act(async () => firstLaunch.result.current.setPreference('dark'));
  firstLaunch.unmount();

  const { result } = renderTheme();

  await waitFor(() => expect(result.current.scheme).toBe('dark'));
});
