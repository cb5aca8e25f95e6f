import assert from 'node:assert/strict';
import { existsSync, globSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';
import plist from '@expo/plist';
import { linkedLibraries, mergedPermissions, named, prebuild, readManifest } from './generate.mjs';

const { root, read } = prebuild('.', 'all');
const readPlist = (path) => plist.default.parse(read(path));
const info = readPlist('ios/PullUpCoach/Info.plist');
const xcodeProject = read('ios/PullUpCoach.xcodeproj/project.pbxproj');
const android = linkedLibraries(root, 'android');
const manifest = await readManifest(join(root, 'android/app'));

const USED_PERMISSIONS = {
  ACCESS_LOCAL_NETWORK: 'Wi-Fi backup',
  ACCESS_NETWORK_STATE: 'Wi-Fi backup',
  ACCESS_WIFI_STATE: 'Wi-Fi backup',
  FOREGROUND_SERVICE: 'music under a locked screen',
  FOREGROUND_SERVICE_MEDIA_PLAYBACK: 'music under a locked screen',
  INTERNET: 'Dropbox and Wi-Fi backup',
  MODIFY_AUDIO_SETTINGS: 'music and cues',
  POST_NOTIFICATIONS: 'rest alerts and reminders',
  RECEIVE_BOOT_COMPLETED: 'reminders after a restart',
  SCHEDULE_EXACT_ALARM: 'the end of a rest, on time',
  USE_BIOMETRIC: 'the lock',
  USE_FINGERPRINT: 'the lock, before Android 9',
  VIBRATE: 'cues and rest alerts',
};

test('Android asks for exactly the permissions that the app uses', async () => {
  assert.deepEqual(await mergedPermissions(root, android), Object.keys(USED_PERMISSIONS));
});

test('Android removes the microphone, and what Maven libraries would add for push and badges', () => {
  for (const name of [
    'android.permission.RECORD_AUDIO',
    'com.google.android.c2dm.permission.RECEIVE',
    'android.permission.READ_APP_BADGE',
  ]) {
    assert.equal(named(manifest['uses-permission'], name)?.['tools:node'], 'remove', name);
  }
});

test('Android has one foreground service, for playback', () => {
  const types = manifest.application[0].service.flatMap(({ $ }) => $['android:foregroundServiceType'] ?? []);
  assert.deepEqual(types, ['mediaPlayback']);
});

test("AsyncStorage's cap is raised on Android, and iOS backs it up", () => {
  assert.match(read('android/gradle.properties'), /^AsyncStorage_db_size_in_MB=200$/m);
  assert.equal(info.RCTAsyncStorageExcludeFromBackup, false);
});

test('each platform links its own watch library only', () => {
  const watchLibraries = (libraries) =>
    Object.keys(libraries).filter((name) => /watch|wear|workout/.test(name));
  assert.deepEqual(watchLibraries(android), ['wear-link']);
  assert.deepEqual(watchLibraries(linkedLibraries(root, 'ios')), ['react-native-watch-connectivity']);
});

test('both platforms carry the notification sounds', () => {
  for (const sound of ['rest_end.wav', 'rest_silent.wav']) {
    assert.ok(existsSync(join(root, 'android/app/src/main/res/raw', sound)), sound);
    assert.ok(xcodeProject.includes(`${sound} in Resources`), sound);
  }
});

test('iOS runs in the background for audio alone', () => {
  assert.deepEqual(info.UIBackgroundModes, ['audio']);
});

test('iOS asks for Face ID and the local network, in our words, and not for the microphone', () => {
  const reasons = Object.keys(info).filter((key) => key.endsWith('UsageDescription'));
  assert.deepEqual(reasons.sort(), ['NSFaceIDUsageDescription', 'NSLocalNetworkUsageDescription']);
  assert.match(info.NSFaceIDUsageDescription, /unlocks your logbook/);
  assert.match(info.NSLocalNetworkUsageDescription, /^Wi-Fi backup/);
});

test('iOS is entitled to time-sensitive alerts, and not to push', () => {
  assert.deepEqual(
    { ...readPlist('ios/PullUpCoach/PullUpCoach.entitlements') },
    { 'com.apple.developer.usernotifications.time-sensitive': true },
  );
});

test('the iOS project builds and embeds the Apple Watch app', () => {
  for (const setting of [
    /SDKROOT = watchos;/,
    /PRODUCT_BUNDLE_IDENTIFIER = "?app\.pullupcoach\.watchkitapp"?;/,
    /INFOPLIST_KEY_WKCompanionAppBundleIdentifier = "?app\.pullupcoach"?;/,
    /INFOPLIST_FILE = "?\.\.\/watch\/apple\/Info\.plist"?;/,
    /DEVELOPMENT_TEAM = ABCDE12345;/,
    /PullUpCoachWatch\.app in Embed Watch Content/,
    /path = "?\.\.\/watch"?;/,
  ]) {
    assert.ok(setting.test(xcodeProject), String(setting));
  }
  assert.deepEqual(readPlist('watch/apple/Info.plist').WKBackgroundModes, ['physical-therapy']);
  assert.notDeepEqual(globSync('watch/apple/Assets.xcassets/AppIcon.appiconset/*.png', { cwd: root }), []);
});
