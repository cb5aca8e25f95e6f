import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';
import { linkedLibraries, mergedPermissions, named, prebuild, readManifest } from './generate.mjs';

const { root, read } = prebuild('watch/wear', 'android');
const libraries = linkedLibraries(root, 'android');
const dependenciesOf = (path) => JSON.parse(readFileSync(path, 'utf8')).dependencies;

test("it is a Wear OS app with the phone app's id", async () => {
  const manifest = await readManifest(join(root, 'android/app'));
  assert.ok(named(manifest['uses-feature'], 'android.hardware.type.watch'));
  const standalone = named(manifest.application[0]['meta-data'], 'com.google.android.wearable.standalone');
  assert.equal(standalone['android:value'], 'false');
  assert.match(read('android/app/build.gradle'), /applicationId ['"]app\.pullupcoach['"]/);
  assert.match(read('android/gradle.properties'), /^android\.minSdkVersion=30$/m);
});

test("it links storage, its two modules and Expo's own runtime", () => {
  assert.deepEqual(Object.keys(libraries).sort(), [
    '@expo/log-box',
    '@react-native-async-storage/async-storage',
    'expo',
    'expo-asset',
    'expo-constants',
    'expo-keep-awake',
    'expo-modules-core',
    'wear-link',
    'workout-timer',
  ]);
});

test('it asks only for what the rest timer needs', async () => {
  assert.deepEqual(await mergedPermissions(root, libraries), [
    'FOREGROUND_SERVICE',
    'FOREGROUND_SERVICE_SPECIAL_USE',
    'POST_NOTIFICATIONS',
    'VIBRATE',
    'WAKE_LOCK',
  ]);
});

test('it declares the capability that the phone looks for', () => {
  const [, capability] = /<item>(.+)<\/item>/.exec(
    read('modules/workout-timer/android/src/main/res/values/wear.xml'),
  );
  assert.ok(readFileSync('src/services/watch/transport.ts', 'utf8').includes(`'${capability}'`));
});

test('it lists the versions that the root installs', () => {
  const installed = dependenciesOf('package.json');
  for (const [name, version] of Object.entries(dependenciesOf('watch/wear/package.json'))) {
    assert.equal(version, installed[name], name);
  }
});
