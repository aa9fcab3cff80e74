import type { ExpoConfig } from 'expo/config';

const BRAND_COLOR = '#C3F23C';
const APPLICATION_ID = 'app.dito.wallet';
const MICROPHONE_PERMISSION = 'Dito uses the microphone while you hold the button to talk to it.';
const FACE_ID_PERMISSION = 'Dito uses Face ID to confirm your payments.';

const config: ExpoConfig = {
  name: 'Dito',
  slug: 'dito',
  scheme: 'dito',
  version: '1.0.0',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: APPLICATION_ID,
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: APPLICATION_ID,
    adaptiveIcon: { foregroundImage: './assets/adaptive-icon.png', backgroundColor: BRAND_COLOR },
    // The query cache holds balances and activity. Android 12 ignores this for a transfer between
    // devices, where expo-secure-store's rules apply: they leave out every database and file.
    allowBackup: false,
    // Expo's template and libraries declare these for features that Dito does not use.
    blockedPermissions: [
      'android.permission.ACCESS_WIFI_STATE',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.READ_MEDIA_IMAGES',
      'android.permission.RECEIVE_BOOT_COMPLETED',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ],
    // Firebase's configuration, which Android needs to issue a push token.
    googleServicesFile: process.env.GOOGLE_SERVICES_FILE,
  },
  plugins: [
    ['expo-router', { sitemap: false }],
    'expo-font',
    'expo-localization',
    'expo-web-browser',
    '@react-native-community/datetimepicker',
    [
      'expo-audio',
      { microphonePermission: MICROPHONE_PERMISSION, enableBackgroundPlayback: false },
    ],
    [
      'expo-camera',
      {
        cameraPermission: 'Dito uses the camera to scan payment codes and to verify your identity.',
        microphonePermission: MICROPHONE_PERMISSION,
      },
    ],
    ['expo-local-authentication', { faceIDPermission: FACE_ID_PERMISSION }],
    [
      'expo-notifications',
      { icon: './assets/notification-icon.png', color: '#446200', defaultChannel: 'payments' },
    ],
    ['expo-secure-store', { faceIDPermission: FACE_ID_PERMISSION }],
    [
      'expo-splash-screen',
      { image: './assets/splash-icon.png', imageWidth: 160, backgroundColor: BRAND_COLOR },
    ],
  ],
};

export default config;
