import Constants from 'expo-constants';

import { getApiUrl } from './apiUrl';

jest.mock('expo-constants', () => ({ expoConfig: {} }));

afterEach(() => {
  delete process.env.EXPO_PUBLIC_API_URL;
  delete Constants.expoConfig.hostUri;
});

it('finds the API on the computer that runs Metro', () => {
  Constants.expoConfig.hostUri = '192.168.1.20:8081';

  expect(getApiUrl()).toBe('http://192.168.1.20:8000');
});

it('prefers EXPO_PUBLIC_API_URL', () => {
  Constants.expoConfig.hostUri = '192.168.1.20:8081';
  process.env.EXPO_PUBLIC_API_URL = 'https://api.example.com';

  expect(getApiUrl()).toBe('https://api.example.com');
});

it('refuses to start a release build that has no address', () => {
  expect(getApiUrl).toThrow('EXPO_PUBLIC_API_URL');
});
