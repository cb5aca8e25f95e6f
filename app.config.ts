import type { ExpoConfig } from 'expo/config';

const APPLICATION_ID = 'app.pullupcoach';

const config: ExpoConfig = {
  name: 'Pull-Up Coach',
  slug: 'pull-up-coach',
  version: '1.0.0',
  scheme: 'pullupcoach',
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/images/icon.png',
  ios: {
    bundleIdentifier: APPLICATION_ID,
    supportsTablet: true,
    entitlements: { 'com.apple.developer.usernotifications.time-sensitive': true },
    infoPlist: {
      RCTAsyncStorageExcludeFromBackup: false,
      NSLocalNetworkUsageDescription:
        'Wi-Fi backup lets a browser on your network save or restore your workouts.',
    },
  },
  android: {
    package: APPLICATION_ID,
    adaptiveIcon: {
      foregroundImage: './assets/images/mark-light.png',
      monochromeImage: './assets/images/mark-light.png',
      backgroundColor: '#26241f',
    },
    permissions: ['SCHEDULE_EXACT_ALARM', 'android.permission.ACCESS_LOCAL_NETWORK'],
  },
  // Code that two screens share gets a chunk of its own, instead of joining the start-up bundle.
  experiments: { chunking: { mode: 'granular' } },
  web: { output: 'single', favicon: './assets/images/icon.png' },
  plugins: [
    'expo-router',
    [
      'expo-splash-screen',
      {
        image: './assets/images/mark-dark.png',
        imageWidth: 200,
        backgroundColor: '#f4f2ee',
        dark: { image: './assets/images/mark-light.png', backgroundColor: '#171613' },
      },
    ],
    [
      'expo-notifications',
      {
        icon: './assets/images/notification.png',
        sounds: ['./assets/sounds/rest_end.wav', './assets/sounds/rest_silent.wav'],
        enableRemoteNotifications: false,
      },
    ],
    ['expo-audio', { microphonePermission: false, recordAudioAndroid: false }],
    ['expo-secure-store', { faceIDPermission: 'Face ID unlocks your logbook instead of the passcode.' }],
    [
      'expo-local-authentication',
      { faceIDPermission: 'Face ID unlocks your logbook instead of the passcode.' },
    ],
    './plugins/withLargeStorage',
    './plugins/withWatchApps',
  ],
};

export default config;
