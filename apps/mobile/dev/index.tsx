// First, so that Fast Refresh covers every later import.
import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import { AccessibilityInfo, Appearance } from 'react-native';

import { setApiUrl } from '@/api';
import { App } from '@/App';
import { DatePickerContext } from '@/ui';

import { BrowserDatePicker } from './BrowserDatePicker';
import { configureQrDecoder } from './configureQrDecoder';
import { FontScaleProvider } from './FontScaleProvider';
import { browserServices } from './services/browserServices';
import { STORAGE_KEYS } from './services/storageKeys';

const apiPort = process.env.EXPO_PUBLIC_API_PORT ?? '8000';

setApiUrl(localStorage.getItem(STORAGE_KEYS.apiUrl) ?? `http://${location.hostname}:${apiPort}`);
configureQrDecoder();
// react-native-web omits these methods, which only affect native views.
Appearance.setColorScheme = () => {};
AccessibilityInfo.announceForAccessibilityWithOptions = () => {};
AccessibilityInfo.sendAccessibilityEvent = () => {};

registerRootComponent(() => (
  <DatePickerContext value={{ Picker: BrowserDatePicker }}>
    <FontScaleProvider>
      <App services={browserServices} />
    </FontScaleProvider>
  </DatePickerContext>
));
