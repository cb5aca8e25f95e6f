import type { ExpoConfig } from 'expo/config';

const APPLICATION_ID = 'app.pullupcoach';
const FACE_ID_USE = 'Face ID unlocks your logbook instead of the passcode.';

/** Asked for by Expo's template or by a library, for features that this app does not use. */
const UNUSED_PERMISSIONS = [
  'android.permission.RECORD_AUDIO',
  'android.permission.SYSTEM_ALERT_WINDOW',
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.WRITE_EXTERNAL_STORAGE',
  'android.permission.CHANGE_NETWORK_STATE',
  // Push messages, install tracking and launcher badges come with expo-notifications.
  'com.google.android.c2dm.permission.RECEIVE',
  'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
  'android.permission.READ_APP_BADGE',
  'com.anddoes.launcher.permission.UPDATE_COUNT',
  'com.htc.launcher.permission.READ_SETTINGS',
  'com.htc.launcher.permission.UPDATE_SHORTCUT',
  'com.huawei.android.launcher.permission.CHANGE_BADGE',
  'com.huawei.android.launcher.permission.READ_SETTINGS',
  'com.huawei.android.launcher.permission.WRITE_SETTINGS',
  'com.majeur.launcher.permission.UPDATE_BADGE',
  'com.oppo.launcher.permission.READ_SETTINGS',
  'com.oppo.launcher.permission.WRITE_SETTINGS',
  'com.sec.android.provider.badge.permission.READ',
  'com.sec.android.provider.badge.permission.WRITE',
  'com.sonyericsson.home.permission.BROADCAST_BADGE',
  'com.sonymobile.home.permission.PROVIDER_INSERT_BADGE',
  'me.everything.badger.permission.BADGE_COUNT_READ',
  'me.everything.badger.permission.BADGE_COUNT_WRITE',
];

const config: ExpoConfig = {
  name: 'Pull-Up Coach',
  slug: 'pull-up-coach',
  version: '2.0.0',
  scheme: 'pullupcoach',
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/images/icon.png',
  ios: {
    bundleIdentifier: APPLICATION_ID,
    appleTeamId: process.env.APPLE_TEAM_ID,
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
    blockedPermissions: UNUSED_PERMISSIONS,
  },
  // Code that two screens share gets a chunk of its own, instead of joining the start-up bundle.
  experiments: { chunking: { mode: 'granular' }, typedRoutes: true },
  web: { output: 'single', favicon: './assets/images/icon.png' },
  plugins: [
    ['expo-router', { sitemap: false }],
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
    ['expo-secure-store', { faceIDPermission: FACE_ID_USE }],
    ['expo-local-authentication', { faceIDPermission: FACE_ID_USE }],
    './plugins/withLargeStorage',
    './plugins/withoutBackgroundFetch',
    './plugins/withWatchApps',
  ],
};

export default config;
