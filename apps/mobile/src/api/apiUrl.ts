import Constants from 'expo-constants';

const DEFAULT_API_PORT = '8000';

/** Returns EXPO_PUBLIC_API_URL, or else the API on the computer that Metro serves the app from. */
export function getApiUrl(): string {
  if (process.env.EXPO_PUBLIC_API_URL) return process.env.EXPO_PUBLIC_API_URL;
  const metroHost = Constants.expoConfig?.hostUri?.replace(/:\d+$/, '');
  if (!metroHost) throw new Error('EXPO_PUBLIC_API_URL must be set in a release build');
  return `http://${metroHost}:${process.env.EXPO_PUBLIC_API_PORT ?? DEFAULT_API_PORT}`;
}
