const { version } = require('./package.json');

const NAVY = '#14284B';
const appId = process.env.TABARD_APP_ID ?? 'uk.tabard.app';
const serverUrl = process.env.TABARD_SERVER_URL;
const faceIDPermission = 'Tabard uses Face ID so that only you can open your badge.';

module.exports = {
  name: 'Tabard',
  slug: 'tabard',
  scheme: 'tabard',
  version,
  icon: './assets/icon.png',
  userInterfaceStyle: 'automatic',
  extra: { serverUrl },
  ios: {
    bundleIdentifier: appId,
    supportsTablet: true,
    // iOS allows passkeys only for domains that are named at build time.
    associatedDomains: serverUrl ? [`webcredentials:${new URL(serverUrl).hostname}`] : undefined,
  },
  android: {
    package: appId,
    // A restored backup would replay another device's queue without its keystore entries.
    allowBackup: false,
    adaptiveIcon: { foregroundImage: './assets/adaptive-icon.png', backgroundColor: NAVY },
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.RECORD_AUDIO',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ],
  },
  web: { output: 'single', lang: 'en-GB', favicon: './assets/favicon.png', themeColor: NAVY },
  plugins: [
    'expo-font',
    'expo-background-task',
    ['expo-notifications', { color: NAVY }],
    '@react-native-community/datetimepicker',
    ['expo-secure-store', { faceIDPermission }],
    ['expo-local-authentication', { faceIDPermission }],
    [
      'expo-splash-screen',
      { image: './assets/splash.png', imageWidth: 180, backgroundColor: NAVY },
    ],
    [
      'expo-camera',
      {
        cameraPermission:
          'Tabard uses the camera to photograph concerns and certificates, and to scan badges.',
        microphonePermission: false,
        recordAudioAndroid: false,
      },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission:
          'Tabard adds your position when you check in, do a pre-check or report a concern.',
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
        motionUsagePermission: false,
      },
    ],
  ],
};
