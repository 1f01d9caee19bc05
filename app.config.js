const { withInfoPlist } = require('expo/config-plugins');
const { version } = require('./package.json');

const NAVY = '#14284B';
const appId = process.env.TABARD_APP_ID ?? 'uk.tabard.app';
const serverUrl = process.env.TABARD_SERVER_URL;
const faceIDPermission = 'Tabard uses Face ID so that only you can open your badge.';

// expo-task-manager always adds the "fetch" mode, but the background task uses only "processing".
const withoutBackgroundFetch = (config) =>
  withInfoPlist(config, (plistConfig) => {
    const { modResults } = plistConfig;
    modResults.UIBackgroundModes = modResults.UIBackgroundModes.filter((mode) => mode !== 'fetch');
    return plistConfig;
  });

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
    // HTTPS only, except for a development server on the local network.
    infoPlist: {
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
    },
    // iOS allows passkeys only for domains that are named at build time.
    associatedDomains: serverUrl ? [`webcredentials:${new URL(serverUrl).hostname}`] : undefined,
  },
  android: {
    package: appId,
    // A restored backup would replay another device's queue without its keystore entries.
    allowBackup: false,
    adaptiveIcon: { foregroundImage: './assets/adaptive-icon.png', backgroundColor: NAVY },
    blockedPermissions: [
      'android.permission.DOWNLOAD_WITHOUT_NOTIFICATION',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.RECORD_AUDIO',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ],
  },
  web: { output: 'single', lang: 'en-GB', favicon: './assets/favicon.png', themeColor: NAVY },
  plugins: [
    withoutBackgroundFetch,
    'expo-font',
    'expo-background-task',
    ['expo-notifications', { color: NAVY, icon: './assets/adaptive-icon.png' }],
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
          'Tabard uses the camera for photos of concerns, checks, certificates and your badge portrait, and to scan QR codes.',
        microphonePermission: false,
        recordAudioAndroid: false,
      },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission:
          'Tabard adds your position when you check in or out, do a pre-check or report a concern.',
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
        motionUsagePermission: false,
      },
    ],
  ],
};
